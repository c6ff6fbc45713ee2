import { getEarlierDate, type LocalDate } from '@/domain/time/local-date';
import {
  createTimestamp,
  createZonedTimestamp,
  getLocalDate,
  getLocalTime,
  getWallClockAsUtcMs,
  resolveWallClock,
  type WallClock,
} from '@/domain/time/timestamp';

import type { DateTimePickerProps } from '../services';
import { deviceClock } from './clock';

// The native pickers exchange instants, and the app edits wall-clock values. A time is picked in UTC, where daylight
// saving skips none. A date is picked in the device's zone, in which both platforms mark today and Android applies the
// limits; it is represented by its noon, so that historical offsets on which platforms disagree cannot change it.

const TIME_REFERENCE_DATE = '2000-01-01';

type PickerInput = Pick<DateTimePickerProps, 'mode' | 'value' | 'minimumDate' | 'maximumDate'>;

type NativePickerOptions =
  | { mode: 'date'; value: Date; minimumDate: Date; maximumDate: Date }
  | { mode: 'time'; value: Date; timeZoneName: 'UTC' };

function getLocalNoon(date: LocalDate): Date {
  return new Date(resolveWallClock({ date, time: '12:00' }, deviceClock));
}

export function createNativePickerOptions({ mode, value, minimumDate, maximumDate }: PickerInput): NativePickerOptions {
  if (mode === 'time') {
    const utcMs = getWallClockAsUtcMs({ date: TIME_REFERENCE_DATE, time: value.time });
    return { mode, value: new Date(utcMs), timeZoneName: 'UTC' };
  }
  return {
    mode,
    value: getLocalNoon(value.date),
    // The library throws if the minimum exceeds the maximum, as a start date does after travel west.
    minimumDate: getLocalNoon(getEarlierDate(minimumDate, maximumDate)),
    maximumDate: getLocalNoon(maximumDate),
  };
}

/** Returns `value` with the field that `mode` edits taken from the native picker's `selection`. */
export function applyPickerSelection({ mode, value }: PickerInput, selection: Date): WallClock {
  const epochMs = selection.getTime();
  return mode === 'time'
    ? { date: value.date, time: getLocalTime(createTimestamp(epochMs, 0)) }
    : { date: getLocalDate(createZonedTimestamp(epochMs, deviceClock)), time: value.time };
}
