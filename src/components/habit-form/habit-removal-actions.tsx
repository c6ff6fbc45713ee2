import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/base/button';
import { filterByHabit } from '@/domain/habit-lookup';
import type { Habit } from '@/domain/schemas';
import { useDialog } from '@/hooks/use-dialog';
import { useFormatter } from '@/hooks/use-formatter';
import { useServices } from '@/hooks/use-services';
import { readTimestamp } from '@/services/read-timestamp';
import { deleteHabit, setHabitArchived } from '@/store/data-slice';
import { useAppStore } from '@/store/hooks';
import { selectAppData } from '@/store/selectors';
import { showToast } from '@/store/ui-slice';

const RECORD_NOUNS = [
  ['resets', 'reset'],
  ['useLogs', 'logged use'],
  ['urges', 'urge'],
  ['journalEntries', 'journal note'],
  ['dayOverrides', 'marked day'],
] as const;

interface HabitRemovalActionsProps {
  habit: Habit;
  isDirty: boolean;
  /** Leaves the habit's screens. It runs before the habit is removed. */
  onLeave: () => void;
}

export function HabitRemovalActions({ habit, isDirty, onLeave }: HabitRemovalActionsProps): ReactElement {
  const { clock } = useServices();
  const { formatCount } = useFormatter();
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
    const appData = selectAppData(store.getState());
    openDialog({
      title: `Delete ${habit.name}?`,
      message: "This removes the habit, its counter and all its records. It can't be undone.",
      details: RECORD_NOUNS.flatMap(([collection, noun]) => {
        const recordCount = filterByHabit<{ habitId: string }>(appData[collection], habit.id).length;
        return recordCount > 0 ? [formatCount(recordCount, noun)] : [];
      }),
      actions: [
        ...(habit.archived ? [] : [{ label: 'Archive instead', onPress: handleArchive }]),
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
