import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/base/empty-state';
import { SectionHeading } from '@/components/insights/section-heading';
import type { HabitHistory } from '@/domain/habit-history';
import { listJournalItems, searchJournal, type JournalItem } from '@/domain/journal';
import type { JournalEntry } from '@/domain/schemas';
import { useContentPadding } from '@/hooks/use-content-padding';
import { useFormatter } from '@/hooks/use-formatter';

import { JournalEntryCard } from './journal-entry-card';
import { JournalSearchBox } from './journal-search-box';

const MIN_ENTRY_COUNT_FOR_SEARCH = 8;

export function JournalList({
  entries,
  history,
}: {
  entries: readonly JournalEntry[];
  history: HabitHistory;
}): ReactElement {
  const contentPadding = useContentPadding();
  const { formatDatePart } = useFormatter();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  const renderItem = ({ item }: { item: JournalItem }): ReactElement =>
    item.type === 'entry' ? (
      <JournalEntryCard entry={item.entry} history={history} />
    ) : (
      <View className="pb-3">
        <SectionHeading title={formatDatePart(item.date, 'monthAndYear')} />
      </View>
    );

  return (
    <>
      {(entries.length >= MIN_ENTRY_COUNT_FOR_SEARCH || query !== '') && (
        <JournalSearchBox query={query} onChange={setQuery} />
      )}
      <FlashList
        // A new query starts from its newest result, not from the previous scroll offset.
        key={deferredQuery}
        data={listJournalItems(searchJournal(entries, deferredQuery))}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={renderItem}
        ListEmptyComponent={<EmptyState icon="search" title="No notes match" message="Try fewer or different words." />}
        contentContainerStyle={contentPadding}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </>
  );
}
