import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { BrandMark } from '@/components/base/brand-mark';
import { IconButton } from '@/components/base/icon-button';
import { Screen } from '@/components/base/screen';
import { TabHeader } from '@/components/base/screen-header';
import { EmptyHome } from '@/components/home/empty-home';
import { HabitCard } from '@/components/home/habit-card';
import { HomeTotals } from '@/components/home/home-totals';
import { useContentPadding } from '@/hooks/use-content-padding';
import { useAppNavigation } from '@/navigation/use-app-navigation';
import { useAppSelector } from '@/store/hooks';
import { selectActiveHabits } from '@/store/selectors';

export function HomeScreen(): ReactElement {
  const navigation = useAppNavigation();
  const habits = useAppSelector(selectActiveHabits);
  const contentPadding = useContentPadding();

  return (
    <Screen>
      <TabHeader
        title="Daymark"
        leading={<BrandMark width={36} />}
        action={
          <IconButton icon="plus" label="Add habit" variant="primary" onPress={() => navigation.navigate('NewHabit')} />
        }
      />
      {habits.length === 0 ? (
        <EmptyHome />
      ) : (
        <FlashList
          data={habits}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <HabitCard habitId={item.id} />}
          ListHeaderComponent={<HomeTotals habitCount={habits.length} />}
          contentContainerStyle={contentPadding}
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
    </Screen>
  );
}
