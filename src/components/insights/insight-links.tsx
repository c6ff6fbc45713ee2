import type { ReactElement } from 'react';

import { ListGroup } from '@/components/base/list-group';
import { ListRow } from '@/components/base/list-row';
import { HealthTimelineLink } from '@/components/health/health-timeline-link';
import { countTriggers } from '@/domain/trigger-statistics';
import { useFormatter } from '@/hooks/use-formatter';
import { useAppNavigation } from '@/navigation/use-app-navigation';
import type { HabitOverview } from '@/store/habit-selectors';
import { useAppSelector } from '@/store/hooks';
import { selectUrgePassRate } from '@/store/insight-selectors';
import { selectJournalEntries } from '@/store/record-selectors';

export function InsightLinks({ overview }: { overview: HabitOverview }): ReactElement {
  const { habit, history, summary } = overview;
  const navigation = useAppNavigation();
  const { formatCount, formatDayCount, formatMilestone } = useFormatter();
  const { percent } = useAppSelector((state) => selectUrgePassRate(state, habit.id));
  const entryCount = useAppSelector((state) => selectJournalEntries(state, habit.id).length);
  const [topTrigger] = countTriggers(history.resets);
  const zeroStreakText = history.resets.length === 0 ? 'just started' : formatCount(history.resets.length, 'reset');
  const noUrgesText = topTrigger ? `top: ${topTrigger.label}` : 'no urges yet';
  const params = { habitId: habit.id };

  return (
    <ListGroup>
      <ListRow
        icon="trending-up"
        title="Streak chart"
        value={summary.bestStreakDayCount === 0 ? zeroStreakText : `best ${formatDayCount(summary.bestStreakDayCount)}`}
        onPress={() => navigation.navigate('StreakChart', params)}
      />
      <ListRow
        icon="zap"
        title="Triggers"
        value={percent === null ? noUrgesText : `${percent}% of urges passed`}
        onPress={() => navigation.navigate('Triggers', params)}
      />
      <ListRow
        icon="book-open"
        title="Journal"
        value={entryCount === 0 ? 'no notes yet' : formatCount(entryCount, 'note')}
        onPress={() => navigation.navigate('Journal', params)}
      />
      <HealthTimelineLink overview={overview} onPress={() => navigation.navigate('HealthTimeline', params)} />
      <ListRow
        icon="flag"
        title="Milestones"
        value={`next: ${formatMilestone(summary.nextMilestone)}`}
        onPress={() => navigation.navigate('Milestones', params)}
      />
    </ListGroup>
  );
}
