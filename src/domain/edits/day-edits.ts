import { getDayStatus } from '../day-status';
import { extractHabitHistory } from '../habit-lookup';
import { getRecordDate } from '../record-time';
import type { AppData, DayOverride } from '../schemas';
import { removeRecords } from './collections';
import { reconcileMilestones } from './milestone-edits';
import { removeDayOverride } from './record-edits';
import type { LocalDate } from '../time/local-date';
import { getLocalDate, type Timestamp } from '../time/timestamp';

export interface DayEdit {
  habitId: string;
  date: LocalDate;
  now: Timestamp;
}

function removeDayRecords<Item extends { habitId: string; at: Timestamp }>(
  records: Item[],
  { habitId, date, now }: DayEdit,
): Item[] {
  const today = getLocalDate(now);
  return removeRecords(records, (record) => record.habitId === habitId && getRecordDate(record.at, today) === date);
}

function removeResetsAndOverride(appData: AppData, edit: DayEdit): AppData {
  const after = removeDayOverride(
    { ...appData, resets: removeDayRecords(appData.resets, edit) },
    edit.habitId,
    edit.date,
  );
  return reconcileMilestones(appData, after, edit);
}

function writeDayOverride(appData: AppData, override: DayOverride): AppData {
  const { dayOverrides } = removeDayOverride(appData, override.habitId, override.date);
  return { ...appData, dayOverrides: [...dayOverrides, override] };
}

/** Deletes the date's resets, and writes a `clean` override when a past date would still not be clean. */
export function markDayClean(appData: AppData, edit: DayEdit): AppData {
  const { habitId, date } = edit;
  const today = getLocalDate(edit.now);
  const isClean = (data: AppData): boolean => getDayStatus(extractHabitHistory(data, habitId), date, today) === 'clean';
  const after = removeResetsAndOverride(appData, edit);
  if (after.resets === appData.resets && isClean(appData)) return appData;
  return date < today && !isClean(after) ? writeDayOverride(after, { habitId, date, status: 'clean' }) : after;
}

/** For a date before the start date, where a reset cannot exist. The streak is unchanged. */
export function markRelapseBeforeStart(appData: AppData, { habitId, date, now }: DayEdit): AppData {
  const isRelapse = getDayStatus(extractHabitHistory(appData, habitId), date, getLocalDate(now)) === 'relapse';
  return isRelapse ? appData : writeDayOverride(appData, { habitId, date, status: 'relapse' });
}

/** Deletes the date's override, resets and use logs. Urges stay. */
export function clearDay(appData: AppData, edit: DayEdit): AppData {
  return removeResetsAndOverride({ ...appData, useLogs: removeDayRecords(appData.useLogs, edit) }, edit);
}
