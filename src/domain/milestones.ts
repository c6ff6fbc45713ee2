import { CONQUERED_DAY_COUNT } from './streaks';
import { addMonthsToDate, countDaysBetween } from './time/local-date';
import { addMilliseconds, getLocalDate, type Timestamp } from './time/timestamp';
import { MONTHS_PER_YEAR, MS_PER_DAY } from './time/units';

export interface Milestone {
  /** `1d`, `3d`, `1w`, `2w`, `1m`, `3m`, `6m`, then `1y`, `2y` and every further year. */
  key: string;
  quantity: number;
  unit: 'day' | 'week' | 'month' | 'year';
  /** The streak length at which the milestone is reached. */
  dayCount: number;
}

export interface MilestoneRange {
  /** Ascending. */
  reachedMilestones: Milestone[];
  nextMilestone: Milestone;
}

export const CONQUERED_MILESTONE_KEY = '5y';

const FIXED_MILESTONES: readonly Milestone[] = [
  { key: '1d', quantity: 1, unit: 'day', dayCount: 1 },
  { key: '3d', quantity: 3, unit: 'day', dayCount: 3 },
  { key: '1w', quantity: 1, unit: 'week', dayCount: 7 },
  { key: '2w', quantity: 2, unit: 'week', dayCount: 14 },
  { key: '1m', quantity: 1, unit: 'month', dayCount: 30 },
  { key: '3m', quantity: 3, unit: 'month', dayCount: 90 },
  { key: '6m', quantity: 6, unit: 'month', dayCount: 180 },
];

/** Counts the days from `streakStartAt` to its calendar anniversary after `yearCount` years. */
export function countDaysToAnniversary(streakStartAt: Timestamp, yearCount: number): number {
  const startDate = getLocalDate(streakStartAt);
  return countDaysBetween(startDate, addMonthsToDate(startDate, yearCount * MONTHS_PER_YEAR));
}

/** Returns the milestone at the zero-based `index` of an unbounded ascending sequence. */
export function getMilestone(streakStartAt: Timestamp, index: number): Milestone {
  const fixedMilestone = FIXED_MILESTONES[index];
  if (fixedMilestone) return fixedMilestone;
  const yearCount = index - FIXED_MILESTONES.length + 1;
  const key = `${yearCount}y`;
  const dayCount =
    key === CONQUERED_MILESTONE_KEY ? CONQUERED_DAY_COUNT : countDaysToAnniversary(streakStartAt, yearCount);
  return { key, quantity: yearCount, unit: 'year', dayCount };
}

export function getMilestoneRange(streakStartAt: Timestamp, streakDayCount: number): MilestoneRange {
  const reachedMilestones: Milestone[] = [];
  let nextMilestone = getMilestone(streakStartAt, 0);
  while (nextMilestone.dayCount <= streakDayCount) {
    reachedMilestones.push(nextMilestone);
    nextMilestone = getMilestone(streakStartAt, reachedMilestones.length);
  }
  return { reachedMilestones, nextMilestone };
}

export function getMilestoneTimestamp(streakStartAt: Timestamp, milestone: Milestone): Timestamp {
  return addMilliseconds(streakStartAt, milestone.dayCount * MS_PER_DAY);
}

/** Returns the fraction, 0 to 1, of the interval from the previous milestone (or the streak start) to the next. */
export function calculateMilestoneProgress(
  { reachedMilestones, nextMilestone }: MilestoneRange,
  elapsedMs: number,
): number {
  const previousDayCount = reachedMilestones.at(-1)?.dayCount ?? 0;
  const progress = (elapsedMs / MS_PER_DAY - previousDayCount) / (nextMilestone.dayCount - previousDayCount);
  return Math.min(1, Math.max(0, progress));
}

/** Returns the milestones up to Conquered, or up to the next one when `reachedCount` is already past it. */
export function listMilestones(streakStartAt: Timestamp, reachedCount: number): Milestone[] {
  const milestoneCount = Math.max(
    getMilestoneRange(streakStartAt, CONQUERED_DAY_COUNT).reachedMilestones.length,
    reachedCount + 1,
  );
  return Array.from({ length: milestoneCount }, (_, index) => getMilestone(streakStartAt, index));
}
