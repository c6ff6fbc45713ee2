import { readTimestamp } from '@/services/read-timestamp';
import type { AppActivity, Unsubscribe } from '@/services/services';
import { readMergedEventIds } from '@/storage/merged-event-ids';

import { setNow } from './device-slice';
import { mergeQueuedEvents } from './merge-queued-events';
import type { AppThunk } from './root-reducer';
import { selectSnapshot } from './snapshot-selectors';
import { setMergePending } from './surfaces-slice';

/**
 * iOS also starts the app in the background, for Siri and the watch. A merge there would never be reported, because the
 * process can end before the user sees the toast.
 */
function mergeInForeground(): AppThunk<Promise<string[]>> {
  return async (dispatch, _, { services: { appLifecycle } }) => {
    if (appLifecycle.getActivity() === 'background') return [];
    const mergedFileNames = await dispatch(mergeQueuedEvents()).catch(() => []);
    dispatch(setMergePending(appLifecycle.getActivity() === 'background'));
    return mergedFileNames;
  };
}

function publishSnapshot(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { clock, keyValueStore, snapshotPublisher } }) => {
    const mergedEventIds = await readMergedEventIds(keyValueStore);
    dispatch(setNow(readTimestamp(clock)));
    await snapshotPublisher.publishSnapshot(JSON.stringify(selectSnapshot(getState(), mergedEventIds)));
  };
}

/** Merges the queued events, publishes the snapshot, then deletes the merged events. Never rejects. */
export function syncSurfaces(): AppThunk<Promise<void>> {
  return (dispatch, _, { services: { eventQueue }, surfaceQueue }) =>
    surfaceQueue.enqueue(async () => {
      const mergedFileNames = await dispatch(mergeInForeground());
      try {
        await dispatch(publishSnapshot());
        if (mergedFileNames.length > 0) await eventQueue.deleteEvents(mergedFileNames);
      } catch {
        // The events stay queued, so widgets keep counting from them. The next sync repeats every step.
      }
    });
}

/** Syncs now, on each return to the foreground and when an event is queued. The store syncs after each commit. */
export function startSurfaceSync(): AppThunk<Unsubscribe> {
  return (dispatch, _, { services: { appLifecycle, eventQueue } }) => {
    const requestSync = (): void => void dispatch(syncSurfaces());
    const handleActivity = (activity: AppActivity): void => {
      if (activity === 'background') dispatch(setMergePending(true));
      if (activity === 'active') requestSync();
    };

    dispatch(setMergePending(true));
    requestSync();
    const subscriptions = [appLifecycle.subscribe(handleActivity), eventQueue.subscribe(requestSync)];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
