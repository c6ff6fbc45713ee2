import type { AppData } from '@/domain/schemas';

import { replaceAppData } from './data-slice';
import { confirmCommit, reportSaveFailure } from './persistence-slice';
import type { AppThunk } from './root-reducer';

/**
 * Commits the current data and resolves to whether it is now stored. The data is read when the task starts, so saves
 * that waited in the queue collapse into one write.
 */
export function saveLatestAppData(): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { repository, saveQueue }) =>
    saveQueue.enqueue(async () => {
      const { data, persistence } = getState();
      if (data.appData === persistence.committedAppData && !persistence.hasSaveFailed) return true;
      try {
        await repository.saveAppData(data.appData);
      } catch {
        dispatch(reportSaveFailure());
        return false;
      }
      dispatch(confirmCommit(data.appData));
      return true;
    });
}

/** Replaces all data except this device's lock setting. Rejects, and changes nothing, when the commit fails. */
export function importAppData(importedData: AppData): AppThunk<Promise<void>> {
  return (dispatch, getState, { repository, saveQueue }) =>
    saveQueue.enqueue(async () => {
      const { lockEnabled } = getState().data.appData.settings;
      const appData = { ...importedData, settings: { ...importedData.settings, lockEnabled } };
      await repository.saveAppData(appData);
      dispatch(replaceAppData(appData));
      dispatch(confirmCommit(appData));
    });
}
