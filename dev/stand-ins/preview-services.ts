import type { Services } from '@/services/services';
import type { KeyValueStore } from '@/storage/key-value-store';
import { randomUUID } from 'expo-crypto';

import { createManualAppLifecycle, type ManualAppLifecycle } from './app-lifecycle';
import { browserAuthenticator } from './authenticator';
import { createAdjustableClock, type AdjustableClock } from './clock';
import { BrowserDateTimePicker } from './date-time-picker';
import { createMemoryEventQueue, type MemoryEventQueue } from './event-queue';
import { browserFileExporter, browserFileImporter, browserImageSharer } from './files';
import { addWriteFailure, type FailingKeyValueStore } from './key-value-store';
import { getBrowserLocale } from './locale';
import { version } from '../../package.json';

export interface PreviewServices extends Services {
  keyValueStore: FailingKeyValueStore;
  clock: AdjustableClock;
  appLifecycle: ManualAppLifecycle;
  eventQueue: MemoryEventQueue;
}

const doNothing = (): void => undefined;

export function createPreviewServices(keyValueStore: KeyValueStore, initialUrl: string | null): PreviewServices {
  return {
    keyValueStore: addWriteFailure(keyValueStore),
    clock: createAdjustableClock(),
    appLifecycle: createManualAppLifecycle(),
    eventQueue: createMemoryEventQueue(),
    authenticator: browserAuthenticator,
    fileExporter: browserFileExporter,
    fileImporter: browserFileImporter,
    imageSharer: browserImageSharer,
    DateTimePicker: BrowserDateTimePicker,
    getLocale: getBrowserLocale,
    createId: randomUUID,
    appVersion: version,
    links: {
      getInitialUrl: async () => initialUrl,
      subscribe: () => doNothing,
      dialNumber: async (phoneNumber) => window.alert(`Dialler stand-in: ${phoneNumber}`),
    },
    // A browser has no equivalent of these.
    screenPrivacy: { setProtectionEnabled: async () => undefined },
    snapshotPublisher: { publishSnapshot: async () => undefined },
    haptics: { play: doNothing },
    keepAwake: { acquire: () => doNothing },
    hideSplashScreen: doNothing,
  };
}
