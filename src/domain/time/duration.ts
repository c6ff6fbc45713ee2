import {
  addDaysToDate,
  addMonthsToDate,
  countCalendarMonthsBetween,
  countDaysBetween,
  type LocalDate,
} from './local-date';
import { MONTHS_PER_YEAR, MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from './units';

interface ClockDuration {
  dayCount: number;
  hourCount: number;
  minuteCount: number;
  secondCount: number;
}

export interface CalendarDuration {
  yearCount: number;
  monthCount: number;
  dayCount: number;
}

/** Returns the number of complete 24-hour periods in `durationMs`. */
export function countWholeDays(durationMs: number): number {
  return Math.floor(durationMs / MS_PER_DAY);
}

export function splitDuration(durationMs: number): ClockDuration {
  return {
    dayCount: countWholeDays(durationMs),
    hourCount: Math.floor((durationMs % MS_PER_DAY) / MS_PER_HOUR),
    minuteCount: Math.floor((durationMs % MS_PER_HOUR) / MS_PER_MINUTE),
    secondCount: Math.floor((durationMs % MS_PER_MINUTE) / MS_PER_SECOND),
  };
}

/**
 * Splits `totalDayCount` days from `startDate` into calendar years, months and days.
 * date-fns `intervalToDuration` is unsuitable: it returns 12 months for 2024-02-29 to 2025-02-28.
 */
export function calculateCalendarDuration(startDate: LocalDate, totalDayCount: number): CalendarDuration {
  const endDate = addDaysToDate(startDate, totalDayCount);
  const calendarMonthCount = countCalendarMonthsBetween(startDate, endDate);
  const isLastMonthComplete = addMonthsToDate(startDate, calendarMonthCount) <= endDate;
  const totalMonthCount = isLastMonthComplete ? calendarMonthCount : calendarMonthCount - 1;
  return {
    yearCount: Math.floor(totalMonthCount / MONTHS_PER_YEAR),
    monthCount: totalMonthCount % MONTHS_PER_YEAR,
    dayCount: countDaysBetween(addMonthsToDate(startDate, totalMonthCount), endDate),
  };
}
