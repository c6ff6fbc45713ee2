import fc from 'fast-check';

import { parseBackup, serializeBackup } from '@/backup/backup-file';
import { MS_PER_HOUR } from '@/domain/time/units';
import { readTimestamp } from '@/services/read-timestamp';
import { createAppDataRepository } from '@/storage/app-data-repository';
import { loadAppStore } from '@/store/load-app-store';
import { saveLatestAppData } from '@/store/persistence-thunks';
import { selectAppData } from '@/store/selectors';

import { buildTwoHabitAppData } from './test-store';
import { commandArbitrary, runCommand } from './user-commands';
import { createFakeServices } from '../fakes/fake-services';

const STEP_COUNT = 1500;
const SEEDS = [1, 2, 3];

const stepArbitrary = fc.oneof(
  {
    weight: 14,
    arbitrary: fc.record({
      type: fc.constant('edit'),
      commands: fc.array(commandArbitrary, { minLength: 1, maxLength: 2 }),
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      type: fc.constant('failWrites'),
      afterOperationCount: fc.nat(4),
      shouldApply: fc.boolean(),
      isTransient: fc.boolean(),
    }),
  },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('recoverWrites') }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('restart') }) },
  {
    weight: 1,
    arbitrary: fc.record({ type: fc.constant('jumpClock'), hourCount: fc.integer({ min: -72, max: 240 }) }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      type: fc.constant('changeZone'),
      utcOffsetMinutes: fc.constantFrom(-720, -480, 0, 345, 840),
    }),
  },
);

/** Runs random steps through the real store and repository, and calls `onRestart` around each simulated restart. */
async function runRandomSteps(seed, onRestart) {
  const services = createFakeServices();
  const { keyValueStore, clock } = services;
  await createAppDataRepository(keyValueStore).saveAppData(buildTwoHabitAppData());
  const launchStore = () => loadAppStore(services, createAppDataRepository(keyValueStore));
  let store = await launchStore();
  // The last commit, then each state whose save was rejected. A rejected write may still have been persisted.
  let acceptableStates = [selectAppData(store.getState())];

  for (const step of fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true })) {
    if (step.type === 'failWrites') keyValueStore.failWrites(step);
    if (step.type === 'recoverWrites') keyValueStore.clearFailures();
    if (step.type === 'jumpClock') jest.setSystemTime(Date.now() + step.hourCount * MS_PER_HOUR);
    if (step.type === 'changeZone') clock.setUtcOffsetMinutes(step.utcOffsetMinutes);
    if (step.type === 'edit') {
      step.commands.forEach((command) => runCommand({ store, services }, command));
      const isCommitted = await store.dispatch(saveLatestAppData());
      acceptableStates = [...(isCommitted ? [] : acceptableStates), selectAppData(store.getState())];
    }
    if (step.type === 'restart') {
      const unloadedAppData = selectAppData(store.getState());
      keyValueStore.clearFailures();
      store = await launchStore();
      const loadedAppData = selectAppData(store.getState());
      onRestart({ unloadedAppData, loadedAppData, acceptableStates, now: readTimestamp(clock) });
      acceptableStates = [loadedAppData];
    }
  }
}

it.each(SEEDS)('loses no committed record across failures and restarts (seed %i)', async (seed) => {
  expect.hasAssertions();

  await runRandomSteps(seed, ({ loadedAppData, acceptableStates }) => {
    expect(acceptableStates).toContainEqual(loadedAppData);
  });
});

it.each(SEEDS)('imports its own export after clock jumps and time-zone changes (seed %i)', async (seed) => {
  expect.hasAssertions();

  await runRandomSteps(seed, ({ unloadedAppData, now }) => {
    expect(parseBackup(serializeBackup(unloadedAppData, now))).toEqual({ success: true, appData: unloadedAppData });
  });
});
