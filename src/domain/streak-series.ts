import type { HabitHistory } from './habit-history';
import type { Streak } from './streaks';
import {
  createTimestamp,
  getElapsedMs,
  getEpochMs,
  isBefore,
  parseUtcOffsetMinutes,
  type Timestamp,
} from './time/timestamp';
import { MS_PER_DAY } from './time/units';

export const CHART_RANGE_DAY_COUNTS = { '30d': 30, '1y': 365, all: Infinity } as const;

export type ChartRange = keyof typeof CHART_RANGE_DAY_COUNTS;

export interface StreakPoint {
  at: Timestamp;
  epochMs: number;
  /** The length of the streak at `epochMs`. */
  durationMs: number;
  /** True when a reset ends the streak at this point. */
  isReset: boolean;
}

/** The part of one streak that is inside the chart range. The streak length is linear between the two points. */
export interface StreakSegment {
  first: StreakPoint;
  last: StreakPoint;
}

export interface StreakSeries {
  startAt: Timestamp;
  /** At least one day after `startAt`, so it is in the future during a habit's first day. */
  endAt: Timestamp;
  /** Oldest first. There is one per streak, never a sample, so no reset is lost at any range. */
  segments: StreakSegment[];
  currentPoint: StreakPoint;
  maxDurationMs: number;
  resetCount: number;
}

export interface StreakStatistics {
  bestDurationMs: number;
  /** Includes the current streak. */
  averageDurationMs: number;
  resetCount: number;
}

function createSegment({ startAt, endAt, durationMs }: Streak, rangeStartMs: number, now: Timestamp): StreakSegment {
  const startMs = getEpochMs(startAt);
  const firstMs = Math.max(startMs, rangeStartMs);
  const firstAt = firstMs === startMs ? startAt : createTimestamp(firstMs, parseUtcOffsetMinutes(now));
  return {
    first: { at: firstAt, epochMs: firstMs, durationMs: firstMs - startMs, isReset: false },
    last: { at: endAt ?? now, epochMs: startMs + durationMs, durationMs, isReset: endAt !== null },
  };
}

/** `streaks` is the result of `listStreaks` for the same `now`. */
export function buildStreakSeries(streaks: readonly Streak[], range: ChartRange, now: Timestamp): StreakSeries {
  const rangeStartMs = getEpochMs(now) - CHART_RANGE_DAY_COUNTS[range] * MS_PER_DAY;
  const segments = streaks
    .filter(({ endAt }) => endAt === null || getEpochMs(endAt) >= rangeStartMs)
    .map((streak) => createSegment(streak, rangeStartMs, now));
  const firstPoint = segments[0]?.first;
  const currentPoint = segments.at(-1)?.last;
  if (!firstPoint || !currentPoint) throw new Error(`Missing current streak: streakCount=${streaks.length}`);

  return {
    startAt: firstPoint.at,
    endAt: createTimestamp(Math.max(currentPoint.epochMs, firstPoint.epochMs + MS_PER_DAY), parseUtcOffsetMinutes(now)),
    segments,
    currentPoint,
    maxDurationMs: segments.reduce((maxMs, { last }) => Math.max(maxMs, last.durationMs), 0),
    resetCount: segments.length - 1,
  };
}

/** Returns the point at `epochMs`, or the nearest end of a streak when one is within `toleranceMs`. */
export function findStreakPoint(series: StreakSeries, epochMs: number, toleranceMs: number): StreakPoint {
  const getDistanceMs = (point: StreakPoint): number => Math.abs(point.epochMs - epochMs);
  const nearestEnd = series.segments.reduce(
    (nearest, { last }) => (getDistanceMs(last) < getDistanceMs(nearest) ? last : nearest),
    series.currentPoint,
  );
  const segment = series.segments.find(({ last }) => epochMs <= last.epochMs);
  if (!segment || getDistanceMs(nearestEnd) <= toleranceMs) return nearestEnd;

  const { first } = segment;
  if (epochMs <= first.epochMs) return first;
  return {
    at: createTimestamp(epochMs, parseUtcOffsetMinutes(first.at)),
    epochMs,
    durationMs: first.durationMs + epochMs - first.epochMs,
    isReset: false,
  };
}

export function calculateStreakStatistics(streaks: readonly Streak[]): StreakStatistics {
  return {
    bestDurationMs: streaks.reduce((bestMs, { durationMs }) => Math.max(bestMs, durationMs), 0),
    averageDurationMs: streaks.reduce((sumMs, { durationMs }) => sumMs + durationMs, 0) / streaks.length,
    resetCount: streaks.length - 1,
  };
}

/** Returns the length that the streak had at `at`, or null before the habit's start. */
export function getStreakDurationAt({ habit, resets }: HabitHistory, at: Timestamp): number | null {
  if (isBefore(at, habit.startAt)) return null;
  const previousReset = resets.findLast((reset) => !isBefore(at, reset.at));
  return getElapsedMs(previousReset?.at ?? habit.startAt, at);
}
