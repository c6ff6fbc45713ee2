import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import * as z from 'zod';

import { DateTimeField } from '@/components/base/date-time-field';
import { Field } from '@/components/base/field';
import { SegmentedControl } from '@/components/base/segmented-control';
import { TextField } from '@/components/base/text-field';
import { Sheet } from '@/components/overlay/sheet';
import { LIMITS } from '@/domain/limits';
import { urgeSchema, type Habit, type Urge } from '@/domain/schemas';
import { useServices } from '@/hooks/use-services';
import { useSubmitOnce } from '@/hooks/use-submit-once';
import { useUndoableDispatch } from '@/hooks/use-undoable-dispatch';
import { readTimestamp } from '@/services/read-timestamp';
import { logUrge } from '@/store/data-slice';

import { DEFAULT_INTENSITY, IntensityField } from './intensity-field';
import { createTimeFieldSchema, noteFieldSchema } from './record-field-schemas';
import { RecordSheetActions } from './record-sheet-actions';
import { useLogUrge } from './use-log-urge';

const PASSED_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

export interface UrgeSheetProps {
  habit: Habit;
  /** The urge to edit. */
  urge?: Urge;
  onClose: () => void;
}

export function UrgeSheet({ habit, urge, onClose }: UrgeSheetProps): ReactElement {
  const { clock, createId } = useServices();
  const dispatchUndoable = useUndoableDispatch();
  const logNewUrge = useLogUrge(habit);

  const schema = z.object({
    at: createTimeFieldSchema({ readNow: () => readTimestamp(clock), storedAt: urge?.at }),
    intensity: urgeSchema.shape.intensity,
    passed: urgeSchema.shape.passed,
    note: noteFieldSchema,
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      at: urge?.at ?? null,
      intensity: urge?.intensity ?? DEFAULT_INTENSITY,
      passed: urge?.passed ?? true,
      note: urge?.note ?? '',
    },
  });

  const saveUrge = useSubmitOnce(handleSubmit, (values) => {
    if (urge) dispatchUndoable(logUrge({ urge: { ...urge, ...values } }), { title: 'Urge updated' });
    else logNewUrge({ id: createId(), habitId: habit.id, ...values, viaSos: false });
    onClose();
  });

  return (
    <Sheet
      title={urge ? 'Edit urge' : 'Log an urge'}
      description="An urge never changes your streak or your grade."
      isDirty={formState.isDirty}
      onClose={onClose}
    >
      <Controller
        control={control}
        name="intensity"
        render={({ field }) => <IntensityField value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="passed"
        render={({ field }) => (
          <Field label="Did it pass?">
            <SegmentedControl
              label="Did it pass?"
              options={PASSED_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <DateTimeField control={control} name="at" label="When" />
      <TextField
        control={control}
        name="note"
        label="Note"
        placeholder="What was going on?"
        lengthLimit={LIMITS.noteLength}
        isOptional
        multiline
      />
      <RecordSheetActions collection="urges" record={urge} addLabel="Log urge" onSubmit={saveUrge} onClose={onClose} />
    </Sheet>
  );
}
