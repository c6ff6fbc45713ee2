import { calculateGrade, getGradeInputs, MAX_BONUS_DAY_COUNT, type Grade } from './grade';
import type { HabitHistory } from './habit-history';
import { getMilestone, getMilestoneRange, getMilestoneTimestamp, type Milestone } from './milestones';
import type { HabitMode } from './schemas';
import { CONQUERED_DAY_COUNT, countStreakDays } from './streaks';
import { getUtcMidnightMs } from './time/local-date';
import { createTimestamp, getEpochMs, getLocalDate, parseUtcOffsetMinutes, type Timestamp } from './time/timestamp';
import { MS_PER_DAY, MS_PER_MINUTE } from './time/units';

// Instants are epoch milliseconds, because Swift's ISO 8601 decoder rejects fractional seconds.

const SNAPSHOT_VERSION = 1;
const SCHEDULE_DAY_COUNT = 120;
/** From a new streak, eight milestones reach one year. */
const SCHEDULED_MILESTONE_COUNT = 8;

interface GradeChange {
  atMs: number;
  grade: Grade;
}

interface ScheduledMilestone extends Pick<Milestone, 'quantity' | 'unit'> {
  /** The instant of the previous milestone, or the streak start. */
  fromMs: number;
  atMs: number;
}

export interface SnapshotHabit {
  id: string;
  name: string;
  emoji: string | null;
  color: string;
  mode: HabitMode;
  streakStartMs: number;
  conqueredAtMs: number;
  grade: Grade;
  /** Ascending. */
  gradeChanges: GradeChange[];
  /** Ascending, starting with the next one. */
  milestones: ScheduledMilestone[];
}

/** What widgets, the watch and voice shortcuts read. They look values up, so they stay right while the app is closed. */
export interface Snapshot {
  version: typeof SNAPSHOT_VERSION;
  habits: SnapshotHabit[];
  mergedEventIds: readonly string[];
}

interface SnapshotInputs {
  habits: SnapshotHabit[];
  mergedEventIds: readonly string[];
  isLockEnabled: boolean;
}

function listDailyInstants(startMs: number, dayCount: number): number[] {
  return Array.from({ length: dayCount }, (_, index) => startMs + (index + 1) * MS_PER_DAY);
}

/** A grade changes only at local midnight, or at a 24-hour boundary of the streak while the bonus still grows. */
function listGradeChanges(history: HabitHistory, now: Timestamp, currentGrade: Grade): GradeChange[] {
  const nowMs = getEpochMs(now);
  const utcOffsetMinutes = parseUtcOffsetMinutes(now);
  const midnightMs = getUtcMidnightMs(getLocalDate(now)) - utcOffsetMinutes * MS_PER_MINUTE;
  const instants = [
    ...listDailyInstants(midnightMs, SCHEDULE_DAY_COUNT),
    ...listDailyInstants(getEpochMs(history.streakStartAt), MAX_BONUS_DAY_COUNT),
  ];
  return instants
    .filter((atMs) => atMs > nowMs)
    .sort((first, second) => first - second)
    .map((atMs) => ({ atMs, grade: calculateGrade(getGradeInputs(history, createTimestamp(atMs, utcOffsetMinutes))) }))
    .filter(({ grade }, index, samples) => grade !== (samples[index - 1]?.grade ?? currentGrade));
}

function listComingMilestones(history: HabitHistory, now: Timestamp): ScheduledMilestone[] {
  const { streakStartAt } = history;
  const nextIndex = getMilestoneRange(streakStartAt, countStreakDays(history, now)).reachedMilestones.length;
  const getInstant = (index: number): number =>
    getEpochMs(index < 0 ? streakStartAt : getMilestoneTimestamp(streakStartAt, getMilestone(streakStartAt, index)));
  return Array.from({ length: SCHEDULED_MILESTONE_COUNT }, (_, offset) => {
    const index = nextIndex + offset;
    const { quantity, unit } = getMilestone(streakStartAt, index);
    return { quantity, unit, fromMs: getInstant(index - 1), atMs: getInstant(index) };
  });
}

/** The result depends on `now` only through its local date, its UTC offset and the streak's day count. */
export function buildSnapshotHabit(history: HabitHistory, now: Timestamp): SnapshotHabit {
  const { id, name, emoji, color, mode } = history.habit;
  const streakStartMs = getEpochMs(history.streakStartAt);
  const grade = calculateGrade(getGradeInputs(history, now));
  return {
    id,
    name,
    emoji,
    color,
    mode,
    streakStartMs,
    conqueredAtMs: streakStartMs + CONQUERED_DAY_COUNT * MS_PER_DAY,
    grade,
    gradeChanges: listGradeChanges(history, now, grade),
    milestones: listComingMilestones(history, now),
  };
}

function anonymizeHabit(habit: SnapshotHabit, index: number): SnapshotHabit {
  return { ...habit, name: `Habit ${index + 1}`, emoji: null };
}

export function buildSnapshot({ habits, mergedEventIds, isLockEnabled }: SnapshotInputs): Snapshot {
  return { version: SNAPSHOT_VERSION, habits: isLockEnabled ? habits.map(anonymizeHabit) : habits, mergedEventIds };
}
