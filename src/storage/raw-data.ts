import type { KeyValueStore } from './key-value-store';

export const RAW_DATA_FORMAT = 'daymark-raw-data';

/** Returns every readable value, unparsed, and the keys whose read failed. Rejects when the keys cannot be listed. */
export async function serializeRawData(store: KeyValueStore): Promise<string> {
  const values: Record<string, string> = {};
  const unreadableKeys: string[] = [];
  // One read per key, because one unreadable key rejects a whole multiGet.
  for (const key of await store.getAllKeys()) {
    const value = await store.getItem(key).catch(() => null);
    if (value === null) unreadableKeys.push(key);
    else values[key] = value;
  }
  return JSON.stringify({ format: RAW_DATA_FORMAT, values, unreadableKeys }, null, 2);
}
