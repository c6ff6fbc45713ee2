import { extractHabitHistory, filterByHabit, getHabit } from '../habit-lookup';
import { getMilestoneRange } from '../milestones';
import type { AppData } from '../schemas';
import { countStreakDays } from '../streaks';
import { removeRecords } from './collections';
import { sortByInstant, type Timestamp } from '../time/timestamp';

function getStreakStartAt(appData: AppData, habitId: string): Timestamp {
  return sortByInstant(filterByHabit(appData.resets, habitId)).at(-1)?.at ?? getHabit(appData, habitId).startAt;
}

/** Marks every milestone that the habit's current streak has reached as seen. */
export function markMilestonesSeen(appData: AppData, { habitId, now }: { habitId: string; now: Timestamp }): AppData {
  const history = extractHabitHistory(appData, habitId);
  const seenKeys = new Set(filterByHabit(appData.milestonesSeen, habitId).map(({ milestoneKey }) => milestoneKey));
  const newRecords = getMilestoneRange(history.streakStartAt, countStreakDays(history, now))
    .reachedMilestones.filter(({ key }) => !seenKeys.has(key))
    .map(({ key }) => ({ habitId, milestoneKey: key, seenAt: now }));
  return newRecords.length === 0 ? appData : { ...appData, milestonesSeen: [...appData.milestonesSeen, ...newRecords] };
}

/**
 * When the streak start differs between `before` and `after`, replaces the habit's seen milestones with those that the
 * new streak has already reached, so that an edit never causes a celebration.
 */
export function reconcileMilestones(
  before: AppData,
  after: AppData,
  target: { habitId: string; now: Timestamp },
): AppData {
  const { habitId } = target;
  if (getStreakStartAt(before, habitId) === getStreakStartAt(after, habitId)) return after;
  const milestonesSeen = removeRecords(after.milestonesSeen, (record) => record.habitId === habitId);
  return markMilestonesSeen({ ...after, milestonesSeen }, target);
}
