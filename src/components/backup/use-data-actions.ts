import { serializeBackup } from '@/backup/backup-file';
import { serializeCsv } from '@/backup/csv-export';
import type { AppData } from '@/domain/schemas';
import { useActiveTask } from '@/hooks/use-active-task';
import { useServices } from '@/hooks/use-services';
import { useAppNavigation } from '@/navigation/use-app-navigation';
import { readTimestamp } from '@/services/read-timestamp';
import { useAppStore } from '@/store/hooks';
import { importAppData } from '@/store/persistence-thunks';
import { selectAppData } from '@/store/selectors';
import { showToast } from '@/store/ui-slice';

import { createExportTask } from './export-task';
import { useExclusiveTask, type Task } from './use-exclusive-task';
import { useImportTask } from './use-import-task';

export type DataActionName = 'exportBackup' | 'importBackup' | 'exportCsv';

interface DataActions {
  runningActionName: DataActionName | null;
  startAction: (name: DataActionName) => void;
}

/** Exports read the store and not the storage, so they include changes that could not be saved. */
export function useDataActions(): DataActions {
  const services = useServices();
  const store = useAppStore();
  const navigation = useAppNavigation();
  const { runningTaskName, startTask } = useExclusiveTask<DataActionName>();
  useActiveTask(runningTaskName !== null);

  const getCurrentData = (): AppData => selectAppData(store.getState());
  const commit = async (appData: AppData): Promise<void> => {
    await store.dispatch(importAppData(appData));
    // Also closes any screen of a habit that no longer exists.
    navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    store.dispatch(showToast({ kind: 'success', title: 'Backup restored' }));
    services.haptics.play('success');
  };

  const importTask = useImportTask({ getCurrentData, commit });
  const tasks: Record<DataActionName, Task> = {
    exportBackup: createExportTask(services, 'backup', () =>
      serializeBackup(getCurrentData(), readTimestamp(services.clock)),
    ),
    importBackup: importTask,
    exportCsv: createExportTask(services, 'csv', () => serializeCsv(getCurrentData())),
  };

  return { runningActionName: runningTaskName, startAction: (name) => startTask(name, tasks[name]) };
}
