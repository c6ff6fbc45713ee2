import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { LIMITS } from '@/domain/limits';
import { getEarlierDate, type LocalDate } from '@/domain/time/local-date';
import { getLocalTime, getWallClock, changeWallClock, type Timestamp, type WallClock } from '@/domain/time/timestamp';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsContentVisible } from '@/hooks/use-is-content-visible';
import { useServices } from '@/hooks/use-services';
import { readTimestamp } from '@/services/read-timestamp';
import type { DateTimePickerProps } from '@/services/services';
import { useAppSelector } from '@/store/hooks';
import { selectNow, selectToday } from '@/store/selectors';

import { AppText } from './app-text';
import { Field } from './field';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

type PickerMode = DateTimePickerProps['mode'];

interface PickerButtonProps {
  icon: IconName;
  label: string;
  text: string;
  isOpen: boolean;
  onPress: () => void;
}

function PickerButton({ icon, label, text, isOpen, onPress }: PickerButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={`${label}, ${text}`}
      aria-expanded={isOpen}
      onPress={onPress}
      className={`min-h-[50px] grow flex-row items-center gap-2 rounded-control border bg-cardRaised px-3 py-2 ${isOpen ? 'border-link' : 'border-outline'}`}
    >
      <Icon name={icon} size={17} color="link" />
      <AppText className="shrink">{text}</AppText>
    </Touchable>
  );
}

interface DateTimeFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** A null value means "now": it follows the clock, and the form's schema resolves it on Save. */
  name: FieldPathByValue<Values, Timestamp | null>;
  label: string;
  minimumDate?: LocalDate;
}

export function DateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  minimumDate = LIMITS.earliestDate,
}: DateTimeFieldProps<Values, Output>): ReactElement {
  const { clock, DateTimePicker } = useServices();
  const { formatRelativeDate, formatTime } = useFormatter();
  const { field, fieldState } = useController({ control, name });
  const today = useAppSelector(selectToday);
  const currentTime = useAppSelector((state) => getLocalTime(selectNow(state)));
  const isContentVisible = useIsContentVisible();
  // The value is captured on opening, so that the passing of a minute does not reopen a system dialog.
  const [picker, setPicker] = useState<{ mode: PickerMode; initialValue: WallClock } | null>(null);
  const [storedAt] = useState<Timestamp | null>(field.value);
  const pickedValue = field.value === null ? null : getWallClock(field.value);
  const wallClock = pickedValue ?? { date: today, time: currentTime };

  const togglePicker = (mode: PickerMode): void => {
    Keyboard.dismiss();
    setPicker(picker?.mode === mode ? null : { mode, initialValue: wallClock });
  };

  const handleChange = (value: WallClock): void => {
    // Confirming the same minute keeps the stored seconds and UTC offset.
    if (value.date === wallClock.date && value.time === wallClock.time) return;
    field.onChange(changeWallClock(storedAt ?? readTimestamp(clock), value, clock));
  };

  return (
    <Field label={label} error={fieldState.error?.message}>
      <View className="flex-row flex-wrap gap-2.5">
        <PickerButton
          icon="calendar"
          label="Date"
          text={formatRelativeDate(wallClock.date)}
          isOpen={picker?.mode === 'date'}
          onPress={() => togglePicker('date')}
        />
        <PickerButton
          icon="clock"
          label="Time"
          text={formatTime(wallClock.time)}
          isOpen={picker?.mode === 'time'}
          onPress={() => togglePicker('time')}
        />
      </View>
      {picker && isContentVisible && (
        <DateTimePicker
          key={picker.mode}
          mode={picker.mode}
          value={pickedValue ?? picker.initialValue}
          minimumDate={getEarlierDate(minimumDate, today)}
          maximumDate={today}
          onChange={handleChange}
          onClose={() => setPicker(null)}
        />
      )}
    </Field>
  );
}
