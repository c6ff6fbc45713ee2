import { getLocalDate } from '@/domain/time/timestamp';
import { readTimestamp } from '@/services/read-timestamp';
import type { Services } from '@/services/services';

import type { Task } from './use-exclusive-task';

const FILE_TYPES = {
  backup: { baseName: 'daymark-backup', extension: 'json', mimeType: 'application/json' },
  csv: { baseName: 'daymark', extension: 'csv', mimeType: 'text/csv' },
  rawData: { baseName: 'daymark-raw-data', extension: 'json', mimeType: 'application/json' },
} as const;

/** Shares a file under a dated name. A cancelled share sheet looks like a success, so nothing claims "saved". */
export function createExportTask(
  { clock, fileExporter }: Services,
  fileType: keyof typeof FILE_TYPES,
  serialize: () => string | Promise<string>,
): Task {
  const { baseName, extension, mimeType } = FILE_TYPES[fileType];
  return {
    async run() {
      const name = `${baseName}-${getLocalDate(readTimestamp(clock))}.${extension}`;
      await fileExporter.shareTextFile({ name, mimeType, text: await serialize() });
    },
    failureDialog: {
      title: "We couldn't export the file",
      message: "Your data hasn't changed. Check that your phone has free space, then try again.",
    },
  };
}
