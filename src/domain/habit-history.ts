import { isOverLimit } from './daily-limit';
import type { DayOverride, Habit, Reset, UseLog } from './schemas';
import { getLaterDate, type LocalDate } from './time/local-date';
import { getLocalDate, sortByInstant, type Timestamp } from './time/timestamp';

/** The records of one habit that affect its figures, in any order. */
export interface HabitRecords {
  resets: readonly Reset[];
  useLogs: readonly UseLog[];
  dayOverrides: readonly DayOverride[];
}

export type MarkedStatus = 'clean' | 'relapse' | 'overLimit';

/** An index over one habit's records. It does not depend on the current time, so it is reusable until they change. */
export interface HabitHistory {
  habit: Habit;
  startDate: LocalDate;
  streakStartAt: Timestamp;
  /** In ascending order of instant. */
  resets: readonly Reset[];
  amountByDate: ReadonlyMap<LocalDate, number>;
  /** The status, once past, of each date that has an override, a reset or an amount above its limit. */
  markedStatusByDate: ReadonlyMap<LocalDate, MarkedStatus>;
  /** The `relapse` and `overLimit` dates of `markedStatusByDate`, ascending. */
  nonCleanDates: readonly LocalDate[];
  /** Empty when there is no reset. */
  lastResetDate: LocalDate;
  /** Empty when there is no use log. */
  lastUseDate: LocalDate;
}

/** Use logs of one date are usually adjacent, so the map is accessed only where the date changes. Any order is correct. */
function sumAmountsByDate(useLogs: readonly UseLog[]): Map<LocalDate, number> {
  const amountByDate = new Map<LocalDate, number>();
  let index = 0;
  let useLog = useLogs[index];
  while (useLog !== undefined) {
    const date = getLocalDate(useLog.at);
    let amountSum = amountByDate.get(date) ?? 0;
    while (useLog?.at.startsWith(date)) {
      amountSum += useLog.amount;
      useLog = useLogs[++index];
    }
    amountByDate.set(date, amountSum);
  }
  return amountByDate;
}

export function buildHabitHistory(habit: Habit, records: HabitRecords): HabitHistory {
  const resets = sortByInstant(records.resets);
  const resetDates = resets.map(({ at }) => getLocalDate(at));
  const amountByDate = sumAmountsByDate(records.useLogs);

  // Written in ascending order of precedence: a later write replaces an earlier one.
  const markedStatusByDate = new Map<LocalDate, MarkedStatus>();
  amountByDate.forEach((amount, date) => {
    if (isOverLimit(habit, date, amount)) markedStatusByDate.set(date, 'overLimit');
  });
  for (const date of resetDates) markedStatusByDate.set(date, 'relapse');
  for (const { date, status } of records.dayOverrides) markedStatusByDate.set(date, status);

  return {
    habit,
    startDate: getLocalDate(habit.startAt),
    streakStartAt: resets.at(-1)?.at ?? habit.startAt,
    resets,
    amountByDate,
    markedStatusByDate,
    nonCleanDates: [...markedStatusByDate.keys()].filter((date) => markedStatusByDate.get(date) !== 'clean').sort(),
    lastResetDate: resetDates.reduce(getLaterDate, ''),
    lastUseDate: [...amountByDate.keys()].reduce(getLaterDate, ''),
  };
}

export function hasUseLogs(history: HabitHistory): boolean {
  return history.amountByDate.size > 0;
}
