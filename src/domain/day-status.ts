import { isOverLimit } from './daily-limit';
import type { HabitHistory, MarkedStatus } from './habit-history';
import { countDaysBetween, type LocalDate } from './time/local-date';

export type DayStatus = MarkedStatus | 'inProgress' | 'unknown';

/** Returns the amount used on `date`. Use logs dated after `today` count as today's. */
export function getDayAmount(history: HabitHistory, date: LocalDate, today: LocalDate): number {
  if (date > today) return 0;
  if (date < today || history.lastUseDate <= today) return history.amountByDate.get(date) ?? 0;
  let amountSum = 0;
  history.amountByDate.forEach((amount, useDate) => {
    if (useDate >= today) amountSum += amount;
  });
  return amountSum;
}

function getTodayStatus(history: HabitHistory, today: LocalDate): DayStatus {
  if (history.lastResetDate >= today) return 'relapse';
  return isOverLimit(history.habit, today, getDayAmount(history, today, today)) ? 'overLimit' : 'inProgress';
}

/** Returns `unknown` for a date after `today`. */
export function getDayStatus(history: HabitHistory, date: LocalDate, today: LocalDate): DayStatus {
  if (date > today) return 'unknown';
  if (date === today) return getTodayStatus(history, today);
  return history.markedStatusByDate.get(date) ?? (date >= history.startDate ? 'clean' : 'unknown');
}

/** Counts the dates from the start date to yesterday. */
export function countCompletedDays(history: HabitHistory, today: LocalDate): number {
  return Math.max(0, countDaysBetween(history.startDate, today));
}

/** Counts the `relapse` and `overLimit` dates from `firstDate` to yesterday. */
export function countNonCleanDays(history: HabitHistory, firstDate: LocalDate, today: LocalDate): number {
  const { nonCleanDates } = history;
  let dayCount = 0;
  for (let index = nonCleanDates.length - 1; index >= 0; index--) {
    const date = nonCleanDates[index];
    if (date === undefined || date < firstDate) break;
    if (date < today) dayCount++;
  }
  return dayCount;
}

/** Returns the past dates before the start date whose status is not `unknown`. */
export function listMarkedDatesBeforeStart(history: HabitHistory, today: LocalDate): LocalDate[] {
  return [...history.markedStatusByDate.keys()].filter((date) => date < history.startDate && date < today);
}

export function countCleanDays(history: HabitHistory, today: LocalDate): number {
  const cleanDatesBeforeStart = listMarkedDatesBeforeStart(history, today).filter(
    (date) => history.markedStatusByDate.get(date) === 'clean',
  );
  const nonCleanDayCount = countNonCleanDays(history, history.startDate, today);
  return countCompletedDays(history, today) - nonCleanDayCount + cleanDatesBeforeStart.length;
}
