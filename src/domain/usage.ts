import { getDailyLimit, sumDailyLimits } from './daily-limit';
import { countCompletedDays, getDayAmount, getDayStatus, listMarkedDatesBeforeStart } from './day-status';
import type { HabitHistory } from './habit-history';
import { countDaysBetween, type LocalDate } from './time/local-date';

/** The figures of a cut-back habit. Sums cover the past dates whose status is not `unknown`. */
export interface Usage {
  todayAmount: number;
  todayLimit: number;
  amountSum: number;
  limitSum: number;
  /** Null before the first completed day. */
  averageDailyAmount: number | null;
  /** Consecutive clean dates that end yesterday; 0 once today is `relapse` or `overLimit`. */
  withinLimitDayCount: number;
}

function countWithinLimitDays(history: HabitHistory, today: LocalDate): number {
  if (getDayStatus(history, today, today) !== 'inProgress') return 0;
  const completedDayCount = countCompletedDays(history, today);
  const lastNonCleanDate = history.nonCleanDates.filter((date) => date < today).at(-1);
  if (lastNonCleanDate === undefined) return completedDayCount;
  return Math.min(completedDayCount, countDaysBetween(lastNonCleanDate, today) - 1);
}

/** Returns null for a quit habit. */
export function calculateUsage(history: HabitHistory, today: LocalDate): Usage | null {
  const { habit, startDate, amountByDate, markedStatusByDate } = history;
  const todayLimit = getDailyLimit(habit, today);
  if (todayLimit === null) return null;

  let amountSum = 0;
  amountByDate.forEach((amount, date) => {
    if (date < today && (date >= startDate || markedStatusByDate.has(date))) amountSum += amount;
  });
  const completedDayCount = countCompletedDays(history, today);
  const datesBeforeStart = listMarkedDatesBeforeStart(history, today);
  const limitSumBeforeStart = datesBeforeStart.reduce((sum, date) => sum + sumDailyLimits(habit, date, 1), 0);
  const knownDayCount = completedDayCount + datesBeforeStart.length;

  return {
    todayAmount: getDayAmount(history, today, today),
    todayLimit,
    amountSum,
    limitSum: limitSumBeforeStart + sumDailyLimits(habit, startDate, completedDayCount),
    averageDailyAmount: knownDayCount === 0 ? null : amountSum / knownDayCount,
    withinLimitDayCount: countWithinLimitDays(history, today),
  };
}
