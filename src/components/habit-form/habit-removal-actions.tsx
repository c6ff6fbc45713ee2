import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/base/button';
import type { Habit } from '@/domain/schemas';
import { formatRecordCounts } from '@/formatting/record-counts';
import { useDialog } from '@/hooks/use-dialog';
import { useFormatter } from '@/hooks/use-formatter';
import { useServices } from '@/hooks/use-services';
import { readTimestamp } from '@/services/read-timestamp';
import { deleteHabit, setHabitArchived } from '@/store/data-slice';
import { useAppStore } from '@/store/hooks';
import {
  selectDayOverrides,
  selectJournalEntries,
  selectResets,
  selectUrges,
  selectUseLogs,
} from '@/store/record-selectors';
import { showToast } from '@/store/ui-slice';

interface HabitRemovalActionsProps {
  habit: Habit;
  isDirty: boolean;
  /** Leaves the habit's screens. It runs before the habit is removed. */
  onLeave: () => void;
}

export function HabitRemovalActions({ habit, isDirty, onLeave }: HabitRemovalActionsProps): ReactElement {
  const { clock } = useServices();
  const formatter = useFormatter();
  const store = useAppStore();
  const openDialog = useDialog();

  const handleArchive = (): void => {
    onLeave();
    store.dispatch(setHabitArchived({ habitId: habit.id, isArchived: true, now: readTimestamp(clock) }));
    store.dispatch(
      showToast({ kind: 'success', title: 'Habit archived', message: 'Restore it any time from Settings.' }),
    );
  };

  const handleDelete = (): void => {
    onLeave();
    store.dispatch(deleteHabit({ habitId: habit.id }));
    store.dispatch(showToast({ kind: 'success', title: 'Habit deleted' }));
  };

  const confirmArchive = (): void =>
    openDialog({
      title: `Archive ${habit.name}?`,
      message: `It leaves Home and your widgets, and keeps all its history.${isDirty ? " The changes in this form aren't saved." : ''}`,
      actions: [{ label: 'Archive', onPress: handleArchive }],
    });

  const confirmDelete = (): void => {
    const state = store.getState();
    const records = {
      resets: selectResets(state, habit.id),
      useLogs: selectUseLogs(state, habit.id),
      dayOverrides: selectDayOverrides(state, habit.id),
      urges: selectUrges(state, habit.id),
      journalEntries: selectJournalEntries(state, habit.id),
    };
    openDialog({
      title: `Delete ${habit.name}?`,
      message: "This removes the habit, its counter and all its records. It can't be undone.",
      details: formatRecordCounts(records, formatter),
      actions: [
        ...(habit.archived ? [] : [{ label: 'Archive instead', onPress: isDirty ? confirmArchive : handleArchive }]),
        { label: 'Delete for good', variant: 'danger', onPress: handleDelete },
      ],
    });
  };

  return (
    <View className="flex-row flex-wrap gap-2.5">
      {!habit.archived && (
        <Button label="Archive" icon="archive" variant="secondary" className="grow" onPress={confirmArchive} />
      )}
      <Button label="Delete" icon="trash-2" variant="danger" className="grow" onPress={confirmDelete} />
    </View>
  );
}
