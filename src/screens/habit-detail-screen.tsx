import type { ReactElement } from 'react';

import { Button } from '@/components/base/button';
import { IconButton } from '@/components/base/icon-button';
import { Screen } from '@/components/base/screen';
import { ScreenHeader } from '@/components/base/screen-header';
import { ScreenScrollView } from '@/components/base/screen-scroll-view';
import { WeekStrip } from '@/components/calendar/week-strip';
import { CounterDial } from '@/components/detail/counter-dial';
import { FutureStartNotice } from '@/components/detail/future-start-notice';
import { HabitActions } from '@/components/detail/habit-actions';
import { HabitStatistics } from '@/components/detail/habit-statistics';
import { StreakStatus } from '@/components/detail/streak-status';
import { TodayUsageCard } from '@/components/detail/today-usage-card';
import { InsightLinks } from '@/components/insights/insight-links';
import { useRestoreHabit } from '@/components/settings/use-restore-habit';
import type { HabitScreenProps } from '@/navigation/routes';

export function HabitDetailScreen({ overview, navigation }: HabitScreenProps<'HabitDetail'>): ReactElement {
  const { habit, summary } = overview;
  const restoreHabit = useRestoreHabit();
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
        <FutureStartNotice overview={overview} />
        {habit.archived && (
          <Button
            label="Restore from the archive"
            icon="archive"
            variant="outlined"
            onPress={() => restoreHabit(habit.id)}
          />
        )}
        {summary.usage && <TodayUsageCard overview={overview} usage={summary.usage} />}
        <HabitStatistics overview={overview} />
        <HabitActions habit={habit} />
        <WeekStrip overview={overview} />
        <InsightLinks overview={overview} />
      </ScreenScrollView>
    </Screen>
  );
}
