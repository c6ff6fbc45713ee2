import { useRecordSheets } from '@/components/records/use-record-sheets';
import { getLocalDate } from '@/domain/time/timestamp';
import { getStreakLabel } from '@/formatting/habit-text';
import { useDialog } from '@/hooks/use-dialog';
import { useFormatter } from '@/hooks/use-formatter';
import { useServices } from '@/hooks/use-services';
import { readTimestamp } from '@/services/read-timestamp';
import { setHabitArchived } from '@/store/data-slice';
import { getHabitOverview } from '@/store/habit-selectors';
import { useAppStore } from '@/store/hooks';
import { showToast } from '@/store/ui-slice';

/** Returns a function that asks whether an archived habit's streak still holds, and then restores the habit. */
export function useRestoreHabit(): (habitId: string) => void {
  const store = useAppStore();
  const { clock, haptics } = useServices();
  const { formatCount, formatDate } = useFormatter();
  const { openResetSheet } = useRecordSheets();
  const openDialog = useDialog();

  return (habitId) => {
    const { habit, summary } = getHabitOverview(store.getState(), habitId);
    const restoreHabit = (): void => {
      store.dispatch(setHabitArchived({ habitId, isArchived: false, now: readTimestamp(clock) }));
    };
    const keepStreak = (): void => {
      restoreHabit();
      store.dispatch(showToast({ kind: 'success', title: `${habit.name} is back on Home` }));
      haptics.play('success');
    };
    const logReset = (): void => openResetSheet({ habit, onBeforeSave: restoreHabit });

    const streakText = `${formatCount(summary.streakDayCount, 'day')} ${getStreakLabel(habit.mode)}`;
    openDialog({
      title: 'Does the streak still hold?',
      message: `The counter for ${habit.name} kept running while it was archived. Either way, your history stays yours.`,
      details: [`${streakText}, since ${formatDate(getLocalDate(summary.streakStartAt))}`],
      actions: [
        { label: 'Yes, it still holds', onPress: keepStreak },
        { label: 'No, log a reset', variant: 'outlined', onPress: logReset },
      ],
    });
  };
}
