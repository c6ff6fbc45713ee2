import { createInitialAppData } from '@/domain/initial-app-data';
import type { AppData } from '@/domain/schemas';
import { useDialog } from '@/hooks/use-dialog';
import { useServices } from '@/hooks/use-services';
import type { AppDataRepository } from '@/storage/app-data-repository';

import { createExportTask } from './export-task';
import { useDataReplacement } from './use-data-replacement';
import { useExclusiveTask, type Task } from './use-exclusive-task';
import { useImportTask } from './use-import-task';

type RecoveryActionName = 'exportRawData' | 'restoreBackup' | 'startOver';

interface RecoveryActions {
  runningActionName: RecoveryActionName | null;
  exportRawData: () => void;
  restoreBackup: () => void;
  confirmStartOver: () => void;
}

const AUTHENTICATION_FAILURE = { title: "We couldn't confirm it's you", message: 'Nothing has changed. Try again.' };

/** The actions of the load-error screen. A lock setting that cannot be read counts as on. */
export function useRecoveryActions(repository: AppDataRepository, onDataReplaced: () => void): RecoveryActions {
  const services = useServices();
  const { authenticator, getLocale, createId } = services;
  const openDialog = useDialog();
  const replaceData = useDataReplacement();
  const { runningTaskName, startTask } = useExclusiveTask<RecoveryActionName>();

  const authorizeUser = async (): Promise<boolean> => {
    if ((await repository.readLockSetting()) === false) return true;
    const result = await authenticator.authenticate("Confirm it's you");
    if (result === 'failed') openDialog(AUTHENTICATION_FAILURE);
    return result === 'success' || result === 'noPasscode';
  };

  const startAuthorizedTask = (name: RecoveryActionName, task: Task): void =>
    startTask(name, {
      ...task,
      async run() {
        if (await authorizeUser()) await task.run();
      },
    });

  const commit = async (appData: AppData): Promise<void> => {
    const isLockEnabled = (await repository.readLockSetting()) ?? (await authenticator.getSecurityLevel()) !== 'none';
    await repository.saveAppData({ ...appData, settings: { ...appData.settings, lockEnabled: isLockEnabled } });
    onDataReplaced();
  };

  const importTask = useImportTask({ getCurrentData: () => null, commit });
  const startOverTask: Task = {
    run: async () =>
      replaceData('Starting over', () => commit(createInitialAppData(getLocale().currencyCode, createId))),
    failureDialog: AUTHENTICATION_FAILURE,
  };

  return {
    runningActionName: runningTaskName,
    exportRawData: () =>
      startAuthorizedTask(
        'exportRawData',
        createExportTask(services, 'rawData', () => repository.exportRawData()),
      ),
    restoreBackup: () => startAuthorizedTask('restoreBackup', importTask),
    confirmStartOver: () =>
      openDialog({
        title: 'Delete everything and start over?',
        message:
          "This deletes every habit and all history on this phone, and can't be undone. To keep a copy, export the raw data first.",
        actions: [
          {
            label: 'Delete everything',
            variant: 'danger',
            onPress: () => startAuthorizedTask('startOver', startOverTask),
          },
        ],
      }),
  };
}
