import type { ReactElement } from 'react';

import { EmptyState } from '@/components/base/empty-state';
import { Screen } from '@/components/base/screen';
import { ScreenHeader } from '@/components/base/screen-header';
import { ScreenScrollView } from '@/components/base/screen-scroll-view';
import { ArchivedHabitCard } from '@/components/settings/archived-habit-card';
import { useAppSelector } from '@/store/hooks';
import { selectArchivedHabits } from '@/store/selectors';

export function ArchivedHabitsScreen(): ReactElement {
  const habits = useAppSelector(selectArchivedHabits);
  return (
    <Screen>
      <ScreenHeader title="Archived habits" />
      <ScreenScrollView>
        {habits.map((habit) => (
          <ArchivedHabitCard key={habit.id} habit={habit} />
        ))}
        {habits.length === 0 && (
          <EmptyState
            icon="archive"
            title="Nothing archived"
            message="To put a habit aside and keep its history, edit it and choose Archive. It will wait for you here."
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
