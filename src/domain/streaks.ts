import type { HabitHistory } from './habit-history';
import { calculateCalendarDuration, countWholeDays, type CalendarDuration } from './time/duration';
import { getElapsedMs, getLocalDate, type Timestamp } from './time/timestamp';

const CONQUERED_YEAR_COUNT = 5;
export const CONQUERED_DAY_COUNT = CONQUERED_YEAR_COUNT * 365;

export interface Streak {
  startAt: Timestamp;
  /** The reset that ended the streak, or null for the current streak. */
  endAt: Timestamp | null;
  durationMs: number;
}

/** Counts the complete 24-hour periods of the current streak. */
export function countStreakDays(history: HabitHistory, now: Timestamp): number {
  return countWholeDays(getElapsedMs(history.streakStartAt, now));
}

/** Returns every streak, oldest first. The last element is the current streak. */
export function listStreaks({ habit, resets }: HabitHistory, now: Timestamp): Streak[] {
  const startTimestamps = [habit.startAt, ...resets.map(({ at }) => at)];
  return startTimestamps.map((startAt, index) => {
    const endAt = startTimestamps[index + 1] ?? null;
    return { startAt, endAt, durationMs: getElapsedMs(startAt, endAt ?? now) };
  });
}

export function countBestStreakDays(history: HabitHistory, now: Timestamp): number {
  return countWholeDays(listStreaks(history, now).reduce((bestMs, streak) => Math.max(bestMs, streak.durationMs), 0));
}

/** `CONQUERED_DAY_COUNT` ends one or two leap days before the fifth anniversary; those days read as 5 years. */
export function getStreakCalendarDuration(streakStartAt: Timestamp, streakDayCount: number): CalendarDuration {
  const duration = calculateCalendarDuration(getLocalDate(streakStartAt), streakDayCount);
  const isBeforeAnniversary = streakDayCount >= CONQUERED_DAY_COUNT && duration.yearCount < CONQUERED_YEAR_COUNT;
  return isBeforeAnniversary ? { yearCount: CONQUERED_YEAR_COUNT, monthCount: 0, dayCount: 0 } : duration;
}
