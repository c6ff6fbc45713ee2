import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '../services';
import { deviceAppLifecycle } from './app-lifecycle';
import { applyPickerSelection, createNativePickerOptions } from './date-time-picker-options';
import { ignoreRejection } from './ignore-rejection';

/**
 * The Android picker: a system dialog that is open while the component is mounted. The library's own component is
 * unsuitable, because it discards the user's selection whenever a re-render changes a callback.
 */
export function DialogDateTimePicker(props: DateTimePickerProps): null {
  const { mode } = props;
  const getOptions = useEffectEvent(() => createNativePickerOptions(props));
  const finishPicking = useEffectEvent((selection: Date | null) => {
    if (selection !== null) props.onChange(applyPickerSelection(props, selection));
    props.onClose();
  });

  useEffect(() => {
    let isOpen = true;
    const handleResult = (selection: Date | null): void => {
      if (!isOpen) return;
      isOpen = false;
      finishPicking(selection);
    };
    DateTimePickerAndroid.open({
      ...getOptions(),
      onValueChange: (_event, selection) => handleResult(selection),
      onDismiss: () => handleResult(null),
      onError: () => handleResult(null),
    });
    // A system dialog would draw above the lock screen on return from the background.
    const unsubscribe = deviceAppLifecycle.subscribe((activity) => {
      if (activity === 'background') handleResult(null);
    });
    return () => {
      isOpen = false;
      unsubscribe();
      ignoreRejection(DateTimePickerAndroid.dismiss(mode));
    };
  }, [mode]);

  return null;
}
