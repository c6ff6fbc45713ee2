import { readTimestamp } from '@/services/read-timestamp';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { SCENARIOS } from '../scenarios/scenarios';
import { createMemoryKeyValueStore } from '../stand-ins/key-value-store';
import { createPreviewServices, type PreviewServices } from '../stand-ins/preview-services';

/**
 * Reads the query string. `scenario` starts from in-memory data, generated from `seed`; without it, data is kept in
 * the browser's local storage. `link` is the deep link that launches the app.
 */
export async function loadPreviewServices(): Promise<PreviewServices> {
  const parameters = new URLSearchParams(window.location.search);
  const writeScenario = SCENARIOS[parameters.get('scenario') ?? ''];
  const services = createPreviewServices(
    writeScenario ? createMemoryKeyValueStore() : AsyncStorage,
    parameters.get('link'),
  );
  await writeScenario?.(services.keyValueStore, readTimestamp(services.clock), Number(parameters.get('seed') ?? 1));
  return services;
}
