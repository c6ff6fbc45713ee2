import { createAppDataRepository } from '@/storage/app-data-repository';
import { appendMergedEventIds, readMergedEventIds } from '@/storage/merged-event-ids';

import { createFakeServices } from '../../../test/fakes/fake-services';
import {
  buildAppData,
  buildHabit,
  buildReset,
  createUniqueId,
  getTimestampBefore,
  NOW,
} from '../../../test/fixtures/builders';
import { enqueueEvent, getPublishedSnapshot } from '../../../test/fixtures/queued-events';
import { logResets, undoLatestAction, updateSettings } from '../data-slice';
import { selectOverviewToCelebrate } from '../habit-selectors';
import { loadAppStore } from '../load-app-store';
import { saveLatestAppData } from '../persistence-thunks';
import { selectAppData, selectHasSaveFailed, selectToast } from '../selectors';
import { selectSnapshot } from '../snapshot-selectors';
import { startSurfaceSync, syncSurfaces } from '../sync-surfaces';
import { dismissToast, showToast } from '../ui-slice';

const vaping = buildHabit();
const wine = buildHabit({ id: createUniqueId(), name: 'Wine', emoji: '🍷', mode: 'cutback' });

let services;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const saveHabits = (habits) => createAppDataRepository(services.keyValueStore).saveAppData(buildAppData({ habits }));
const loadStoredResets = async () => (await createAppDataRepository(services.keyValueStore).loadAppData()).resets;

/** Each call stands for a new process over the same storage and queue. */
async function launchStore() {
  const store = await loadAppStore(services, createAppDataRepository(services.keyValueStore));
  const stopSync = store.dispatch(startSurfaceSync());
  await flushPromises();
  return {
    ...store,
    stopSync,
    async run(action) {
      store.dispatch(action);
      await flushPromises();
    },
  };
}

async function setActivity(activity) {
  services.appLifecycle.setActivity(activity);
  await flushPromises();
}

beforeEach(async () => {
  services = createFakeServices();
  await saveHabits([vaping, wine]);
});

describe('publishing', () => {
  it('publishes the unarchived habits at launch', async () => {
    await saveHabits([{ ...vaping, archived: true }, wine]);
    await launchStore();
    expect(getPublishedSnapshot(services).habits).toMatchObject([{ id: wine.id, name: 'Wine', mode: 'cutback' }]);
  });

  it('publishes after a commit', async () => {
    const store = await launchStore();
    await store.run(logResets({ resets: [buildReset({ at: NOW })], now: NOW }));
    expect(getPublishedSnapshot(services).habits[0].streakStartMs).toBe(Date.parse(NOW));
  });

  it('publishes the current grade on return to the foreground', async () => {
    await saveHabits([buildHabit({ startAt: NOW })]);
    await launchStore();
    await setActivity('background');
    jest.setSystemTime(Date.parse(getTimestampBefore({ days: -2 })));
    await setActivity('active');
    expect(getPublishedSnapshot(services).habits[0]).toMatchObject({ grade: 'A+', gradeChanges: [] });
  });

  it('reschedules midnight when the UTC offset changes', async () => {
    await saveHabits([buildHabit({ startAt: NOW })]);
    const store = await launchStore();
    services.clock.setUtcOffsetMinutes(-480);
    await store.run(syncSurfaces());
    expect(getPublishedSnapshot(services).habits[0].gradeChanges[0].atMs).toBe(Date.parse('2027-01-11T00:00-08:00'));
  });

  it('removes names and emoji when the lock is turned on', async () => {
    const store = await launchStore();
    await store.run(updateSettings({ lockEnabled: true }));
    expect(JSON.stringify(getPublishedSnapshot(services))).not.toMatch(/Vaping|Wine|💨|🍷/u);
  });

  it.each(['#000000', '#ffffff'])('adjusts the colour %s, which is invisible in one theme', async (color) => {
    await saveHabits([buildHabit({ color })]);
    await launchStore();
    expect(getPublishedSnapshot(services).habits[0].color).toMatch(/^#([6-9a-b][0-9a-f])\1\1$/);
  });

  it('rebuilds only the habit that changed', async () => {
    const store = await launchStore();
    const [vapingBefore, wineBefore] = selectSnapshot(store.getState(), []).habits;
    await store.run(logResets({ resets: [buildReset()], now: NOW }));
    const [vapingAfter, wineAfter] = selectSnapshot(store.getState(), []).habits;
    expect(vapingAfter).not.toBe(vapingBefore);
    expect(wineAfter).toBe(wineBefore);
  });

  it('does not fail a save when publishing fails', async () => {
    services.snapshotPublisher.publishSnapshot.mockRejectedValue(new Error('Container unavailable'));
    const store = await launchStore();
    await store.run(logResets({ resets: [buildReset()], now: NOW }));
    expect(selectHasSaveFailed(store.getState())).toBe(false);
    expect(await loadStoredResets()).toHaveLength(1);
  });

  it('publishes when the queue cannot be read', async () => {
    jest.spyOn(services.eventQueue, 'readEvents').mockRejectedValue(new Error('Read failed'));
    await launchStore();
    expect(getPublishedSnapshot(services).habits).toHaveLength(2);
  });
});

describe('merging', () => {
  it('commits the reset, lists the event as merged and deletes it', async () => {
    const event = enqueueEvent(services, { source: 'watch' });
    await launchStore();
    expect(await loadStoredResets()).toMatchObject([{ id: event.id, source: 'watch' }]);
    expect(getPublishedSnapshot(services).mergedEventIds).toEqual([event.id]);
    expect(getPublishedSnapshot(services).habits[0].streakStartMs).toBe(event.atMs);
    expect(await services.eventQueue.readEvents()).toEqual([]);
  });

  it('adds nothing when the watch sends an event twice', async () => {
    const { id } = enqueueEvent(services);
    await launchStore();
    enqueueEvent(services, { id });
    await flushPromises();
    expect(await loadStoredResets()).toHaveLength(1);
    expect(await services.eventQueue.readEvents()).toEqual([]);
  });

  it.each([0, 1, 2, 3, 4, 5])('keeps exactly one reset after a crash at write %i', async (afterOperationCount) => {
    const event = enqueueEvent(services);
    services.keyValueStore.failWrites({ afterOperationCount });
    const deleteEvents = jest.spyOn(services.eventQueue, 'deleteEvents').mockRejectedValue(new Error('Killed'));
    (await launchStore()).stopSync();

    services.keyValueStore.clearFailures();
    deleteEvents.mockRestore();
    await launchStore();

    expect(await loadStoredResets()).toMatchObject([{ id: event.id }]);
    expect(getPublishedSnapshot(services).mergedEventIds).toEqual([event.id]);
    expect(await services.eventQueue.readEvents()).toEqual([]);
  });

  it('keeps the event until a retried save commits it', async () => {
    enqueueEvent(services);
    services.keyValueStore.failWrites();
    const store = await launchStore();
    expect(await services.eventQueue.readEvents()).toHaveLength(1);
    expect(getPublishedSnapshot(services).mergedEventIds).toEqual([]);

    services.keyValueStore.clearFailures();
    await store.run(saveLatestAppData());
    expect(await services.eventQueue.readEvents()).toEqual([]);
  });

  it('keeps the event for the widgets until a publish succeeds', async () => {
    enqueueEvent(services);
    services.snapshotPublisher.publishSnapshot.mockRejectedValue(new Error('Container unavailable'));
    await launchStore();
    expect(await services.eventQueue.readEvents()).toHaveLength(1);
  });

  it('drops a malformed event without blocking the others', async () => {
    services.eventQueue.addEvent({ fileName: 'malformed.json', json: '{"id":' });
    const event = enqueueEvent(services);
    await launchStore();
    expect(await loadStoredResets()).toMatchObject([{ id: event.id }]);
    expect(await services.eventQueue.readEvents()).toEqual([]);
  });

  it('drops the event of a deleted habit silently, and lists it so that the watch drops it too', async () => {
    const event = enqueueEvent(services, { habitId: createUniqueId() });
    const store = await launchStore();
    expect(await loadStoredResets()).toEqual([]);
    expect(selectToast(store.getState())).toBeNull();
    expect(getPublishedSnapshot(services).mergedEventIds).toEqual([event.id]);
  });

  it('does not merge an undone event again in a later launch', async () => {
    const { id } = enqueueEvent(services);
    const store = await launchStore();
    await store.run(undoLatestAction());
    store.stopSync();

    enqueueEvent(services, { id });
    await launchStore();
    expect(await loadStoredResets()).toEqual([]);
    expect(getPublishedSnapshot(services).mergedEventIds).toEqual([id]);
  });

  it('does not merge an event again that was undone while saves failed', async () => {
    enqueueEvent(services);
    services.keyValueStore.failWrites();
    const store = await launchStore();
    services.keyValueStore.clearFailures();
    await store.run(undoLatestAction());
    expect(selectAppData(store.getState()).resets).toEqual([]);
    expect(await services.eventQueue.readEvents()).toEqual([]);
  });

  it('neither merges nor celebrates when launched in the background', async () => {
    enqueueEvent(services);
    await setActivity('background');
    const store = await launchStore();
    expect(await loadStoredResets()).toEqual([]);
    expect(selectOverviewToCelebrate(store.getState())).toBeNull();

    await setActivity('active');
    expect(await loadStoredResets()).toHaveLength(1);
    expect(selectOverviewToCelebrate(store.getState()).habit.name).toBe('Wine');
  });
});

describe('a second merge', () => {
  let store;
  let firstEvent;

  async function mergeWatchEvent() {
    const event = enqueueEvent(services, { habitId: wine.id, source: 'watch' });
    await flushPromises();
    return event;
  }

  beforeEach(async () => {
    firstEvent = enqueueEvent(services);
    store = await launchStore();
  });

  it('reports both merges while the first toast is pending', async () => {
    const secondEvent = await mergeWatchEvent();
    expect(selectToast(store.getState())).toMatchObject({
      title: '2 resets logged by voice and on your watch',
      message: 'Vaping, Wine',
    });
    expect(await loadStoredResets()).toMatchObject([{ id: firstEvent.id }, { id: secondEvent.id }]);
  });

  it('is undone together with the first while the first toast is pending', async () => {
    await mergeWatchEvent();
    await store.run(undoLatestAction());
    expect(await loadStoredResets()).toEqual([]);
  });

  it('is undone alone after the first toast is dismissed', async () => {
    await store.run(dismissToast());
    await mergeWatchEvent();
    await store.run(undoLatestAction());
    expect(await loadStoredResets()).toMatchObject([{ id: firstEvent.id }]);
  });

  it('is undone alone after a reset logged in the app', async () => {
    const reset = buildReset();
    await store.run(logResets({ resets: [reset], now: NOW }));
    await store.run(showToast({ title: 'Reset logged', kind: 'undo' }));
    await mergeWatchEvent();
    await store.run(undoLatestAction());
    expect(await loadStoredResets()).toMatchObject([{ id: firstEvent.id }, { id: reset.id }]);
  });
});

describe('merged event ids', () => {
  it('keeps the latest 200', async () => {
    const eventIds = Array.from({ length: 201 }, createUniqueId);
    await appendMergedEventIds(services.keyValueStore, eventIds);
    expect(await readMergedEventIds(services.keyValueStore)).toEqual(eventIds.slice(1));
  });

  it('does not block a merge when the stored list is damaged', async () => {
    services.keyValueStore.values.set('daymark:merged-event-ids', '["');
    const event = enqueueEvent(services);
    await launchStore();
    expect(getPublishedSnapshot(services).mergedEventIds).toEqual([event.id]);
  });
});
