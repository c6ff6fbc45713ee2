import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/base/app-text';
import { Card } from '@/components/base/card';
import type { ChartRange } from '@/domain/streak-series';
import { buildUsageSeries, type UsageBucket, type UsageSeries } from '@/domain/usage-series';
import type { Formatter } from '@/formatting/formatter';
import { useFormatter } from '@/hooks/use-formatter';
import { useHabitColor } from '@/hooks/use-habit-color';
import type { HabitOverview } from '@/store/habit-selectors';

import { formatDateAxisLabels, formatDateRange, listTickValues } from './chart-axis';
import { ChartFrame } from './chart-frame';
import { ChartReadout } from './chart-readout';
import { UsagePlot } from './usage-plot';

const CHART_HEIGHT = 160;

function formatBucketDates({ firstDate, lastDate }: UsageBucket, formatter: Formatter): string {
  return firstDate === lastDate
    ? formatter.formatRelativeDate(firstDate, 'medium')
    : formatDateRange(firstDate, lastDate, formatter);
}

function formatOverLimitDays({ dayCount, overLimitDayCount }: UsageSeries, formatter: Formatter): string {
  return overLimitDayCount === 0
    ? 'No day over the limit.'
    : `Over the limit on ${formatter.formatNumber(overLimitDayCount)} of ${formatter.formatCount(dayCount, 'day')}.`;
}

export function UsageChartCard({ overview, range }: { overview: HabitOverview; range: ChartRange }): ReactElement {
  const { habit, history, today } = overview;
  const formatter = useFormatter();
  const color = useHabitColor(overview);
  const [scrubFraction, setScrubFraction] = useState<number | null>(null);

  const series = buildUsageSeries(history, range, today);
  const { buckets, bucketDayCount } = series;
  const maxValue = Math.max(...buckets.map(({ averageAmount, averageLimit }) => Math.max(averageAmount, averageLimit)));
  const selectedBucket =
    scrubFraction === null
      ? undefined
      : buckets[Math.min(buckets.length - 1, Math.floor(scrubFraction * buckets.length))];
  const bucket = selectedBucket ?? buckets.at(-1);
  const overLimitText = formatOverLimitDays(series, formatter);

  return (
    <Card className="gap-2 p-4">
      {bucket && (
        <ChartReadout
          label={formatBucketDates(bucket, formatter)}
          value={formatter.formatNumber(bucket.averageAmount)}
          unitText={`of ${formatter.formatNumber(bucket.averageLimit)} ${habit.unitLabel}${bucketDayCount > 1 ? ' a day' : ''}`}
          valueColor={bucket.averageAmount > bucket.averageLimit ? 'overLimit' : 'foreground'}
        />
      )}
      <ChartFrame
        testID="usage-chart"
        height={CHART_HEIGHT}
        maxValue={maxValue}
        yTicks={listTickValues(maxValue).map((value) => ({ value, label: formatter.formatNumber(value) }))}
        xLabels={formatDateAxisLabels(series.firstDate, series.lastDate, formatter)}
        summary={`Daily use since ${formatter.formatDate(series.firstDate)}. ${overLimitText}`}
        onScrub={setScrubFraction}
        renderPlot={(scale) => (
          <UsagePlot buckets={buckets} scale={scale} color={color} selectedBucket={selectedBucket} />
        )}
      />
      <AppText variant="caption" color="foregroundMuted">
        {`${overLimitText} The dashed line is your limit.`}
        {bucketDayCount > 1 && ` Each bar averages ${formatter.formatCount(bucketDayCount, 'day')}.`}
      </AppText>
    </Card>
  );
}
