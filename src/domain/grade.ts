import { countCompletedDays, countNonCleanDays, getDayStatus } from './day-status';
import type { HabitHistory } from './habit-history';
import { countStreakDays } from './streaks';
import { addDaysToDate } from './time/local-date';
import { addMilliseconds, getLocalDate, type Timestamp } from './time/timestamp';
import { MS_PER_DAY } from './time/units';

export const GRADE_WINDOW_DAY_COUNT = 90;
export const MAX_BONUS_DAY_COUNT = 30;
const BONUS_DIVISOR = 300;

export const GRADE_THRESHOLDS = [
  { grade: 'A+', minimumPercent: 97 },
  { grade: 'A', minimumPercent: 93 },
  { grade: 'A-', minimumPercent: 90 },
  { grade: 'B+', minimumPercent: 87 },
  { grade: 'B', minimumPercent: 83 },
  { grade: 'B-', minimumPercent: 80 },
  { grade: 'C+', minimumPercent: 77 },
  { grade: 'C', minimumPercent: 73 },
  { grade: 'C-', minimumPercent: 70 },
  { grade: 'D', minimumPercent: 60 },
] as const;

export type Grade = (typeof GRADE_THRESHOLDS)[number]['grade'] | 'F';

export interface GradeInputs {
  trackedDayCount: number;
  cleanTrackedDayCount: number;
  bonusDayCount: number;
}

interface GradeRise {
  grade: Grade;
  dayCount: number;
}

/** Tracked dates run from the start date to yesterday, plus today once it is `relapse` or `overLimit`. */
export function getGradeInputs(history: HabitHistory, now: Timestamp): GradeInputs {
  const today = getLocalDate(now);
  const todayDayCount = getDayStatus(history, today, today) === 'inProgress' ? 0 : 1;
  const pastDayCount = Math.min(countCompletedDays(history, today), GRADE_WINDOW_DAY_COUNT - todayDayCount);
  return {
    trackedDayCount: pastDayCount + todayDayCount,
    cleanTrackedDayCount: pastDayCount - countNonCleanDays(history, addDaysToDate(today, -pastDayCount), today),
    bonusDayCount: Math.min(countStreakDays(history, now), MAX_BONUS_DAY_COUNT),
  };
}

/** Returns the clean ratio plus the streak bonus in percent, rounded down. One integer division keeps 93 exact. */
export function calculateScorePercent({ trackedDayCount, cleanTrackedDayCount, bonusDayCount }: GradeInputs): number {
  if (trackedDayCount === 0) return 0;
  const numerator = 100 * (cleanTrackedDayCount * BONUS_DIVISOR + bonusDayCount * trackedDayCount);
  return Math.floor(numerator / (trackedDayCount * BONUS_DIVISOR));
}

export function calculateGrade(inputs: GradeInputs): Grade {
  const scorePercent = calculateScorePercent(inputs);
  return GRADE_THRESHOLDS.find(({ minimumPercent }) => scorePercent >= minimumPercent)?.grade ?? 'F';
}

function getMinimumPercent(grade: Grade): number {
  return GRADE_THRESHOLDS.find((threshold) => threshold.grade === grade)?.minimumPercent ?? 0;
}

/** Returns the next higher grade and the days until it is reached without new records, or null when none is. */
export function findNextGradeRise(history: HabitHistory, now: Timestamp): GradeRise | null {
  const currentPercent = getMinimumPercent(calculateGrade(getGradeInputs(history, now)));
  for (let dayCount = 1; dayCount <= GRADE_WINDOW_DAY_COUNT; dayCount++) {
    const grade = calculateGrade(getGradeInputs(history, addMilliseconds(now, dayCount * MS_PER_DAY)));
    if (getMinimumPercent(grade) > currentPercent) return { grade, dayCount };
  }
  return null;
}
