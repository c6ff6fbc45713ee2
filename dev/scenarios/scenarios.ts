import type { AppData } from '@/domain/schemas';
import type { Timestamp } from '@/domain/time/timestamp';
import { createAppDataRepository } from '@/storage/app-data-repository';
import type { KeyValueStore } from '@/storage/key-value-store';

import { createDemoAppData } from './demo-app-data';
import { createLargeAppData } from './large-app-data';
import { createLongestAppData } from './longest-app-data';

type WriteScenario = (keyValueStore: KeyValueStore, now: Timestamp, seed: number) => Promise<void>;

function saveAppData(keyValueStore: KeyValueStore, appData: AppData): Promise<void> {
  return createAppDataRepository(keyValueStore).saveAppData(appData);
}

/** Each scenario writes its data to an empty store. */
export const SCENARIOS: Record<string, WriteScenario> = {
  empty: async () => undefined,
  demo: (keyValueStore, now) => saveAppData(keyValueStore, createDemoAppData(now)),
  large: (keyValueStore, now, seed) => saveAppData(keyValueStore, createLargeAppData(now, seed)),
  longest: (keyValueStore, now) => saveAppData(keyValueStore, createLongestAppData(now)),
  async damaged(keyValueStore, now) {
    await saveAppData(keyValueStore, createDemoAppData(now));
    const keys = await keyValueStore.getAllKeys();
    await keyValueStore.multiRemove(keys.filter((key) => key.includes('resets')));
  },
};
