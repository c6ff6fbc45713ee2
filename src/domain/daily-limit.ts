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

/**
 * Returns `previousLimits` for a limit that changes on `today`. Yesterday's limit is recorded, unless the old limit was
 * mistyped. An entry that ends today or later, written before the clock was set back, would override the new limit.
 */
export function closePreviousLimits(
  habit: Habit,
  today: LocalDate,
  isLimitCorrection: boolean,
): Habit['previousLimits'] {
  const untilDate = addDaysToDate(today, -1);
  const dailyLimit = getDailyLimit(habit, untilDate);
  const pastLimits = habit.previousLimits.filter((entry) => entry.untilDate < today);
  const hasEntry = pastLimits.some((entry) => entry.untilDate === untilDate);
  const isYesterdayCorrected = isLimitCorrection && pastLimits.length === habit.previousLimits.length;
  return dailyLimit === null || hasEntry || isYesterdayCorrected
    ? pastLimits
    : [...pastLimits, { untilDate, dailyLimit }];
}
