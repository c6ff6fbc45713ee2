import type { ReactElement } from 'react';

import { ListRow } from '@/components/base/list-row';
import type { HealthPoint } from '@/domain/health-timeline';
import type { Formatter } from '@/formatting/formatter';
import { useFormatter } from '@/hooks/use-formatter';
import type { HabitOverview } from '@/store/habit-selectors';

import { useHealthTimeline } from './use-health-timeline';

/** Cautions are not counted, because they are not achievements. */
function formatReachedCount(points: HealthPoint[], { formatNumber }: Formatter): string {
  const benefits = points.filter(({ fact }) => !fact.isCaution);
  const reachedCount = benefits.filter(({ state }) => state === 'reached').length;
  return `${formatNumber(reachedCount)} of ${formatNumber(benefits.length)} reached`;
}

export function HealthTimelineLink({
  overview,
  onPress,
}: {
  overview: HabitOverview;
  onPress: () => void;
}): ReactElement {
  const formatter = useFormatter();
  const { points } = useHealthTimeline(overview);
  const value =
    points.length === 0
      ? formatter.formatCount(overview.summary.reachedMilestones.length, 'milestone')
      : formatReachedCount(points, formatter);
  return <ListRow icon="heart" title="Health timeline" value={value} onPress={onPress} />;
}
