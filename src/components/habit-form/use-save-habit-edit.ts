import { createHabit, applyHabitDetails, type HabitDetails } from '@/domain/habit-details';
import { hasUseLogs } from '@/domain/habit-history';
import { convertPassedRelapses } from '@/domain/start-change';
import { getLocalDate } from '@/domain/time/timestamp';
import { formatConvertedResets } from '@/formatting/habit-text';
import { useDialog } from '@/hooks/use-dialog';
import { useServices } from '@/hooks/use-services';
import { readTimestamp } from '@/services/read-timestamp';
import { switchToQuit, updateHabit } from '@/store/data-slice';
import type { HabitOverview } from '@/store/habit-selectors';
import { useAppStore } from '@/store/hooks';
import { selectDayOverrides } from '@/store/record-selectors';

import type { HabitFormOutput } from './habit-form-schema';

/**
 * Returns a function that saves the edited habit, after confirmation when that rewrites its history.
 * `onSaved` receives the id of the habit to show, which is a new one after a switch to Quit.
 */
export function useSaveHabitEdit(
  { habit, history }: HabitOverview,
  onSaved: (habitId: string) => void,
): (output: HabitFormOutput) => void {
  const { clock, createId } = useServices();
  const store = useAppStore();
  const openDialog = useDialog();

  const startQuitHabit = (details: HabitDetails): void => {
    const now = readTimestamp(clock);
    const quitHabit = createHabit({ ...details, startAt: now }, createId(), now);
    store.dispatch(switchToQuit({ habitId: habit.id, quitHabit, now }));
    onSaved(quitHabit.id);
  };

  const saveDetails = ({ details, isLimitCorrection }: HabitFormOutput): void => {
    const now = readTimestamp(clock);
    const dayOverrides = selectDayOverrides(store.getState(), habit.id);
    const convertedResets = convertPassedRelapses(
      { history, dayOverrides, newStartAt: details.startAt, now },
      clock,
      createId,
    );
    const saveUpdate = (): void => {
      const updatedHabit = applyHabitDetails(habit, details, { today: getLocalDate(now), isLimitCorrection });
      store.dispatch(updateHabit({ habit: updatedHabit, convertedResets, now }));
      onSaved(habit.id);
    };

    if (convertedResets.length === 0) {
      saveUpdate();
      return;
    }
    openDialog({
      title: 'Move your start earlier?',
      message: formatConvertedResets(convertedResets.length),
      actions: [{ label: 'Move start', onPress: saveUpdate }],
    });
  };

  return (output) => {
    const isSwitchToQuit = habit.mode === 'cutback' && output.details.mode === 'quit';
    if (!isSwitchToQuit) {
      saveDetails(output);
      return;
    }
    // Without use logs, only the user knows whether the time so far was clean time.
    const keepCounterActions = hasUseLogs(history)
      ? []
      : [
          {
            label: "I've had none: keep this counter",
            variant: 'secondary' as const,
            onPress: () => saveDetails(output),
          },
        ];
    openDialog({
      title: 'Switch to quitting?',
      message:
        '“Start quitting” begins a new clean-time counter now, and moves your time cutting back, with all its records, to Archived habits in Settings.',
      actions: [{ label: 'Start quitting', onPress: () => startQuitHabit(output.details) }, ...keepCounterActions],
    });
  };
}
