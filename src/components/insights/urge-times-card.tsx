import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Card } from '@/components/base/card';
import type { Urge } from '@/domain/schemas';
import { calculateUrgeDistribution, HOURS_PER_BUCKET, MIN_URGE_COUNT_FOR_PATTERN } from '@/domain/trigger-statistics';
import type { Formatter } from '@/formatting/formatter';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';

import { AxisLabelRow } from './axis-labels';

const CHART_HEIGHT = 92;
const MIN_BAR_HEIGHT = 4;
const AXIS_HOURS = [0, 6, 12, 18, 24];

function formatBucketHours(index: number, { formatHour }: Formatter): string {
  return `between ${formatHour(index * HOURS_PER_BUCKET)} and ${formatHour((index + 1) * HOURS_PER_BUCKET)}`;
}

function formatPattern(peakIndex: number | null, urgeCount: number, formatter: Formatter): string {
  if (peakIndex !== null) return `Most often ${formatBucketHours(peakIndex, formatter)}.`;
  return urgeCount < MIN_URGE_COUNT_FOR_PATTERN
    ? 'Too few urges to show a pattern yet.'
    : 'No one time of day stands out.';
}

function formatSummary(bucketCounts: number[], formatter: Formatter): string {
  const bucketTexts = bucketCounts.flatMap((urgeCount, index) =>
    urgeCount === 0 ? [] : `${formatter.formatNumber(urgeCount)} ${formatBucketHours(index, formatter)}`,
  );
  return `Urges by time of day: ${bucketTexts.join(', ')}.`;
}

/** `urges` must not be empty. */
export function UrgeTimesCard({ urges }: { urges: readonly Urge[] }): ReactElement {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const { bucketCounts, peakIndex } = calculateUrgeDistribution(urges);
  const maxCount = Math.max(...bucketCounts);
  const getBarColor = (urgeCount: number, index: number): string => {
    if (urgeCount === 0) return colors.inactiveTrack;
    return index === peakIndex ? colors.highlight : colors.primary;
  };

  return (
    <Card className="gap-2.5 p-4">
      <View accessible role="img" aria-label={formatSummary(bucketCounts, formatter)} className="gap-2">
        <View className="flex-row items-end gap-1" style={{ height: CHART_HEIGHT }}>
          {bucketCounts.map((urgeCount, index) => (
            <View
              key={index}
              className="flex-1 rounded"
              style={{
                height: Math.max(MIN_BAR_HEIGHT, (urgeCount / maxCount) * CHART_HEIGHT),
                backgroundColor: getBarColor(urgeCount, index),
              }}
            />
          ))}
        </View>
        <AxisLabelRow labels={AXIS_HOURS.map(formatter.formatHour)} />
      </View>
      <AppText variant="caption" color="foregroundMuted">
        {formatPattern(peakIndex, urges.length, formatter)}
      </AppText>
    </Card>
  );
}
