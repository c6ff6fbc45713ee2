import type { ReactElement } from 'react';

import { ResetRow, UrgeRow } from '@/components/records/record-row';
import type { Habit, Reset, Urge } from '@/domain/schemas';
import { useFormatter } from '@/hooks/use-formatter';

export function HistoryRow({ habit, record }: { habit: Habit; record: Reset | Urge }): ReactElement {
  const timeText = useFormatter().formatTimestamp(record.at);
  return 'triggers' in record ? (
    <ResetRow habit={habit} record={record} timeText={timeText} />
  ) : (
    <UrgeRow habit={habit} record={record} timeText={timeText} />
  );
}
