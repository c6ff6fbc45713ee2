import type { KeyValueStore } from '@/storage/key-value-store';

export function createMemoryKeyValueStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiSet: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

export interface FailingKeyValueStore extends KeyValueStore {
  failNextWrite(): void;
}

export function addWriteFailure(store: KeyValueStore): FailingKeyValueStore {
  let shouldFail = false;
  return {
    ...store,
    failNextWrite() {
      shouldFail = true;
    },
    // Every commit ends with one setItem.
    async setItem(key, value) {
      if (!shouldFail) return store.setItem(key, value);
      shouldFail = false;
      throw new Error(`Simulated write failure: key=${key}`);
    },
  };
}
