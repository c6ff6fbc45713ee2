import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import * as z from 'zod';

import { DateTimeField } from '@/components/base/date-time-field';
import { TextField } from '@/components/base/text-field';
import { Sheet } from '@/components/overlay/sheet';
import { LIMITS } from '@/domain/limits';
import { resetSchema, type Habit, type Reset } from '@/domain/schemas';
import { getLocalDate, type Timestamp } from '@/domain/time/timestamp';
import { useFormatter } from '@/hooks/use-formatter';
import { useServices } from '@/hooks/use-services';
import { useSubmitOnce } from '@/hooks/use-submit-once';
import { useUndoableDispatch } from '@/hooks/use-undoable-dispatch';
import { readTimestamp } from '@/services/read-timestamp';
import { logResets } from '@/store/data-slice';

import { createTimeFieldSchema, noteFieldSchema } from './record-field-schemas';
import { RecordSheetActions } from './record-sheet-actions';
import { selectResetToastText } from './reset-toast-text';
import { TriggerField } from './trigger-field';
import { useTriggerEditor } from './use-trigger-editor';

export interface ResetSheetProps {
  habit: Habit;
  /** The reset to edit. */
  reset?: Reset;
  /** The initial time of a relapse added from the calendar. */
  calendarAt?: Timestamp;
  /** Runs when valid input is submitted, before the reset is logged. */
  onBeforeSave?: () => void;
  onClose: () => void;
}

export function ResetSheet({ habit, reset, calendarAt, onBeforeSave, onClose }: ResetSheetProps): ReactElement {
  const { clock, createId } = useServices();
  const { formatTimestamp } = useFormatter();
  const dispatchUndoable = useUndoableDispatch();
  const initialAt = reset?.at ?? calendarAt;

  const schema = z.object({
    at: createTimeFieldSchema({
      readNow: () => readTimestamp(clock),
      storedAt: initialAt,
      minimum: {
        at: habit.startAt,
        message: `That's before you started (${formatTimestamp(habit.startAt)}). Choose a later time.`,
      },
    }),
    triggers: resetSchema.shape.triggers,
    note: noteFieldSchema,
  });
  const { control, handleSubmit, formState, getValues, setValue } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { at: initialAt ?? null, triggers: reset?.triggers ?? [], note: reset?.note ?? '' },
  });
  const triggerEditor = useTriggerEditor({
    getSelectedLabels: () => getValues('triggers'),
    onChange: (labels) => setValue('triggers', labels, { shouldDirty: true }),
  });

  const saveReset = useSubmitOnce(handleSubmit, (values) => {
    onBeforeSave?.();
    const source = reset?.source ?? (calendarAt ? 'calendar' : 'app');
    dispatchUndoable(
      logResets({
        resets: [{ id: reset?.id ?? createId(), habitId: habit.id, ...values, source }],
        now: readTimestamp(clock),
      }),
      reset ? { title: 'Reset updated' } : (state) => selectResetToastText(state, habit.id),
    );
    onClose();
  });

  return (
    <Sheet
      title={reset ? 'Edit reset' : 'Log a reset'}
      description={reset ? undefined : 'The counter runs from your latest reset. The days you have earned stay yours.'}
      isDirty={formState.isDirty || Boolean(triggerEditor.customText)}
      onClose={onClose}
    >
      <DateTimeField control={control} name="at" label="When" minimumDate={getLocalDate(habit.startAt)} />
      <Controller
        control={control}
        name="triggers"
        render={({ field }) => <TriggerField selectedLabels={field.value} editor={triggerEditor} />}
      />
      <TextField
        control={control}
        name="note"
        label="Note"
        placeholder="What happened?"
        lengthLimit={LIMITS.noteLength}
        isOptional
        multiline
      />
      <RecordSheetActions
        collection="resets"
        record={reset}
        addLabel="Log reset"
        onSubmit={() => {
          if (triggerEditor.commitCustomText()) saveReset();
        }}
        onClose={onClose}
      />
    </Sheet>
  );
}
