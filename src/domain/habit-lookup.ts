import { buildHabitHistory, type HabitHistory } from './habit-history';
import type { AppData, Habit } from './schemas';

export function getHabit(appData: AppData, habitId: string): Habit {
  const habit = appData.habits.find(({ id }) => id === habitId);
  if (!habit) throw new Error(`Habit not found: habitId=${habitId}`);
  return habit;
}

export function filterByHabit<Item extends { habitId: string }>(records: readonly Item[], habitId: string): Item[] {
  return records.filter((record) => record.habitId === habitId);
}

/** Builds the history without memoization, for edits. Screens read the memoized one from the store. */
export function extractHabitHistory(appData: AppData, habitId: string): HabitHistory {
  return buildHabitHistory(getHabit(appData, habitId), {
    resets: filterByHabit(appData.resets, habitId),
    useLogs: filterByHabit(appData.useLogs, habitId),
    dayOverrides: filterByHabit(appData.dayOverrides, habitId),
  });
}
