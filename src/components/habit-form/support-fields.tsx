import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Card } from '@/components/base/card';
import { Chip } from '@/components/base/chip';
import { Field } from '@/components/base/field';
import { TONE_OPTIONS } from '@/constants/tone-messages';

import type { HabitFormControl, HabitFormValues } from './habit-form-schema';

const CATEGORY_OPTIONS = [
  { value: 'nicotine', label: 'Nicotine' },
  { value: 'alcohol', label: 'Alcohol' },
  { value: 'cannabis', label: 'Cannabis' },
  { value: 'other', label: 'Other' },
] as const;

const TONE_OVERRIDE_OPTIONS = [{ value: null, label: 'Same as Settings' }, ...TONE_OPTIONS];

interface ChoiceFieldProps<Name extends 'category' | 'toneOverride'> {
  control: HabitFormControl;
  name: Name;
  label: string;
  hint?: string;
  options: readonly { value: HabitFormValues[Name]; label: string }[];
}

function ChoiceField<Name extends 'category' | 'toneOverride'>({
  control,
  name,
  label,
  hint,
  options,
}: ChoiceFieldProps<Name>): ReactElement {
  const { field } = useController({ control, name });
  return (
    <Field label={label} hint={hint}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            isSelected={option.value === field.value}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

export function SupportFields({ control }: { control: HabitFormControl }): ReactElement {
  return (
    <Card className="gap-4 p-4">
      <ChoiceField
        control={control}
        name="category"
        label="Category"
        hint="Chooses the health timeline and the helpline."
        options={CATEGORY_OPTIONS}
      />
      <ChoiceField control={control} name="toneOverride" label="Support tone" options={TONE_OVERRIDE_OPTIONS} />
    </Card>
  );
}
