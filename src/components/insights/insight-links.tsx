import type { ReactElement } from 'react';

import { ListGroup } from '@/components/base/list-group';
import { ListRow } from '@/components/base/list-row';
import { useFormatter } from '@/hooks/use-formatter';
import { useAppNavigation } from '@/navigation/use-app-navigation';
import type { HabitOverview } from '@/store/habit-selectors';

export function InsightLinks({ overview: { habit, summary } }: { overview: HabitOverview }): ReactElement {
  const navigation = useAppNavigation();
  const { formatMilestone } = useFormatter();
  const params = { habitId: habit.id };
  return (
    <ListGroup>
      <ListRow
        icon="flag"
        title="Milestones"
        value={`next: ${formatMilestone(summary.nextMilestone)}`}
        onPress={() => navigation.navigate('Milestones', params)}
      />
    </ListGroup>
  );
}
