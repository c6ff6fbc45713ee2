import { weakMapMemoize } from '@reduxjs/toolkit';

import { addDaysToDate, getUtcMidnightMs, type LocalDate } from '@/domain/time/local-date';
import {
  getLocalDate,
  getLocalTime,
  getWallClockAsUtcMs,
  type LocalTime,
  type Timestamp,
} from '@/domain/time/timestamp';
import type { DeviceLocale } from '@/services/services';

const DATE_STYLES = {
  /** 24 Nov */
  short: { day: 'numeric', month: 'short' },
  /** Tue 24 Nov */
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Tuesday 24 November */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

const DATE_PARTS = {
  monthAndYear: { month: 'long', year: 'numeric' },
  shortMonthAndYear: { month: 'short', year: 'numeric' },
  shortMonth: { month: 'short' },
  narrowWeekday: { weekday: 'narrow' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

const TIME_OPTIONS: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit' };
const HOUR_OPTIONS: Intl.DateTimeFormatOptions = { hour: 'numeric' };

type DateStyle = keyof typeof DATE_STYLES;

/** Formats wall-clock fields, so the device's current time zone never shifts a stored date or time. */
export interface DateFormatter {
  /** Includes the year only when it is not the current one. */
  formatDate(date: LocalDate, style?: DateStyle): string;
  /** `Today`, `Yesterday`, or the result of `formatDate`. */
  formatRelativeDate(date: LocalDate, style?: DateStyle): string;
  formatDatePart(date: LocalDate, part: keyof typeof DATE_PARTS): string;
  formatTime(time: LocalTime): string;
  /** `hour` is 0 to 24. */
  formatHour(hour: number): string;
  /** `Today, 8:05 am` or `24 Nov, 8:19 pm`. */
  formatTimestamp(timestamp: Timestamp, style?: DateStyle): string;
}

export function createDateFormatter({ languageTag, is24HourClock }: DeviceLocale, today: LocalDate): DateFormatter {
  const yesterday = addDaysToDate(today, -1);

  // Constructing an Intl.DateTimeFormat is slow on Hermes, so each one is created on first use and kept.
  const getFormat = weakMapMemoize(
    (options: Intl.DateTimeFormatOptions, hasYear: boolean) =>
      new Intl.DateTimeFormat(languageTag, {
        ...options,
        ...(hasYear && { year: 'numeric' }),
        calendar: 'gregory',
        hourCycle: is24HourClock ? 'h23' : 'h12',
        timeZone: 'UTC',
      }),
  );

  const formatDate: DateFormatter['formatDate'] = (date, style = 'short') =>
    getFormat(DATE_STYLES[style], date.slice(0, 4) !== today.slice(0, 4)).format(getUtcMidnightMs(date));

  const formatRelativeDate: DateFormatter['formatRelativeDate'] = (date, style) => {
    if (date === today) return 'Today';
    return date === yesterday ? 'Yesterday' : formatDate(date, style);
  };

  const formatTime: DateFormatter['formatTime'] = (time) =>
    getFormat(TIME_OPTIONS, false).format(getWallClockAsUtcMs({ date: today, time }));

  return {
    formatDate,
    formatRelativeDate,
    formatTime,
    formatDatePart: (date, part) => getFormat(DATE_PARTS[part], false).format(getUtcMidnightMs(date)),
    formatHour: (hour) => getFormat(HOUR_OPTIONS, false).format(Date.UTC(2000, 0, 1, hour)),
    formatTimestamp: (timestamp, style) =>
      `${formatRelativeDate(getLocalDate(timestamp), style)}, ${formatTime(getLocalTime(timestamp))}`,
  };
}
