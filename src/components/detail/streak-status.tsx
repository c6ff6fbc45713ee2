import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { ConqueredBadge } from '@/components/habit/conquered-badge';
import { useMilestoneProgress } from '@/components/habit/use-milestone-progress';
import type { HabitSummary } from '@/domain/habit-summary';
import { getStreakCalendarDuration } from '@/domain/streaks';
import { getLocalDate, getLocalTime } from '@/domain/time/timestamp';
import type { Formatter } from '@/formatting/formatter';
import { useFormatter } from '@/hooks/use-formatter';
import type { HabitOverview } from '@/store/habit-selectors';

function StatusBadge({ overview: { habit, summary } }: { overview: HabitOverview }): ReactElement {
  const { milestoneText, remainingText } = useMilestoneProgress(summary);
  return (
    <View className="min-h-[30px] max-w-full flex-row items-center gap-2 rounded-full border border-outline bg-cardRaised px-3.5">
      <View className={`h-1.5 w-1.5 rounded-full ${habit.archived ? 'bg-foregroundMuted' : 'bg-clean'}`} />
      <AppText variant="data" color="foregroundMuted" className="shrink">
        <AppText variant="dataStrong" color={habit.archived ? 'foregroundMuted' : 'clean'}>
          {habit.archived ? 'Archived' : 'Active'}
        </AppText>
        {` · ${remainingText} to ${milestoneText}`}
      </AppText>
    </View>
  );
}

function formatStreakStart({ streakStartAt, streakDayCount }: HabitSummary, formatter: Formatter): string {
  const duration = getStreakCalendarDuration(streakStartAt, streakDayCount);
  const dateText = formatter.formatDate(getLocalDate(streakStartAt));
  if (duration.yearCount + duration.monthCount > 0)
    return `${formatter.formatCalendarDuration(duration)} · since ${dateText}`;
  return `Since ${dateText}, ${formatter.formatTime(getLocalTime(streakStartAt))}`;
}

export function StreakStatus({ overview }: { overview: HabitOverview }): ReactElement {
  const { summary } = overview;
  const formatter = useFormatter();
  return (
    <View className="items-center gap-1.5">
      {summary.isConquered ? <ConqueredBadge /> : <StatusBadge overview={overview} />}
      <AppText variant="caption" color="foregroundMuted" className="text-center">
        {formatStreakStart(summary, formatter)}
      </AppText>
    </View>
  );
}
