import NativeDateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { useColorScheme, View } from 'react-native';

import type { DateTimePickerProps } from '../services';
import { applyPickerSelection, createNativePickerOptions } from './date-time-picker-options';

/** The iOS picker. The spinner is shorter than the inline calendar, so it fits a sheet, and it reaches any year. */
export function InlineDateTimePicker(props: DateTimePickerProps): ReactElement {
  const colorScheme = useColorScheme();
  return (
    <View className="items-center">
      <NativeDateTimePicker
        // A reused native view would keep the limits of the other mode while it receives the new value.
        key={props.mode}
        {...createNativePickerOptions(props)}
        display="spinner"
        themeVariant={colorScheme === 'dark' ? 'dark' : 'light'}
        onValueChange={(_event, selection) => props.onChange(applyPickerSelection(props, selection))}
      />
    </View>
  );
}
