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

function hasSameElements<Item>(first: readonly Item[], second: readonly Item[]): boolean {
  return first.length === second.length && first.every((element, index) => element === second[index]);
}

/** The returned selector keeps a habit's array reference until one of that habit's own records changes. */
function createHabitRecordsSelector<Item extends { habitId: string }>(
  getCollection: (appData: AppData) => readonly Item[],
): HabitRecordsSelector<Item> {
  let previousGroups = new Map<string, Item[]>();
  const getGroups = lruMemoize((records: readonly Item[]) => {
    const groups = groupByHabit(records);
    previousGroups.forEach((previousGroup, habitId) => {
      if (hasSameElements(previousGroup, groups.get(habitId) ?? NO_RECORDS)) groups.set(habitId, previousGroup);
    });
    previousGroups = groups;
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
