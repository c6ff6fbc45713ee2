import { lruMemoize } from '@reduxjs/toolkit';

import type { AppData } from '@/domain/schemas';

import type { RootState } from './root-reducer';
import { selectAppData } from './selectors';

type HabitRecordsSelector<Item> = (state: RootState, habitId: string) => readonly Item[];

const NO_RECORDS: readonly never[] = [];

function groupByHabit<Item extends { habitId: string }>(records: readonly Item[]): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const record of records) {
    const group = groups.get(record.habitId);
    if (group) group.push(record);
    else groups.set(record.habitId, [record]);
  }
  return groups;
}

function startsWithElements<Item>(items: readonly Item[], prefix: readonly Item[]): boolean {
  const { length } = prefix;
  let index = 0;
  while (index < length && items[index] === prefix[index]) index++;
  return index === length;
}

function appendToGroups<Item extends { habitId: string }>(
  previousGroups: Map<string, Item[]>,
  appendedRecords: readonly Item[],
): Map<string, Item[]> {
  const groups = new Map(previousGroups);
  groupByHabit(appendedRecords).forEach((group, habitId) => {
    groups.set(habitId, groups.get(habitId)?.concat(group) ?? group);
  });
  return groups;
}

function regroupRecords<Item extends { habitId: string }>(
  previousGroups: Map<string, Item[]>,
  records: readonly Item[],
): Map<string, Item[]> {
  const groups = groupByHabit(records);
  previousGroups.forEach((previousGroup, habitId) => {
    const group = groups.get(habitId);
    if (group?.length === previousGroup.length && startsWithElements(group, previousGroup)) {
      groups.set(habitId, previousGroup);
    }
  });
  return groups;
}

/** The returned selector keeps a habit's array reference until one of that habit's own records changes. */
function createHabitRecordsSelector<Item extends { habitId: string }>(
  getCollection: (appData: AppData) => readonly Item[],
): HabitRecordsSelector<Item> {
  let previousRecords: readonly Item[] = NO_RECORDS;
  let groups = new Map<string, Item[]>();
  const getGroups = lruMemoize((records: readonly Item[]) => {
    // Most changes append a record, and comparing references costs a fraction of grouping again.
    groups = startsWithElements(records, previousRecords)
      ? appendToGroups(groups, records.slice(previousRecords.length))
      : regroupRecords(groups, records);
    previousRecords = records;
    return groups;
  });
  return (state, habitId) => getGroups(getCollection(selectAppData(state))).get(habitId) ?? NO_RECORDS;
}

export const selectResets = createHabitRecordsSelector(({ resets }) => resets);
export const selectUseLogs = createHabitRecordsSelector(({ useLogs }) => useLogs);
export const selectDayOverrides = createHabitRecordsSelector(({ dayOverrides }) => dayOverrides);
export const selectUrges = createHabitRecordsSelector(({ urges }) => urges);
export const selectJournalEntries = createHabitRecordsSelector(({ journalEntries }) => journalEntries);
export const selectMilestonesSeen = createHabitRecordsSelector(({ milestonesSeen }) => milestonesSeen);
