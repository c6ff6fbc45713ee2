import type { ReactElement } from 'react';

import { IconButton } from '@/components/base/icon-button';
import { Screen } from '@/components/base/screen';
import { ScreenHeader } from '@/components/base/screen-header';
import { ScreenScrollView } from '@/components/base/screen-scroll-view';
import { WeekStrip } from '@/components/calendar/week-strip';
import { CounterDial } from '@/components/detail/counter-dial';
import { HabitActions } from '@/components/detail/habit-actions';
import { HabitStatistics } from '@/components/detail/habit-statistics';
import { StreakStatus } from '@/components/detail/streak-status';
import { TodayUsageCard } from '@/components/detail/today-usage-card';
import { InsightLinks } from '@/components/insights/insight-links';
import type { HabitScreenProps } from '@/navigation/routes';

export function HabitDetailScreen({ overview, navigation }: HabitScreenProps<'HabitDetail'>): ReactElement {
  const { habit, summary } = overview;
  return (
    <Screen isGold={summary.isConquered}>
      <ScreenHeader
        title={habit.name}
        emoji={habit.emoji}
        action={
          <IconButton
            icon="edit-2"
            label="Edit habit"
            onPress={() => navigation.navigate('EditHabit', { habitId: habit.id })}
          />
        }
      />
      <ScreenScrollView>
        <CounterDial overview={overview} />
        <StreakStatus overview={overview} />
        {summary.usage && <TodayUsageCard overview={overview} usage={summary.usage} />}
        <HabitStatistics overview={overview} />
        <HabitActions habit={habit} />
        <WeekStrip overview={overview} />
        <InsightLinks overview={overview} />
      </ScreenScrollView>
    </Screen>
  );
}
