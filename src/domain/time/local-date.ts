import { utc } from '@date-fns/utc';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';

import { MS_PER_DAY } from './units';

/** A calendar date without a time zone, `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string;

/** Returns the epoch milliseconds of 00:00 UTC on `date`. */
export function getUtcMidnightMs(date: LocalDate): number {
  return Date.parse(date);
}

/** Returns the UTC calendar date of `epochMs`. */
export function getUtcDate(epochMs: number): LocalDate {
  return new Date(epochMs).toISOString().slice(0, 10);
}

export function addDaysToDate(date: LocalDate, dayCount: number): LocalDate {
  return getUtcDate(getUtcMidnightMs(date) + dayCount * MS_PER_DAY);
}

/** Clamps to the last day of the resulting month: 2024-02-29 plus 12 months is 2025-02-28. */
export function addMonthsToDate(date: LocalDate, monthCount: number): LocalDate {
  return getUtcDate(addMonths(getUtcMidnightMs(date), monthCount, { in: utc }).getTime());
}

/** Returns `toDate - fromDate` in days. The result is negative when `toDate` is earlier. */
export function countDaysBetween(fromDate: LocalDate, toDate: LocalDate): number {
  return (getUtcMidnightMs(toDate) - getUtcMidnightMs(fromDate)) / MS_PER_DAY;
}

/** Returns the difference between the months of the two dates, ignoring the day of the month. */
export function countCalendarMonthsBetween(fromDate: LocalDate, toDate: LocalDate): number {
  return differenceInCalendarMonths(getUtcMidnightMs(toDate), getUtcMidnightMs(fromDate), { in: utc });
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekdayIndex(date: LocalDate): number {
  return new Date(getUtcMidnightMs(date)).getUTCDay();
}

export function getEarlierDate(first: LocalDate, second: LocalDate): LocalDate {
  return first < second ? first : second;
}

export function getLaterDate(first: LocalDate, second: LocalDate): LocalDate {
  return first > second ? first : second;
}
