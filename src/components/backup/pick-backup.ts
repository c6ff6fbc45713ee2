import { MAX_BACKUP_SIZE_BYTES, parseBackup, type BackupParseResult } from '@/backup/backup-file';
import type { FileImporter, PickedFile } from '@/services/services';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const SIZE_ERROR = `This file is over ${MAX_BACKUP_SIZE_BYTES / BYTES_PER_MEGABYTE} MB, which is too large to be a Daymark backup. Choose another file.`;

function releaseFile(file: PickedFile): void {
  try {
    file.release();
  } catch {
    // The copy is in the app's private cache, which the system clears. That must not prevent a restore.
  }
}

/** Resolves to null when the user cancels. Rejects when the file cannot be read. */
export async function pickBackup(importer: FileImporter): Promise<(BackupParseResult & { fileName: string }) | null> {
  const file = await importer.pickFile();
  if (!file) return null;
  try {
    if (file.sizeBytes > MAX_BACKUP_SIZE_BYTES) return { success: false, error: SIZE_ERROR, fileName: file.name };
    return { ...parseBackup(await file.readText()), fileName: file.name };
  } finally {
    releaseFile(file);
  }
}
