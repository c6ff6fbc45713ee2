import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { DateTimeField } from '@/components/base/date-time-field';
import { Sheet } from '@/components/overlay/sheet';
import type { Habit, UseLog } from '@/domain/schemas';
import type { Timestamp } from '@/domain/time/timestamp';
import { useServices } from '@/hooks/use-services';
import { useSubmitOnce } from '@/hooks/use-submit-once';
import { readTimestamp } from '@/services/read-timestamp';

import { AmountField } from './amount-field';
import { amountFieldSchema, createTimeFieldSchema } from './record-field-schemas';
import { RecordSheetActions } from './record-sheet-actions';
import { useLogAmount } from './use-log-amount';

export interface AmountSheetProps {
  habit: Habit;
  /** The use log to edit. */
  useLog?: UseLog;
  /** The initial time of a use added from the calendar. */
  calendarAt?: Timestamp;
  onClose: () => void;
}

/** The Log Use sheet. */
export function AmountSheet({ habit, useLog: record, calendarAt, onClose }: AmountSheetProps): ReactElement {
  const { clock, createId } = useServices();
  const { addUseLog, replaceUseLog } = useLogAmount();

  const schema = z.object({
    at: createTimeFieldSchema({ readNow: () => readTimestamp(clock), storedAt: record?.at }),
    amount: amountFieldSchema,
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { at: record?.at ?? calendarAt ?? null, amount: String(record?.amount ?? 1) },
  });

  const saveUseLog = useSubmitOnce(handleSubmit, (values) => {
    if (record) replaceUseLog({ ...record, ...values });
    else addUseLog({ id: createId(), habitId: habit.id, ...values });
    onClose();
  });

  return (
    <Sheet
      title={record ? 'Edit use' : 'Log use'}
      description="Going over your limit marks the day. The counter keeps running."
      isDirty={formState.isDirty}
      onClose={onClose}
    >
      <AmountField control={control} name="amount" label="Amount" unitLabel={habit.unitLabel} />
      <DateTimeField control={control} name="at" label="When" />
      <RecordSheetActions
        collection="useLogs"
        record={record}
        addLabel="Log use"
        onSubmit={saveUseLog}
        onClose={onClose}
      />
    </Sheet>
  );
}
