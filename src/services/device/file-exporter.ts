import { shareAsync } from 'expo-sharing';

import type { FileExporter } from '../services';
import { createSharedFile, deleteSharedFiles } from './shared-files';

export const deviceFileExporter: FileExporter = {
  async shareTextFile({ name, mimeType, text }) {
    const file = createSharedFile(name);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
  deleteExportedFiles: async () => deleteSharedFiles(),
};
