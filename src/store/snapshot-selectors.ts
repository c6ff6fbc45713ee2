import { buildSnapshot, buildSnapshotHabit, type Snapshot, type SnapshotHabit } from '@/domain/snapshot';
import { parseUtcOffsetMinutes, type Timestamp } from '@/domain/time/timestamp';
import { adjustColorForDisplay } from '@/formatting/color';

import { selectHabitOverview, type HabitOverview } from './habit-selectors';
import type { RootState } from './root-reducer';
import { selectActiveHabits, selectNow, selectSettings } from './selectors';

/** An overview is replaced when the habit's records, the date or the streak's day count change. */
const snapshotHabitCache = new WeakMap<HabitOverview, { utcOffsetMinutes: number; snapshotHabit: SnapshotHabit }>();

function getSnapshotHabit(overview: HabitOverview, now: Timestamp): SnapshotHabit {
  const utcOffsetMinutes = parseUtcOffsetMinutes(now);
  const cacheEntry = snapshotHabitCache.get(overview);
  if (cacheEntry?.utcOffsetMinutes === utcOffsetMinutes) return cacheEntry.snapshotHabit;

  // A widget follows the system theme while the app is closed, so one colour must be visible in both.
  const color = adjustColorForDisplay(adjustColorForDisplay(overview.habit.color, 'light'), 'dark');
  const snapshotHabit = { ...buildSnapshotHabit(overview.history, now), color };
  snapshotHabitCache.set(overview, { utcOffsetMinutes, snapshotHabit });
  return snapshotHabit;
}

export function selectSnapshot(state: RootState, mergedEventIds: readonly string[]): Snapshot {
  const habits = selectActiveHabits(state)
    .flatMap(({ id }) => selectHabitOverview(state, id) ?? [])
    .map((overview) => getSnapshotHabit(overview, selectNow(state)));
  return buildSnapshot({ habits, mergedEventIds, isLockEnabled: selectSettings(state).lockEnabled });
}
