import { TextInput } from 'react-native';

import type { DateTimePickerProps } from '@/services/services';

/** Accepts any value, like Android's time dialog, so the forms' own validation is under test. */
export function FakeDateTimePicker({ mode, value, onChange, onClose }: DateTimePickerProps) {
  return (
    <TextInput
      aria-label={`Pick a ${mode}`}
      value={value[mode]}
      onChangeText={(text) => {
        onChange({ ...value, [mode]: text });
        onClose();
      }}
    />
  );
}
