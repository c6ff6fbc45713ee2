import type { AppData } from '@/domain/schemas';
import { createNumberFormatter } from '@/formatting/number-formatter';
import { useDialog } from '@/hooks/use-dialog';
import { useServices } from '@/hooks/use-services';

import { describeContents } from './describe-contents';
import { pickBackup } from './pick-backup';
import { useDataReplacement } from './use-data-replacement';
import type { Task } from './use-exclusive-task';

interface ImportTarget {
  /** Returns the data that the import replaces, or null when it could not be loaded. */
  getCurrentData: () => AppData | null;
  commit: (appData: AppData) => Promise<void>;
}

/** Picks a backup, validates it, asks for confirmation and commits it. It needs no store. */
export function useImportTask({ getCurrentData, commit }: ImportTarget): Task {
  const { fileImporter, getLocale } = useServices();
  const openDialog = useDialog();
  const replaceData = useDataReplacement();

  const confirmImport = (appData: AppData, fileName: string): void => {
    const formatter = createNumberFormatter(getLocale().languageTag, appData.settings.currency);
    const currentData = getCurrentData();
    const hasNoHabits = currentData?.habits.length === 0;
    const currentContents = currentData ? describeContents(currentData, formatter) : "data that couldn't be opened";
    openDialog({
      title: 'Restore this backup?',
      message: hasNoHabits
        ? `${fileName} also replaces your settings, apart from the lock.`
        : `${fileName} replaces everything in Daymark, apart from the lock setting. This can't be undone.`,
      details: [`In the backup: ${describeContents(appData, formatter)}`, `On this phone: ${currentContents}`],
      actions: [
        {
          label: hasNoHabits ? 'Restore' : 'Replace my data',
          variant: hasNoHabits ? 'primary' : 'danger',
          onPress: () => replaceData('Restoring your backup', () => commit(appData)),
        },
      ],
    });
  };

  return {
    async run() {
      const result = await pickBackup(fileImporter);
      if (!result) return;
      if (result.success) confirmImport(result.appData, result.fileName);
      else openDialog({ title: "We couldn't import that file", message: `${result.error}\n\nNothing has changed.` });
    },
    failureDialog: {
      title: "We couldn't read that file",
      message: "Nothing has changed. Check that it's a Daymark backup and is downloaded to this phone, then try again.",
    },
  };
}
