import { createResetsFromEvents, parseQueuedEvent, type QueuedEvent } from '@/domain/queued-event';
import type { Reset } from '@/domain/schemas';
import { formatMergedResets } from '@/formatting/merge-text';
import { readTimestamp } from '@/services/read-timestamp';
import { appendMergedEventIds, readMergedEventIds } from '@/storage/merged-event-ids';

import { logResets, undoLatestAction } from './data-slice';
import { setNow } from './device-slice';
import { saveLatestAppData } from './persistence-thunks';
import type { AppThunk, RootState } from './root-reducer';
import { selectAppData, selectFormatter, selectToast } from './selectors';
import { markEventsApplied } from './surfaces-slice';
import { showToast } from './ui-slice';

/** Returns the resets of the previous merge while its toast is waiting or visible, and none otherwise. */
function selectResetsInToast(state: RootState): Reset[] {
  const { appData, undoAppData } = state.data;
  if (!undoAppData || selectToast(state)?.kind !== 'undo') return [];
  const previousIds = new Set(undoAppData.resets.map(({ id }) => id));
  return appData.resets.filter(({ id }) => !previousIds.has(id) && state.surfaces.appliedEventIds.includes(id));
}

/** Logs all the resets in one action, so that one Undo reverses them. The toast waits until the app is unlocked. */
function applyEvents(events: readonly QueuedEvent[], mergedEventIds: readonly string[]): AppThunk {
  return (dispatch, getState, { services }) => {
    const now = readTimestamp(services.clock);
    const knownIds = new Set([...mergedEventIds, ...getState().surfaces.appliedEventIds]);
    const newEvents = events.filter(({ id }) => !knownIds.has(id));
    const appData = selectAppData(getState());
    const newResets = createResetsFromEvents(newEvents, appData, now);
    const previousResets = selectResetsInToast(getState());
    dispatch(markEventsApplied(newEvents.map(({ id }) => id)));
    if (newResets.length === 0) return;

    // The new toast replaces the previous one, so its text and its Undo must include the previous merge.
    if (previousResets.length > 0) dispatch(undoLatestAction());
    const resets = [...previousResets, ...newResets];
    dispatch(setNow(now));
    dispatch(logResets({ resets, now }));
    dispatch(showToast({ ...formatMergedResets(resets, appData, selectFormatter(getState())), kind: 'undo' }));
  };
}

/** Resolves to the names of the files that can be deleted, malformed ones included: none unless the commit succeeded. */
export function mergeQueuedEvents(): AppThunk<Promise<string[]>> {
  return async (dispatch, _, { services: { eventQueue, keyValueStore } }) => {
    const files = await eventQueue.readEvents();
    if (files.length === 0) return [];

    const events = files.flatMap(({ json }) => parseQueuedEvent(json) ?? []);
    dispatch(applyEvents(events, await readMergedEventIds(keyValueStore)));
    if (!(await dispatch(saveLatestAppData()))) return [];

    const eventIds = events.map(({ id }) => id);
    await appendMergedEventIds(keyValueStore, eventIds);
    return files.map(({ fileName }) => fileName);
  };
}
