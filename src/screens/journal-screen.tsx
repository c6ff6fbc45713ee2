import type { ReactElement } from 'react';

import { Button } from '@/components/base/button';
import { EmptyState } from '@/components/base/empty-state';
import { IconButton } from '@/components/base/icon-button';
import { Screen } from '@/components/base/screen';
import { ScreenHeader } from '@/components/base/screen-header';
import { ScreenScrollView } from '@/components/base/screen-scroll-view';
import { JournalList } from '@/components/journal/journal-list';
import type { HabitScreenProps } from '@/navigation/routes';
import { useAppSelector } from '@/store/hooks';
import { selectJournalEntries } from '@/store/record-selectors';

export function JournalScreen({ overview, navigation }: HabitScreenProps<'Journal'>): ReactElement {
  const { habit, history, summary } = overview;
  const entries = useAppSelector((state) => selectJournalEntries(state, habit.id));
  const openNewEntry = (): void => navigation.navigate('JournalEntry', { habitId: habit.id });

  return (
    <Screen isGold={summary.isConquered}>
      <ScreenHeader
        title="Journal"
        action={<IconButton icon="plus" label="Add note" variant="primary" onPress={openNewEntry} />}
      />
      {entries.length > 0 ? (
        <JournalList entries={entries} history={history} />
      ) : (
        <ScreenScrollView>
          <EmptyState
            icon="book-open"
            title="No notes yet"
            message="Write down what helped, what was hard, or what you want to remember. Notes stay on this phone."
          >
            <Button label="Write your first note" icon="edit-3" onPress={openNewEntry} />
          </EmptyState>
        </ScreenScrollView>
      )}
    </Screen>
  );
}
