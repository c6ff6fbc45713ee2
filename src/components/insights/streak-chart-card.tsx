import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/base/app-text';
import { Card } from '@/components/base/card';
import { findStreakPoint, type StreakPoint, type StreakSeries } from '@/domain/streak-series';
import { getElapsedMs, getEpochMs, getLocalDate } from '@/domain/time/timestamp';
import { MS_PER_DAY } from '@/domain/time/units';
import type { Formatter } from '@/formatting/formatter';
import { getLargestUnit } from '@/formatting/largest-unit';
import { useFormatter } from '@/hooks/use-formatter';

import { formatDateAxisLabels, listTickValues } from './chart-axis';
import { ChartFrame, type AxisTick } from './chart-frame';
import { ChartReadout } from './chart-readout';
import { StreakPlot } from './streak-plot';

const CHART_HEIGHT = 216;
const FIRST_DAY_TICKS = [0, 0.25, 0.5, 0.75, 1];
const MIN_SPAN_FOR_DATE_LABELS_MS = 2 * MS_PER_DAY;
/** The fraction of the plot's width within which a touch selects a reset. */
const SNAP_FRACTION = 0.015;

function listDurationTicks(maxDurationMs: number, { formatShortDuration }: Formatter): AxisTick[] {
  const dayCounts = maxDurationMs > MS_PER_DAY ? listTickValues(maxDurationMs / MS_PER_DAY) : FIRST_DAY_TICKS;
  return dayCounts.map((dayCount) => {
    const value = dayCount * MS_PER_DAY;
    return { value, label: value === 0 ? '0' : formatShortDuration(value) };
  });
}

function formatTimeAxisLabels({ startAt, endAt }: StreakSeries, formatter: Formatter): string[] {
  return getElapsedMs(startAt, endAt) < MIN_SPAN_FOR_DATE_LABELS_MS
    ? [formatter.formatTimestamp(startAt), formatter.formatTimestamp(endAt)]
    : formatDateAxisLabels(getLocalDate(startAt), getLocalDate(endAt), formatter);
}

function formatSummary(series: StreakSeries, { formatCount, formatDate, formatSpokenDuration }: Formatter): string {
  return [
    `Streak length since ${formatDate(getLocalDate(series.startAt))}`,
    formatCount(series.resetCount, 'reset'),
    `Longest: ${formatSpokenDuration(series.maxDurationMs)}`,
    `Now: ${formatSpokenDuration(series.currentPoint.durationMs)}.`,
  ].join('. ');
}

function findPointAtFraction(series: StreakSeries, fraction: number): StreakPoint {
  const spanMs = getElapsedMs(series.startAt, series.endAt);
  return findStreakPoint(series, getEpochMs(series.startAt) + Math.round(fraction * spanMs), SNAP_FRACTION * spanMs);
}

export function StreakChartCard({ series, color }: { series: StreakSeries; color: string }): ReactElement {
  const formatter = useFormatter();
  const [scrubFraction, setScrubFraction] = useState<number | null>(null);
  const selectedPoint = scrubFraction === null ? null : findPointAtFraction(series, scrubFraction);
  const { at, durationMs, isReset } = selectedPoint ?? series.currentPoint;
  const { count, noun } = getLargestUnit(durationMs);
  const maxValue = Math.max(MS_PER_DAY, series.maxDurationMs);
  const isFirstDay = series.currentPoint.epochMs < getEpochMs(series.endAt);

  return (
    <Card className="gap-2 p-4">
      <ChartReadout
        label={formatter.formatRelativeDate(getLocalDate(at), 'medium')}
        value={formatter.formatNumber(count)}
        unitText={isReset ? `${noun}, then a reset` : noun}
      />
      <ChartFrame
        testID="streak-chart"
        height={CHART_HEIGHT}
        maxValue={maxValue}
        yTicks={listDurationTicks(maxValue, formatter)}
        xLabels={formatTimeAxisLabels(series, formatter)}
        summary={formatSummary(series, formatter)}
        onScrub={setScrubFraction}
        renderPlot={(scale) => <StreakPlot series={series} scale={scale} color={color} selectedPoint={selectedPoint} />}
      />
      <AppText variant="caption" color="foregroundMuted">
        {isFirstDay ? 'Your line starts here. The dots show the day ahead.' : 'Touch and drag to read any day.'}
      </AppText>
    </Card>
  );
}
