import { isOverLimit, sumDailyLimits } from './daily-limit';
import { countCompletedDays, getDayAmount, getDayStatus } from './day-status';
import type { HabitHistory } from './habit-history';
import { CHART_RANGE_DAY_COUNTS, type ChartRange } from './streak-series';
import { addDaysToDate, countDaysBetween, type LocalDate } from './time/local-date';
import { DAYS_PER_WEEK } from './time/units';

const MAX_BUCKET_COUNT = 60;

/** One date, or a run of dates in a long range. */
export interface UsageBucket {
  firstDate: LocalDate;
  lastDate: LocalDate;
  averageAmount: number;
  averageLimit: number;
}

export interface UsageSeries {
  firstDate: LocalDate;
  lastDate: LocalDate;
  dayCount: number;
  /** 1, or a whole number of weeks. The oldest bucket may be shorter. */
  bucketDayCount: number;
  /** Oldest first. */
  buckets: UsageBucket[];
  /** Excludes a date that the user marked clean. */
  overLimitDayCount: number;
}

type UsagePeriod = Omit<UsageSeries, 'buckets' | 'overLimitDayCount'>;

/** Buckets of several dates end yesterday, because today is incomplete and would lower the last average. */
function getUsagePeriod(history: HabitHistory, range: ChartRange, today: LocalDate): UsagePeriod {
  const completedDayCount = countCompletedDays(history, today);
  const isDaily = Math.min(CHART_RANGE_DAY_COUNTS[range], completedDayCount + 1) <= MAX_BUCKET_COUNT;
  const dayCount = Math.min(CHART_RANGE_DAY_COUNTS[range], completedDayCount + (isDaily ? 1 : 0));
  const lastDate = isDaily ? today : addDaysToDate(today, -1);
  return {
    firstDate: addDaysToDate(lastDate, 1 - dayCount),
    lastDate,
    dayCount,
    bucketDayCount: isDaily ? 1 : Math.ceil(dayCount / MAX_BUCKET_COUNT / DAYS_PER_WEEK) * DAYS_PER_WEEK,
  };
}

/** For a cut-back habit. The cost follows the number of dates that have a use log. */
export function buildUsageSeries(history: HabitHistory, range: ChartRange, today: LocalDate): UsageSeries {
  const period = getUsagePeriod(history, range, today);
  const { firstDate, lastDate, dayCount, bucketDayCount } = period;

  // Index 0 is the newest bucket.
  const amountSums = new Array<number>(Math.ceil(dayCount / bucketDayCount)).fill(0);
  let overLimitDayCount = 0;
  for (const date of new Set(history.amountByDate.keys()).add(today)) {
    if (date < firstDate || date > lastDate) continue;
    const amount = getDayAmount(history, date, today);
    const index = Math.floor(countDaysBetween(date, lastDate) / bucketDayCount);
    amountSums[index] = (amountSums[index] ?? 0) + amount;
    if (isOverLimit(history.habit, date, amount) && getDayStatus(history, date, today) !== 'clean') overLimitDayCount++;
  }

  const buckets = amountSums.map((amountSum, index) => {
    const newerDayCount = index * bucketDayCount;
    const coveredDayCount = Math.min(bucketDayCount, dayCount - newerDayCount);
    const bucketFirstDate = addDaysToDate(lastDate, 1 - newerDayCount - coveredDayCount);
    return {
      firstDate: bucketFirstDate,
      lastDate: addDaysToDate(lastDate, -newerDayCount),
      averageAmount: amountSum / coveredDayCount,
      averageLimit: sumDailyLimits(history.habit, bucketFirstDate, coveredDayCount) / coveredDayCount,
    };
  });
  return { ...period, buckets: buckets.reverse(), overLimitDayCount };
}
