import { getCalendars } from 'expo-localization';

import { MS_PER_MINUTE } from '@/domain/time/units';

import type { Clock } from '../services';

const WALL_CLOCK_OPTIONS: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  hourCycle: 'h23',
};

interface OffsetReading {
  timeZone: string | undefined;
  formatter: Intl.DateTimeFormat;
  minuteStartMs: number;
  utcOffsetMinutes: number;
}

let lastReading: OffsetReading | null = null;

function createFormatter(timeZone: string | undefined): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en-US', { ...WALL_CLOCK_OPTIONS, timeZone });
  } catch {
    // Hermes rejects some identifiers that a device can report, such as GMT+05:00. Its default is the device's zone.
    return new Intl.DateTimeFormat('en-US', WALL_CLOCK_OPTIONS);
  }
}

function calculateUtcOffsetMinutes(formatter: Intl.DateTimeFormat, minuteStartMs: number): number {
  const parts = formatter.formatToParts(minuteStartMs);
  const getField = (type: Intl.DateTimeFormatPartTypes): number =>
    Number(parts.find((part) => part.type === type)?.value);
  const utcMs = Date.UTC(
    getField('year'),
    getField('month') - 1,
    getField('day'),
    getField('hour'),
    getField('minute'),
  );
  return (utcMs - minuteStartMs) / MS_PER_MINUTE;
}

/**
 * `Date.getTimezoneOffset` is unsuitable: Hermes keeps the time zone of launch (facebook/hermes#1751).
 * The counter calls this every second, so the result is reused while the zone and the minute are unchanged.
 */
function getUtcOffsetMinutes(epochMs: number): number {
  const timeZone = getCalendars()[0].timeZone ?? undefined;
  const minuteStartMs = Math.floor(epochMs / MS_PER_MINUTE) * MS_PER_MINUTE;
  const sameZoneReading = lastReading?.timeZone === timeZone ? lastReading : null;
  if (sameZoneReading?.minuteStartMs === minuteStartMs) return sameZoneReading.utcOffsetMinutes;

  const formatter = sameZoneReading?.formatter ?? createFormatter(timeZone);
  const utcOffsetMinutes = calculateUtcOffsetMinutes(formatter, minuteStartMs);
  lastReading = { timeZone, formatter, minuteStartMs, utcOffsetMinutes };
  return utcOffsetMinutes;
}

export const deviceClock: Clock = { getEpochMs: () => Date.now(), getUtcOffsetMinutes };
