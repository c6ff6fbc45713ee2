import { countCleanDays } from './day-status';
import { calculateGrade, getGradeInputs, type Grade, type GradeInputs } from './grade';
import { buildHabitHistory, type HabitHistory, type HabitRecords } from './habit-history';
import { getMilestoneRange, type MilestoneRange } from './milestones';
import { calculateMoneySavedCents } from './money';
import type { Habit } from './schemas';
import { CONQUERED_DAY_COUNT, countBestStreakDays, countStreakDays } from './streaks';
import { getLocalDate, type Timestamp } from './time/timestamp';
import { calculateUsage, type Usage } from './usage';

/** Every figure of one habit. For one history it changes only when the local date or `streakDayCount` changes. */
export interface HabitSummary extends MilestoneRange {
  streakStartAt: Timestamp;
  streakDayCount: number;
  bestStreakDayCount: number;
  cleanDayCount: number;
  grade: Grade;
  gradeInputs: GradeInputs;
  moneySavedCents: number;
  isConquered: boolean;
  /** Null for a quit habit. */
  usage: Usage | null;
}

export function summarizeHistory(history: HabitHistory, now: Timestamp): HabitSummary {
  const { habit, streakStartAt } = history;
  const today = getLocalDate(now);
  const streakDayCount = countStreakDays(history, now);
  const cleanDayCount = countCleanDays(history, today);
  const gradeInputs = getGradeInputs(history, now);
  const usage = calculateUsage(history, today);
  return {
    streakStartAt,
    streakDayCount,
    bestStreakDayCount: countBestStreakDays(history, now),
    cleanDayCount,
    grade: calculateGrade(gradeInputs),
    gradeInputs,
    moneySavedCents: calculateMoneySavedCents(habit.dailyCost, cleanDayCount, usage),
    isConquered: streakDayCount >= CONQUERED_DAY_COUNT,
    usage,
    ...getMilestoneRange(streakStartAt, streakDayCount),
  };
}

export function summarizeHabit(habit: Habit, records: HabitRecords, now: Timestamp): HabitSummary {
  return summarizeHistory(buildHabitHistory(habit, records), now);
}
