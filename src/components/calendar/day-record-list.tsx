import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/base/button';
import { AmountRow, ResetRow, UrgeRow } from '@/components/records/record-row';
import type { Habit } from '@/domain/schemas';
import { getLocalTime, sortByInstant } from '@/domain/time/timestamp';
import { useFormatter } from '@/hooks/use-formatter';

import type { DayRecords } from './use-day-records';

/** Further rows are collapsed, so that the day's actions and step buttons stay on screen. */
const MAX_COLLAPSED_ROW_COUNT = 3;

export function DayRecordList({ habit, records }: { habit: Habit; records: DayRecords }): ReactElement | null {
  const { formatTime } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const sortedRecords = sortByInstant([...records.resets, ...records.useLogs, ...records.urges]);
  if (sortedRecords.length === 0) return null;
  const isCollapsed = !isExpanded && sortedRecords.length > MAX_COLLAPSED_ROW_COUNT;
  const visibleRecords = isCollapsed ? sortedRecords.slice(1 - MAX_COLLAPSED_ROW_COUNT) : sortedRecords;

  return (
    <View className="-my-2">
      {isCollapsed && (
        <Button
          label={`Show ${sortedRecords.length - visibleRecords.length} earlier entries`}
          variant="link"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
      {visibleRecords.map((record) => {
        const rowProps = { habit, timeText: formatTime(getLocalTime(record.at)) };
        if ('triggers' in record) return <ResetRow key={record.id} record={record} {...rowProps} />;
        if ('amount' in record) return <AmountRow key={record.id} record={record} {...rowProps} />;
        return <UrgeRow key={record.id} record={record} {...rowProps} />;
      })}
    </View>
  );
}
