import { getHabit } from '../habit-lookup';
import type { AppData, Habit, Reset } from '../schemas';
import { removeRecords, upsertRecord } from './collections';
import { reconcileMilestones } from './milestone-edits';
import { logResets } from './record-edits';
import type { Timestamp } from '../time/timestamp';

interface HabitUpdate {
  habit: Habit;
  /** The result of `convertPassedRelapses` when the start moves earlier. */
  convertedResets: readonly Reset[];
  now: Timestamp;
}

export function addHabit(appData: AppData, { habit }: { habit: Habit }): AppData {
  return { ...appData, habits: upsertRecord(appData.habits, habit) };
}

export function updateHabit(appData: AppData, { habit, convertedResets, now }: HabitUpdate): AppData {
  const withHabit = addHabit(appData, { habit: { ...habit, updatedAt: now } });
  const after = logResets(withHabit, { resets: convertedResets, now });
  return reconcileMilestones(appData, after, { habitId: habit.id, now });
}

export function setHabitArchived(
  appData: AppData,
  { habitId, isArchived, now }: { habitId: string; isArchived: boolean; now: Timestamp },
): AppData {
  return updateHabit(appData, {
    habit: { ...getHabit(appData, habitId), archived: isArchived },
    convertedResets: [],
    now,
  });
}

/** Archives a cut-back habit and adds `quitHabit`, so that time spent cutting back never counts as clean time. */
export function switchToQuit(
  appData: AppData,
  { habitId, quitHabit, now }: { habitId: string; quitHabit: Habit; now: Timestamp },
): AppData {
  return addHabit(setHabitArchived(appData, { habitId, isArchived: true, now }), { habit: quitHabit });
}

export function deleteHabit(appData: AppData, { habitId }: { habitId: string }): AppData {
  const belongsToHabit = (record: { habitId: string }): boolean => record.habitId === habitId;
  return {
    ...appData,
    habits: removeRecords(appData.habits, ({ id }) => id === habitId),
    resets: removeRecords(appData.resets, belongsToHabit),
    useLogs: removeRecords(appData.useLogs, belongsToHabit),
    dayOverrides: removeRecords(appData.dayOverrides, belongsToHabit),
    urges: removeRecords(appData.urges, belongsToHabit),
    journalEntries: removeRecords(appData.journalEntries, belongsToHabit),
    milestonesSeen: removeRecords(appData.milestonesSeen, belongsToHabit),
  };
}
