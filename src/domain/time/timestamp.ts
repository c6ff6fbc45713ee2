import type { LocalDate } from './local-date';
import { MS_PER_DAY, MS_PER_MINUTE } from './units';

/**
 * ISO 8601 with the UTC offset in force where the record was entered: `2027-01-10T23:30:00.000+13:00`.
 * Compare timestamps with `getEpochMs`, never as strings.
 */
export type Timestamp = string;

/** A wall-clock time without a time zone, `HH:mm`. */
export type LocalTime = string;

export interface WallClock {
  date: LocalDate;
  time: LocalTime;
}

export interface TimeZone {
  /** Returns whole minutes east of UTC at `epochMs`: 780 for UTC+13. */
  getUtcOffsetMinutes(epochMs: number): number;
}

export function getEpochMs(timestamp: Timestamp): number {
  return Date.parse(timestamp);
}

export function getLocalDate(timestamp: Timestamp): LocalDate {
  return timestamp.slice(0, 10);
}

export function getLocalTime(timestamp: Timestamp): LocalTime {
  return timestamp.slice(11, 16);
}

export function getWallClock(timestamp: Timestamp): WallClock {
  return { date: getLocalDate(timestamp), time: getLocalTime(timestamp) };
}

/** Returns the epoch milliseconds at which a UTC clock reads `wallClock`. */
export function getWallClockAsUtcMs({ date, time }: WallClock): number {
  return Date.parse(`${date}T${time}:00Z`);
}

/** Returns the UTC offset stored in `timestamp`, in minutes east of UTC. */
export function parseUtcOffsetMinutes(timestamp: Timestamp): number {
  if (timestamp.endsWith('Z')) return 0;
  const offset = timestamp.slice(-6);
  const minuteCount = Number(offset.slice(1, 3)) * 60 + Number(offset.slice(4));
  return offset.startsWith('-') ? -minuteCount : minuteCount;
}

function formatUtcOffset(utcOffsetMinutes: number): string {
  const minuteCount = Math.abs(utcOffsetMinutes);
  const hours = String(Math.floor(minuteCount / 60)).padStart(2, '0');
  const minutes = String(minuteCount % 60).padStart(2, '0');
  return `${utcOffsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}

export function createTimestamp(epochMs: number, utcOffsetMinutes: number): Timestamp {
  const shiftedIsoString = new Date(epochMs + utcOffsetMinutes * MS_PER_MINUTE).toISOString();
  return shiftedIsoString.slice(0, -1) + formatUtcOffset(utcOffsetMinutes);
}

export function createZonedTimestamp(epochMs: number, timeZone: TimeZone): Timestamp {
  return createTimestamp(epochMs, timeZone.getUtcOffsetMinutes(epochMs));
}

/** Adds elapsed time and keeps the UTC offset of `timestamp`. */
export function addMilliseconds(timestamp: Timestamp, durationMs: number): Timestamp {
  return createTimestamp(getEpochMs(timestamp) + durationMs, parseUtcOffsetMinutes(timestamp));
}

/**
 * Returns the timestamp at which `timeZone` reads `wallClock`. A repeated time resolves to its first occurrence, and a
 * time skipped by daylight saving uses the offset before the transition, so the result always has `wallClock`'s fields.
 */
export function resolveWallClock(wallClock: WallClock, timeZone: TimeZone): Timestamp {
  const utcMs = getWallClockAsUtcMs(wallClock);
  const offsetBefore = timeZone.getUtcOffsetMinutes(utcMs - MS_PER_DAY);
  const offsetAfter = timeZone.getUtcOffsetMinutes(utcMs + MS_PER_DAY);
  const isOffsetInForce = (offset: number): boolean =>
    timeZone.getUtcOffsetMinutes(utcMs - offset * MS_PER_MINUTE) === offset;
  const offset = [offsetBefore, offsetAfter].find(isOffsetInForce) ?? offsetBefore;
  return createTimestamp(utcMs - offset * MS_PER_MINUTE, offset);
}

/** Gives `timestamp` new wall-clock fields. One that was entered in another time zone keeps its own UTC offset. */
export function changeWallClock(timestamp: Timestamp, wallClock: WallClock, timeZone: TimeZone): Timestamp {
  const storedOffsetMinutes = parseUtcOffsetMinutes(timestamp);
  const isFromTimeZone = storedOffsetMinutes === timeZone.getUtcOffsetMinutes(getEpochMs(timestamp));
  return resolveWallClock(wallClock, isFromTimeZone ? timeZone : { getUtcOffsetMinutes: () => storedOffsetMinutes });
}

export function isBefore(first: Timestamp, second: Timestamp): boolean {
  return getEpochMs(first) < getEpochMs(second);
}

/** Returns 0 when `to` precedes `from`: elapsed time is never negative. */
export function getElapsedMs(from: Timestamp, to: Timestamp): number {
  return Math.max(0, getEpochMs(to) - getEpochMs(from));
}

/** Returns a copy in ascending order of instant. Equal instants are ordered by text, so input order is irrelevant. */
export function sortByInstant<Item extends { at: Timestamp }>(items: readonly Item[]): Item[] {
  return items
    .map((item) => ({ item, epochMs: getEpochMs(item.at) }))
    .sort(
      (first, second) =>
        first.epochMs - second.epochMs ||
        Number(first.item.at > second.item.at) - Number(first.item.at < second.item.at),
    )
    .map(({ item }) => item);
}
