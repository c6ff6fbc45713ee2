import { getEarlierDate, type LocalDate } from './time/local-date';
import { getLocalDate, isBefore, resolveWallClock, type Timestamp, type TimeZone } from './time/timestamp';

/** Returns the calendar date that a record belongs to. A record dated after `today` counts as today's. */
export function getRecordDate(at: Timestamp, today: LocalDate): LocalDate {
  return getEarlierDate(getLocalDate(at), today);
}

/** `minimum` takes precedence when it is after `maximum`, because a reset must never precede its habit's start. */
export function clampTimestamp(timestamp: Timestamp, minimum: Timestamp, maximum: Timestamp): Timestamp {
  const cappedTimestamp = isBefore(maximum, timestamp) ? maximum : timestamp;
  return isBefore(cappedTimestamp, minimum) ? minimum : cappedTimestamp;
}

export function getNoonTimestamp(date: LocalDate, timeZone: TimeZone): Timestamp {
  return resolveWallClock({ date, time: '12:00' }, timeZone);
}
