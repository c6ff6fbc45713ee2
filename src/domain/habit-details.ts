import { closePreviousLimits, getDailyLimit } from './daily-limit';
import type { Habit } from './schemas';
import type { LocalDate } from './time/local-date';
import type { Timestamp } from './time/timestamp';

/** The fields of a habit that the user edits. */
export type HabitDetails = Omit<Habit, 'id' | 'previousLimits' | 'archived' | 'createdAt' | 'updatedAt'>;

export function createHabit(details: HabitDetails, id: string, now: Timestamp): Habit {
  return { id, ...details, previousLimits: [], archived: false, createdAt: now, updatedAt: now };
}

/** A changed limit applies from `today`, unless `isLimitCorrection` says that the old one was mistyped. */
export function applyHabitDetails(
  habit: Habit,
  details: HabitDetails,
  { today, isLimitCorrection }: { today: LocalDate; isLimitCorrection: boolean },
): Habit {
  if (details.mode === 'quit') return { ...habit, ...details, previousLimits: [] };
  if (details.dailyLimit === getDailyLimit(habit, today)) return { ...habit, ...details };
  return { ...habit, ...details, previousLimits: closePreviousLimits(habit, today, isLimitCorrection) };
}
