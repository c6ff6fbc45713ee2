import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/base/button';
import { Screen } from '@/components/base/screen';
import { ScreenHeader } from '@/components/base/screen-header';
import { SegmentedControl, type SegmentOption } from '@/components/base/segmented-control';
import { CardListItem } from '@/components/insights/card-list-item';
import { HistoryRow } from '@/components/insights/history-row';
import { SectionHeading } from '@/components/insights/section-heading';
import { TriggerCountsCard } from '@/components/insights/trigger-counts-card';
import { UrgePassCard } from '@/components/insights/urge-pass-card';
import { UrgeTimesCard } from '@/components/insights/urge-times-card';
import { useRecordSheets } from '@/components/records/use-record-sheets';
import type { Reset, Urge } from '@/domain/schemas';
import { sortByInstant } from '@/domain/time/timestamp';
import { useContentPadding } from '@/hooks/use-content-padding';
import type { HabitScreenProps } from '@/navigation/routes';
import { useAppSelector } from '@/store/hooks';
import { selectUrgePassRate } from '@/store/insight-selectors';
import { selectUrges } from '@/store/record-selectors';

type HistoryFilter = 'all' | 'urges' | 'resets';

const FILTER_OPTIONS: SegmentOption<HistoryFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'urges', label: 'Urges' },
  { value: 'resets', label: 'Resets' },
];

export function TriggersScreen({ overview }: HabitScreenProps<'Triggers'>): ReactElement {
  const { habit, history, summary } = overview;
  const { resets } = history;
  const contentPadding = useContentPadding();
  const { openUrgeSheet } = useRecordSheets();
  const urges = useAppSelector((state) => selectUrges(state, habit.id));
  const passRate = useAppSelector((state) => selectUrgePassRate(state, habit.id));
  const [filter, setFilter] = useState<HistoryFilter>('all');

  const hasFilter = urges.length > 0 && resets.length > 0;
  const recordsByFilter = { all: [...urges, ...resets], urges, resets };
  const records = sortByInstant<Urge | Reset>(recordsByFilter[hasFilter ? filter : 'all']).reverse();

  const header = (
    <View className="gap-3 pb-3">
      <UrgePassCard passRate={passRate} />
      {urges.length === 0 && (
        <Button label="Log an urge" icon="activity" variant="secondary" onPress={() => openUrgeSheet({ habit })} />
      )}
      <SectionHeading title="What led to relapses" />
      <TriggerCountsCard resets={resets} />
      {urges.length > 0 && (
        <>
          <SectionHeading title="When urges come" />
          <UrgeTimesCard urges={urges} />
        </>
      )}
      {records.length > 0 && <SectionHeading title="Urges and resets" />}
      {hasFilter && <SegmentedControl label="Show" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />}
    </View>
  );

  return (
    <Screen isGold={summary.isConquered}>
      <ScreenHeader title="Triggers" />
      <FlashList
        data={records}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <CardListItem index={index} itemCount={records.length}>
            <HistoryRow habit={habit} record={item} />
          </CardListItem>
        )}
        ListHeaderComponent={header}
        contentContainerStyle={contentPadding}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Screen>
  );
}
