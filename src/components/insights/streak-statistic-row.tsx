import type { ReactElement } from 'react';

import { StatisticRow, type Statistic } from '@/components/base/statistic-row';
import type { StreakStatistics } from '@/domain/streak-series';
import { selectNoun } from '@/formatting/number-formatter';
import { useFormatter } from '@/hooks/use-formatter';

export function StreakStatisticRow({ statistics }: { statistics: StreakStatistics }): ReactElement {
  const { formatNumber, formatShortDuration, formatSpokenDuration } = useFormatter();
  const createDurationStatistic = (label: string, durationMs: number): Statistic => ({
    label,
    value: formatShortDuration(durationMs),
    accessibilityLabel: `${label} streak: ${formatSpokenDuration(durationMs)}`,
  });
  return (
    <StatisticRow
      statistics={[
        createDurationStatistic('Best', statistics.bestDurationMs),
        createDurationStatistic('Average', statistics.averageDurationMs),
        { label: selectNoun(statistics.resetCount, 'Reset'), value: formatNumber(statistics.resetCount) },
      ]}
    />
  );
}
