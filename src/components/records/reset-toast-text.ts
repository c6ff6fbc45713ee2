import { getToneMessage } from '@/constants/tone-messages';
import { getElapsedMs } from '@/domain/time/timestamp';
import { getLargestUnit } from '@/formatting/largest-unit';
import type { UndoToastText } from '@/hooks/use-undoable-dispatch';
import { getHabitOverview, selectHabitTone } from '@/store/habit-selectors';
import type { RootState } from '@/store/root-reducer';
import { selectFormatter, selectNow } from '@/store/selectors';

/** `state` already contains the new reset. A backdated reset leaves a streak, which the text then states. */
export function selectResetToastText(state: RootState, habitId: string): UndoToastText {
  const { habit, history } = getHabitOverview(state, habitId);
  const tone = selectHabitTone(state, habit);
  const toneMessage = getToneMessage(tone, 'reset', history.resets.length - 1);
  const { count, noun } = getLargestUnit(getElapsedMs(history.streakStartAt, selectNow(state)));

  if (count === 0) return { title: toneMessage, message: tone === 'plain' ? undefined : 'Reset logged.' };
  return {
    title: `Reset logged. Streak ${selectFormatter(state).formatNumber(count)} ${noun}.`,
    // The plain lines say that the streak is 0.
    message: tone === 'plain' ? undefined : toneMessage,
  };
}
