import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ScrollView } from 'react-native';

import { Chip } from '@/components/base/chip';
import { Emoji } from '@/components/base/emoji';
import { HABIT_PRESETS, type HabitPreset } from '@/constants/habit-presets';

import type { HabitForm } from './use-habit-form';

const PRESET_FIELDS = ['name', 'emoji', 'color', 'category', 'unitLabel'] as const;
const TEXT_FIELDS: readonly string[] = ['name', 'unitLabel'];

export function PresetPicker({ form: { control, getValues, setValue } }: { form: HabitForm }): ReactElement {
  const [emoji, category] = useWatch({ control, name: ['emoji', 'category'] });

  const applyPreset = (preset: HabitPreset): void => {
    for (const field of PRESET_FIELDS) {
      const value = getValues(field);
      const isTypedText =
        TEXT_FIELDS.includes(field) && value.trim() !== '' && HABIT_PRESETS.every((other) => other[field] !== value);
      if (!isTypedText) setValue(field, preset[field], { shouldDirty: true, shouldValidate: true });
    }
  };

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Common habits"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {HABIT_PRESETS.map((preset) => (
        <Chip
          key={preset.name}
          role="radio"
          label={preset.name}
          leading={<Emoji emoji={preset.emoji} size={15} />}
          isSelected={preset.emoji === emoji && preset.category === category}
          onPress={() => applyPreset(preset)}
        />
      ))}
    </ScrollView>
  );
}
