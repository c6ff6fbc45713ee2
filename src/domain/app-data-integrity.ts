import { COLLECTION_NAMES, type AppData, type CollectionName, type Habit } from './schemas';
import { isBefore } from './time/timestamp';

export type IntegrityRule =
  'uniqueKey' | 'habitExists' | 'cutbackHasLimit' | 'cutbackHasUnit' | 'resetNotBeforeStart' | 'useLogOnCutback';

export interface IntegrityViolation {
  rule: IntegrityRule;
  collectionName: CollectionName;
  recordIndex: number;
}

type AppRecord = AppData[CollectionName][number];

function getRecordKey(record: AppRecord): string {
  if ('id' in record) return record.id;
  return `${record.habitId}:${'date' in record ? record.date : record.milestoneKey}`;
}

function findBrokenRule(record: AppRecord, habitsById: ReadonlyMap<string, Habit>): IntegrityRule | null {
  if ('mode' in record && record.mode === 'cutback') {
    if (record.dailyLimit === null) return 'cutbackHasLimit';
    if (record.unitLabel === null) return 'cutbackHasUnit';
  }
  if (!('habitId' in record)) return null;

  const habit = habitsById.get(record.habitId);
  if (!habit) return 'habitExists';
  // Compares instants: after travel, a valid reset can have a local date before the start date.
  if ('triggers' in record && isBefore(record.at, habit.startAt)) return 'resetNotBeforeStart';
  if ('amount' in record && habit.mode === 'quit') return 'useLogOnCutback';
  return null;
}

/** Checks the rules that span fields or records of schema-valid `appData`. Returns the first violation, or null. */
export function findIntegrityViolation(appData: AppData): IntegrityViolation | null {
  const habitsById = new Map(appData.habits.map((habit) => [habit.id, habit]));
  for (const collectionName of COLLECTION_NAMES) {
    const recordKeys = new Set<string>();
    for (const [recordIndex, record] of appData[collectionName].entries()) {
      const recordKey = getRecordKey(record);
      const rule = recordKeys.has(recordKey) ? 'uniqueKey' : findBrokenRule(record, habitsById);
      if (rule) return { rule, collectionName, recordIndex };
      recordKeys.add(recordKey);
    }
  }
  return null;
}
