import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

const SHARED_DIRECTORY_NAME = 'shared-files';

/** Returns a file in a new cache directory, so that it never overwrites one that a receiver is still reading. */
export function createSharedFile(name: string): File {
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  const file = new File(directory, name);
  file.create();
  return file;
}

export function deleteSharedFiles(): void {
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}
