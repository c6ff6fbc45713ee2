import * as z from 'zod';

import type { KeyValueStore } from './key-value-store';

// The resets cannot stand in for this list: the watch must also learn of an event that was undone or dropped.
const STORAGE_KEY = 'daymark:merged-event-ids';
const MAX_ID_COUNT = 200;

const idListSchema = z.array(z.string());

/** Returns the most recent ids, oldest first. An unreadable list counts as empty, so it never blocks a merge. */
export async function readMergedEventIds(keyValueStore: KeyValueStore): Promise<string[]> {
  try {
    return idListSchema.parse(JSON.parse((await keyValueStore.getItem(STORAGE_KEY)) ?? '[]'));
  } catch {
    return [];
  }
}

export async function appendMergedEventIds(keyValueStore: KeyValueStore, eventIds: readonly string[]): Promise<void> {
  const uniqueIds = [...new Set([...(await readMergedEventIds(keyValueStore)), ...eventIds])];
  await keyValueStore.setItem(STORAGE_KEY, JSON.stringify(uniqueIds.slice(-MAX_ID_COUNT)));
}
