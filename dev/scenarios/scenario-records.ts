import { summarizeHabit } from '@/domain/habit-summary';
import { getMilestoneTimestamp } from '@/domain/milestones';
import type { Habit, MilestoneSeen, Reset } from '@/domain/schemas';
import type { Timestamp } from '@/domain/time/timestamp';

export type HabitDetails = Pick<Habit, 'id' | 'name' | 'emoji' | 'color'> & Partial<Habit>;

/** The ids of the first three habits of both `demo` and `large`. */
export const SCENARIO_HABIT_IDS = {
  vaping: '00000000-0000-4000-8000-000000000001',
  wine: '00000000-0000-4000-8000-000000000002',
  smoking: '00000000-0000-4000-8000-000000000003',
} as const;

/** Returns a generator of sequential UUIDs that never equal one of `SCENARIO_HABIT_IDS`. */
export function createIdGenerator(): () => string {
  let idCount = 0;
  return () => `00000000-0000-4000-9000-${String(++idCount).padStart(12, '0')}`;
}

/** Fills the fields that `details` omits with those of a quit habit created at `startAt`. */
export function createScenarioHabit(details: HabitDetails, startAt: Timestamp): Habit {
  return {
    mode: 'quit',
    dailyLimit: null,
    previousLimits: [],
    unitLabel: null,
    category: 'other',
    startAt,
    dailyCost: null,
    reason: '',
    toneOverride: null,
    archived: false,
    createdAt: startAt,
    updatedAt: startAt,
    ...details,
  };
}

/** Marks every reached milestone as seen, so that a scenario opens without a celebration. */
export function listSeenMilestones(habits: Habit[], allResets: Reset[], now: Timestamp): MilestoneSeen[] {
  return habits.flatMap((habit) => {
    const resets = allResets.filter(({ habitId }) => habitId === habit.id);
    const { reachedMilestones, streakStartAt } = summarizeHabit(habit, { resets, useLogs: [], dayOverrides: [] }, now);
    return reachedMilestones.map((milestone) => ({
      habitId: habit.id,
      milestoneKey: milestone.key,
      seenAt: getMilestoneTimestamp(streakStartAt, milestone),
    }));
  });
}
