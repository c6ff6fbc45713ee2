import { getToneMessage } from '@/constants/tone-messages';
import { getDailyLimit, isOverLimit } from '@/domain/daily-limit';
import { getDayAmount } from '@/domain/day-status';
import { getRecordDate } from '@/domain/record-time';
import type { UseLog } from '@/domain/schemas';
import { formatAmountOfLimit } from '@/formatting/habit-text';
import { useUndoableDispatch, type UndoToastText } from '@/hooks/use-undoable-dispatch';
import { logUse, updateUseLog } from '@/store/data-slice';
import { getHabitOverview, selectHabitTone } from '@/store/habit-selectors';
import type { RootState } from '@/store/root-reducer';
import { selectFormatter } from '@/store/selectors';

function selectUseToastText(state: RootState, useLog: UseLog): UndoToastText {
  const { habit, history, today } = getHabitOverview(state, useLog.habitId);
  const date = getRecordDate(useLog.at, today);
  const amount = getDayAmount(history, date, today);
  const amountText = formatAmountOfLimit(amount, getDailyLimit(habit, date), habit.unitLabel);
  return {
    title: `${selectFormatter(state).formatRelativeDate(date)}: ${amountText}`,
    message: isOverLimit(habit, date, amount)
      ? getToneMessage(selectHabitTone(state, habit), 'overLimit', history.nonCleanDates.length - 1)
      : 'Use logged.',
  };
}

/** Both functions state the date's new total, with a tone-matched line when it is over the limit. */
export function useLogAmount(): Record<'addUseLog' | 'replaceUseLog', (useLog: UseLog) => void> {
  const dispatchUndoable = useUndoableDispatch();
  return {
    addUseLog: (useLog) => dispatchUndoable(logUse({ useLog }), (state) => selectUseToastText(state, useLog)),
    replaceUseLog: (useLog) => dispatchUndoable(updateUseLog({ useLog }), (state) => selectUseToastText(state, useLog)),
  };
}
