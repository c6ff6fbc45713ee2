import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AmountRow, ResetRow, UrgeRow } from '@/components/records/record-row';
import type { Habit } from '@/domain/schemas';
import { getLocalTime, sortByInstant } from '@/domain/time/timestamp';
import { useFormatter } from '@/hooks/use-formatter';

import type { DayRecords } from './use-day-records';

export function DayRecordList({ habit, records }: { habit: Habit; records: DayRecords }): ReactElement | null {
  const { formatTime } = useFormatter();
  const sortedRecords = sortByInstant([...records.resets, ...records.useLogs, ...records.urges]);
  if (sortedRecords.length === 0) return null;

  return (
    <View className="-my-2">
      {sortedRecords.map((record) => {
        const rowProps = { habit, timeText: formatTime(getLocalTime(record.at)) };
        if ('triggers' in record) return <ResetRow key={record.id} record={record} {...rowProps} />;
        if ('amount' in record) return <AmountRow key={record.id} record={record} {...rowProps} />;
        return <UrgeRow key={record.id} record={record} {...rowProps} />;
      })}
    </View>
  );
}
