import { parseUtcOffsetMinutes } from '@/domain/time/timestamp';
import type { DeviceLocale, Services } from '@/services/services';

import { createFakeClock } from './fake-clock';
import { FakeDateTimePicker } from './fake-date-time-picker';
import { createFakeKeyValueStore } from './fake-key-value-store';
import { createManualAppLifecycle } from '../../dev/stand-ins/app-lifecycle';
import { createEmitter } from '../../dev/stand-ins/emitter';
import { createMemoryEventQueue } from '../../dev/stand-ins/event-queue';
import { createUniqueId, NOW } from '../fixtures/builders';

const DEFAULT_LOCALE: DeviceLocale = {
  languageTag: 'en-US',
  regionCode: 'US',
  currencyCode: 'USD',
  firstWeekdayIndex: 0,
  is24HourClock: false,
};

export interface FakeServicesOptions {
  now?: string;
  locale?: Partial<DeviceLocale>;
}

/** Installs Jest's fake timers at `now`. Every method without state is a `jest.fn` that a test may reconfigure. */
export function createFakeServices({ now = NOW, locale }: FakeServicesOptions = {}) {
  jest.useFakeTimers({ now: Date.parse(now) });
  const urlEmitter = createEmitter<string>();
  const releaseKeepAwake = jest.fn();

  return {
    keyValueStore: createFakeKeyValueStore(),
    clock: createFakeClock(parseUtcOffsetMinutes(now)),
    appLifecycle: createManualAppLifecycle(),
    eventQueue: createMemoryEventQueue(),
    authenticator: {
      getSecurityLevel: jest.fn().mockResolvedValue('biometric'),
      getBiometricType: jest.fn().mockResolvedValue('faceId'),
      authenticate: jest.fn().mockResolvedValue('success'),
    },
    screenPrivacy: { setProtectionEnabled: jest.fn().mockResolvedValue(undefined) },
    fileExporter: {
      shareTextFile: jest.fn().mockResolvedValue(undefined),
      deleteExportedFiles: jest.fn().mockResolvedValue(undefined),
    },
    fileImporter: { pickFile: jest.fn().mockResolvedValue(null) },
    imageSharer: { shareView: jest.fn().mockResolvedValue(undefined) },
    haptics: { play: jest.fn() },
    keepAwake: { acquire: jest.fn(() => releaseKeepAwake), release: releaseKeepAwake },
    links: {
      getInitialUrl: jest.fn().mockResolvedValue(null),
      subscribe: urlEmitter.subscribe,
      emitUrl: urlEmitter.emit,
      dialNumber: jest.fn().mockResolvedValue(undefined),
    },
    snapshotPublisher: { publishSnapshot: jest.fn().mockResolvedValue(undefined) },
    DateTimePicker: FakeDateTimePicker,
    appVersion: '1.0.0',
    createId: createUniqueId,
    getLocale: () => ({ ...DEFAULT_LOCALE, ...locale }),
    hideSplashScreen: jest.fn(),
  } satisfies Record<keyof Services, unknown>;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
