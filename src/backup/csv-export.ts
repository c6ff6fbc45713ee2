import Papa from 'papaparse';

import type { AppData, DayOverride, Habit } from '@/domain/schemas';
import { getUtcMidnightMs } from '@/domain/time/local-date';
import { createTimestamp, parseUtcOffsetMinutes, sortByInstant, type Timestamp } from '@/domain/time/timestamp';
import { MS_PER_MINUTE } from '@/domain/time/units';

import {
  describeDayOverride,
  describeHabit,
  describeMilestoneSeen,
  describeReset,
  describeUrge,
  describeUseLog,
} from './csv-details';

interface CsvRow {
  habit: string;
  type: 'habit' | 'reset' | 'use' | 'day_override' | 'urge' | 'journal' | 'milestone';
  at: Timestamp;
  details: string;
}

export const CSV_FIELDS: (keyof CsvRow)[] = ['habit', 'type', 'at', 'details'];

// Papa Parse's own pattern misses multi-line cells, leading white space and the full-width signs that Excel accepts.
const FORMULA_PATTERN = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

/** An override has no time or offset. Midnight in the habit's offset sorts it before the records of its date. */
function getOverrideTimestamp({ date }: DayOverride, { startAt }: Habit): Timestamp {
  const utcOffsetMinutes = parseUtcOffsetMinutes(startAt);
  return createTimestamp(getUtcMidnightMs(date) - utcOffsetMinutes * MS_PER_MINUTE, utcOffsetMinutes);
}

function createRows(appData: AppData): CsvRow[] {
  const habitsById = new Map(appData.habits.map((habit) => [habit.id, habit]));

  function mapRecords<HabitRecord extends { habitId: string }>(
    type: CsvRow['type'],
    records: readonly HabitRecord[],
    getCells: (record: HabitRecord, habit: Habit) => [at: Timestamp, details: string],
  ): CsvRow[] {
    return records.map((record) => {
      const habit = habitsById.get(record.habitId);
      if (!habit) throw new Error(`Missing habit: habitId=${record.habitId}, type=${type}`);
      const [at, details] = getCells(record, habit);
      return { habit: habit.name, type, at, details };
    });
  }

  const habitRows = appData.habits.map<CsvRow>((habit) => ({
    habit: habit.name,
    type: 'habit',
    at: habit.startAt,
    details: describeHabit(habit, appData.settings.currency),
  }));
  return habitRows.concat(
    mapRecords('day_override', appData.dayOverrides, (dayOverride, habit) => [
      getOverrideTimestamp(dayOverride, habit),
      describeDayOverride(dayOverride),
    ]),
    mapRecords('reset', appData.resets, (reset) => [reset.at, describeReset(reset)]),
    mapRecords('use', appData.useLogs, (useLog, habit) => [useLog.at, describeUseLog(useLog, habit)]),
    mapRecords('urge', appData.urges, (urge) => [urge.at, describeUrge(urge)]),
    mapRecords('journal', appData.journalEntries, (entry) => [entry.at, entry.text]),
    mapRecords('milestone', appData.milestonesSeen, (seen) => [seen.seenAt, describeMilestoneSeen(seen)]),
  );
}

/** Returns one row per record in time order. The byte order mark makes Excel read the file as UTF-8. */
export function serializeCsv(appData: AppData): string {
  const rows = sortByInstant(createRows(appData)).map((row) => CSV_FIELDS.map((field) => row[field]));
  return Papa.BYTE_ORDER_MARK + Papa.unparse([CSV_FIELDS, ...rows], { escapeFormulae: FORMULA_PATTERN });
}
