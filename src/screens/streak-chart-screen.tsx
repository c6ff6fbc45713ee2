import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/base/screen';
import { ScreenHeader } from '@/components/base/screen-header';
import { SegmentedControl, type SegmentOption } from '@/components/base/segmented-control';
import { CardListItem } from '@/components/insights/card-list-item';
import { SectionHeading } from '@/components/insights/section-heading';
import { StreakChartCard } from '@/components/insights/streak-chart-card';
import { StreakRow } from '@/components/insights/streak-row';
import { StreakStatisticRow } from '@/components/insights/streak-statistic-row';
import { UsageChartCard } from '@/components/insights/usage-chart-card';
import { useMinuteNow } from '@/components/insights/use-minute-now';
import { buildStreakSeries, calculateStreakStatistics, type ChartRange } from '@/domain/streak-series';
import { listStreaks } from '@/domain/streaks';
import { useContentPadding } from '@/hooks/use-content-padding';
import { useHabitColor } from '@/hooks/use-habit-color';
import type { HabitScreenProps } from '@/navigation/routes';

const RANGE_OPTIONS: SegmentOption<ChartRange>[] = [
  { value: '30d', label: '30 d', accessibilityLabel: '30 days' },
  { value: '1y', label: '1 y', accessibilityLabel: '1 year' },
  { value: 'all', label: 'All', accessibilityLabel: 'All time' },
];

export function StreakChartScreen({ overview }: HabitScreenProps<'StreakChart'>): ReactElement {
  const { habit, history, summary } = overview;
  const contentPadding = useContentPadding();
  const color = useHabitColor(overview);
  const now = useMinuteNow(summary.streakStartAt);
  // Thirty days is the longest range that shows each day's use as its own bar.
  const [range, setRange] = useState<ChartRange>(habit.mode === 'cutback' ? '30d' : 'all');
  const streaks = listStreaks(history, now);
  const statistics = calculateStreakStatistics(streaks);

  const header = (
    <View className="gap-3 pb-3">
      <SegmentedControl label="Range" options={RANGE_OPTIONS} value={range} onChange={setRange} />
      <StreakChartCard series={buildStreakSeries(streaks, range, now)} color={color} />
      <StreakStatisticRow statistics={statistics} />
      {habit.mode === 'cutback' && (
        <>
          <SectionHeading title="Daily use" />
          <UsageChartCard overview={overview} range={range} />
        </>
      )}
      <SectionHeading title="Every streak" />
    </View>
  );

  return (
    <Screen isGold={summary.isConquered}>
      <ScreenHeader title="Streak chart" />
      <FlashList
        data={[...streaks].reverse()}
        renderItem={({ item, index }) => (
          <CardListItem index={index} itemCount={streaks.length}>
            <StreakRow streak={item} bestDurationMs={statistics.bestDurationMs} color={color} />
          </CardListItem>
        )}
        ListHeaderComponent={header}
        contentContainerStyle={contentPadding}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Screen>
  );
}
