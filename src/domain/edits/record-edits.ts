import { isOverLimit } from '../daily-limit';
import { extractHabitHistory } from '../habit-lookup';
import type { AppData, JournalEntry, Reset, Urge, UseLog } from '../schemas';
import { removeRecords, upsertRecord } from './collections';
import { reconcileMilestones } from './milestone-edits';
import type { LocalDate } from '../time/local-date';
import { getLocalDate, type Timestamp } from '../time/timestamp';

export interface RecordReference {
  collection: 'resets' | 'useLogs' | 'urges' | 'journalEntries';
  id: string;
  habitId: string;
}

export function removeDayOverride(appData: AppData, habitId: string, date: LocalDate): AppData {
  const dayOverrides = removeRecords(
    appData.dayOverrides,
    (record) => record.habitId === habitId && record.date === date,
  );
  return { ...appData, dayOverrides };
}

/** Adds or replaces each reset, and removes the override of its date so that the calendar agrees with the counter. */
export function logResets(appData: AppData, { resets, now }: { resets: readonly Reset[]; now: Timestamp }): AppData {
  return resets.reduce((before, reset) => {
    const withReset = { ...before, resets: upsertRecord(before.resets, reset) };
    const after = removeDayOverride(withReset, reset.habitId, getLocalDate(reset.at));
    return reconcileMilestones(before, after, { habitId: reset.habitId, now });
  }, appData);
}

/** Removes a `clean` override from the date of `useLog` when that date is over its limit. */
function removeContradictedOverride(appData: AppData, { habitId, at }: UseLog): AppData {
  const date = getLocalDate(at);
  const hasCleanOverride = appData.dayOverrides.some(
    (record) => record.habitId === habitId && record.date === date && record.status === 'clean',
  );
  if (!hasCleanOverride) return appData;
  const { habit, amountByDate } = extractHabitHistory(appData, habitId);
  return isOverLimit(habit, date, amountByDate.get(date) ?? 0) ? removeDayOverride(appData, habitId, date) : appData;
}

/** Appends without searching for the id, because this is the most frequent edit of the largest collection. */
export function logUse(appData: AppData, { useLog }: { useLog: UseLog }): AppData {
  return removeContradictedOverride({ ...appData, useLogs: appData.useLogs.concat(useLog) }, useLog);
}

export function updateUseLog(appData: AppData, { useLog }: { useLog: UseLog }): AppData {
  return removeContradictedOverride({ ...appData, useLogs: upsertRecord(appData.useLogs, useLog) }, useLog);
}

export function logUrge(appData: AppData, { urge }: { urge: Urge }): AppData {
  return { ...appData, urges: upsertRecord(appData.urges, urge) };
}

export function saveJournalEntry(appData: AppData, { entry }: { entry: JournalEntry }): AppData {
  return { ...appData, journalEntries: upsertRecord(appData.journalEntries, entry) };
}

export function deleteRecord(
  appData: AppData,
  { collection, id, habitId, now }: RecordReference & { now: Timestamp },
): AppData {
  const records = removeRecords<{ id: string }>(appData[collection], (record) => record.id === id);
  return reconcileMilestones(appData, { ...appData, [collection]: records }, { habitId, now });
}
