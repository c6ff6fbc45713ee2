import type { Habit } from './schemas';
import { addDaysToDate, countDaysBetween, type LocalDate } from './time/local-date';

/** Returns the limit in force on `date`, or null for a quit habit. */
export function getDailyLimit(habit: Habit, date: LocalDate): number | null {
  if (habit.mode === 'quit') return null;
  return habit.previousLimits.find(({ untilDate }) => untilDate >= date)?.dailyLimit ?? habit.dailyLimit;
}

/** Sums the limit of `dayCount` consecutive dates from `firstDate`. The cost follows the number of limit changes. */
export function sumDailyLimits(habit: Habit, firstDate: LocalDate, dayCount: number): number {
  let limitSum = 0;
  let summedDayCount = 0;
  for (const { untilDate, dailyLimit } of habit.previousLimits) {
    const coveredDayCount = Math.min(dayCount, countDaysBetween(firstDate, untilDate) + 1);
    if (coveredDayCount <= summedDayCount) continue;
    limitSum += (coveredDayCount - summedDayCount) * dailyLimit;
    summedDayCount = coveredDayCount;
  }
  return limitSum + (dayCount - summedDayCount) * (habit.dailyLimit ?? 0);
}

export function isOverLimit(habit: Habit, date: LocalDate, amount: number): boolean {
  const dailyLimit = getDailyLimit(habit, date);
  return dailyLimit !== null && amount > dailyLimit;
}

/** Returns `previousLimits` for a limit that changes on `today`: the current limit stays in force until yesterday. */
export function appendPreviousLimit({ previousLimits, dailyLimit }: Habit, today: LocalDate): Habit['previousLimits'] {
  const untilDate = addDaysToDate(today, -1);
  if (dailyLimit === null || previousLimits.some((entry) => entry.untilDate === untilDate)) return previousLimits;
  return [...previousLimits, { untilDate, dailyLimit }];
}
