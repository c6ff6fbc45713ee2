import { getDayStatus, type DayStatus } from './day-status';
import type { HabitHistory } from './habit-history';
import { getRecordDate } from './record-time';
import { addDaysToDate, addMonthsToDate, countDaysBetween, getWeekdayIndex, type LocalDate } from './time/local-date';
import { sortByInstant, type Timestamp } from './time/timestamp';
import { DAYS_PER_WEEK } from './time/units';

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

export function listDates(firstDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDaysToDate(firstDate, index));
}

export function listMonthDates(monthStart: LocalDate): LocalDate[] {
  return listDates(monthStart, countDaysBetween(monthStart, addMonthsToDate(monthStart, 1)));
}

/** `firstWeekdayIndex` is 0 for Sunday through 6 for Saturday. */
function getWeekStart(date: LocalDate, firstWeekdayIndex: number): LocalDate {
  return addDaysToDate(date, -((getWeekdayIndex(date) - firstWeekdayIndex + DAYS_PER_WEEK) % DAYS_PER_WEEK));
}

/** Returns the whole weeks that cover `firstDate` to `lastDate`, so the result can include dates outside that range. */
export function listWeeks(firstDate: LocalDate, lastDate: LocalDate, firstWeekdayIndex: number): LocalDate[][] {
  const firstWeekStart = getWeekStart(firstDate, firstWeekdayIndex);
  const weekCount = Math.floor(countDaysBetween(firstWeekStart, lastDate) / DAYS_PER_WEEK) + 1;
  return Array.from({ length: weekCount }, (_, index) =>
    listDates(addDaysToDate(firstWeekStart, index * DAYS_PER_WEEK), DAYS_PER_WEEK),
  );
}

export function listMonthWeeks(monthStart: LocalDate, firstWeekdayIndex: number): LocalDate[][] {
  return listWeeks(monthStart, addDaysToDate(addMonthsToDate(monthStart, 1), -1), firstWeekdayIndex);
}

export function countDayStatuses(
  history: HabitHistory,
  dates: readonly LocalDate[],
  today: LocalDate,
): Record<DayStatus, number> {
  const counts = { clean: 0, relapse: 0, overLimit: 0, inProgress: 0, unknown: 0 };
  for (const date of dates) counts[getDayStatus(history, date, today)]++;
  return counts;
}

/** Returns the clean share of the decided days, or null when there are none. Rounding down keeps 100 for all clean. */
export function calculateCleanPercent({ clean, relapse, overLimit }: Record<DayStatus, number>): number | null {
  const decidedDayCount = clean + relapse + overLimit;
  return decidedDayCount === 0 ? null : Math.floor((100 * clean) / decidedDayCount);
}

/** Returns the records that belong to `date`, in ascending order of instant. */
export function listDayRecords<Item extends { at: Timestamp }>(
  records: readonly Item[],
  date: LocalDate,
  today: LocalDate,
): Item[] {
  return sortByInstant(records.filter(({ at }) => getRecordDate(at, today) === date));
}
