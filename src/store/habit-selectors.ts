import { createSelector } from '@reduxjs/toolkit';

import { buildHabitHistory, type HabitHistory } from '@/domain/habit-history';
import { summarizeHistory, type HabitSummary } from '@/domain/habit-summary';
import type { Habit, Tone } from '@/domain/schemas';
import { countStreakDays } from '@/domain/streaks';
import type { LocalDate } from '@/domain/time/local-date';

import { selectDayOverrides, selectMilestonesSeen, selectResets, selectUseLogs } from './record-selectors';
import type { RootState } from './root-reducer';
import { selectActiveHabits, selectHabits, selectNow, selectSettings, selectToday } from './selectors';

/** One habit with its derived figures. The reference is stable across clock ticks and changes to other habits. */
export interface HabitOverview {
  habit: Habit;
  history: HabitHistory;
  summary: HabitSummary;
  today: LocalDate;
}

export function selectHabit(state: RootState, habitId: string): Habit | null {
  return selectHabits(state).find(({ id }) => id === habitId) ?? null;
}

export const selectHabitHistory = createSelector(
  [selectHabit, selectResets, selectUseLogs, selectDayOverrides],
  (habit, resets, useLogs, dayOverrides) => habit && buildHabitHistory(habit, { resets, useLogs, dayOverrides }),
);

const overviewCache = new WeakMap<HabitHistory, HabitOverview>();

/** Returns null when the habit does not exist. */
export function selectHabitOverview(state: RootState, habitId: string): HabitOverview | null {
  const history = selectHabitHistory(state, habitId);
  if (!history) return null;
  const now = selectNow(state);
  const today = selectToday(state);

  const cachedOverview = overviewCache.get(history);
  if (cachedOverview?.today === today && cachedOverview.summary.streakDayCount === countStreakDays(history, now)) {
    return cachedOverview;
  }
  const overview = { habit: history.habit, history, summary: summarizeHistory(history, now), today };
  overviewCache.set(history, overview);
  return overview;
}

/** For event handlers, where the habit is known to exist. */
export function getHabitOverview(state: RootState, habitId: string): HabitOverview {
  const overview = selectHabitOverview(state, habitId);
  if (!overview) throw new Error(`Habit not found: habitId=${habitId}`);
  return overview;
}

export function selectTotalMoneySavedCents(state: RootState): number {
  return selectActiveHabits(state).reduce(
    (sum, { id }) => sum + (selectHabitOverview(state, id)?.summary.moneySavedCents ?? 0),
    0,
  );
}

export function selectHabitTone(state: RootState, habit: Habit): Tone {
  return habit.toneOverride ?? selectSettings(state).tone;
}

/** Returns the first unarchived habit whose highest reached milestone has not been seen. */
export function selectOverviewToCelebrate(state: RootState): HabitOverview | null {
  if (state.surfaces.isMergePending) return null;
  for (const { id } of selectActiveHabits(state)) {
    const overview = selectHabitOverview(state, id);
    const milestone = overview?.summary.reachedMilestones.at(-1);
    if (milestone && !selectMilestonesSeen(state, id).some(({ milestoneKey }) => milestoneKey === milestone.key)) {
      return overview;
    }
  }
  return null;
}
