import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { Field } from '@/components/base/field';
import { SegmentedControl } from '@/components/base/segmented-control';
import { TextField } from '@/components/base/text-field';
import { AmountField } from '@/components/records/amount-field';
import { amountFieldSchema } from '@/components/records/record-field-schemas';
import { LIMITS } from '@/domain/limits';

import type { HabitFormControl } from './habit-form-schema';

const CHANGE_OPTIONS = [
  { value: false, label: 'From today' },
  { value: true, label: 'I mistyped it' },
];

/** `storedLimit` is the limit of the habit being edited, or null when it has none. */
export function LimitFields({
  control,
  storedLimit,
}: {
  control: HabitFormControl;
  storedLimit: number | null;
}): ReactElement {
  const limitText = useWatch({ control, name: 'dailyLimit' });
  const { field: correctionField } = useController({ control, name: 'isLimitCorrection' });

  return (
    <>
      <AmountField control={control} name="dailyLimit" label="Daily limit" />
      {storedLimit !== null && amountFieldSchema.safeParse(limitText).data !== storedLimit && (
        <Field
          hint={
            correctionField.value
              ? `Days that had the limit of ${storedLimit} are counted again with the new one.`
              : 'Past days keep the limit they had.'
          }
        >
          <SegmentedControl
            label="When the new limit applies"
            options={CHANGE_OPTIONS}
            value={correctionField.value}
            onChange={correctionField.onChange}
          />
        </Field>
      )}
      <TextField
        control={control}
        name="unitLabel"
        label="Unit"
        placeholder="glasses, cigarettes, minutes"
        autoCapitalize="none"
        lengthLimit={LIMITS.unitLabelLength}
      />
    </>
  );
}
