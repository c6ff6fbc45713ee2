import type { HabitHistory } from './habit-history';
import { countDaysToAnniversary } from './milestones';
import type { UseLog } from './schemas';
import { addDaysToDate } from './time/local-date';
import { isBefore, type Timestamp } from './time/timestamp';
import { DAYS_PER_WEEK, MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from './time/units';

/** A month is 30 days, as for milestones. */
const UNIT_DURATIONS_MS = {
  minute: MS_PER_MINUTE,
  hour: MS_PER_HOUR,
  day: MS_PER_DAY,
  week: DAYS_PER_WEEK * MS_PER_DAY,
  month: 30 * MS_PER_DAY,
} as const;

/** UTC offsets span 26 hours, so the latest instant can be dated this many days before the latest local date. */
const MAX_DATE_SKEW_DAY_COUNT = 2;

export interface HealthFact {
  quantity: number;
  unit: keyof typeof UNIT_DURATIONS_MS | 'year';
  text: string;
  source: string;
  /** A risk to know about. It is never presented as a goal or an achievement. */
  isCaution?: boolean;
}

export interface HealthPoint {
  fact: HealthFact;
  /** `next` is the first unreached point that is not a caution. */
  state: 'reached' | 'next' | 'later';
  remainingMs: number;
  /** The fraction, 0 to 1, of the point's whole duration that has elapsed. */
  progress: number;
}

/** Returns the later of the streak start and the last use. */
export function getHealthStartAt({ streakStartAt, lastUseDate }: HabitHistory, useLogs: readonly UseLog[]): Timestamp {
  if (lastUseDate === '') return streakStartAt;
  // The string comparison avoids parsing every use log.
  const earliestCandidateDate = addDaysToDate(lastUseDate, -MAX_DATE_SKEW_DAY_COUNT);
  return useLogs.reduce(
    (latestAt, { at }) => (at >= earliestCandidateDate && isBefore(latestAt, at) ? at : latestAt),
    streakStartAt,
  );
}

function getFactDurationMs({ quantity, unit }: HealthFact, startAt: Timestamp): number {
  return unit === 'year' ? countDaysToAnniversary(startAt, quantity) * MS_PER_DAY : quantity * UNIT_DURATIONS_MS[unit];
}

/** `facts` are in ascending order of duration. */
export function listHealthPoints(facts: readonly HealthFact[], startAt: Timestamp, elapsedMs: number): HealthPoint[] {
  const nextFact = facts.find((fact) => !fact.isCaution && elapsedMs < getFactDurationMs(fact, startAt));
  return facts.map((fact) => {
    const durationMs = getFactDurationMs(fact, startAt);
    const unreachedState = fact === nextFact ? 'next' : 'later';
    return {
      fact,
      state: elapsedMs >= durationMs ? 'reached' : unreachedState,
      remainingMs: Math.max(0, durationMs - elapsedMs),
      progress: Math.min(1, elapsedMs / durationMs),
    };
  });
}
