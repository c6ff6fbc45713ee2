import type { CollectionName } from '@/domain/schemas';

const KEY_PATTERN = /^daymark:(?:manifest|chunk):(\d+)/;
const MANIFEST_KEY_PREFIX = 'daymark:manifest:';

export function createManifestKey(revision: number): string {
  return `${MANIFEST_KEY_PREFIX}${revision}`;
}

export function createChunkKey(revision: number, collectionName: CollectionName, chunkIndex: number): string {
  return `daymark:chunk:${revision}:${collectionName}:${chunkIndex}`;
}

export function isRepositoryKey(key: string): boolean {
  return KEY_PATTERN.test(key);
}

function isManifestKey(key: string): boolean {
  return key.startsWith(MANIFEST_KEY_PREFIX);
}

/** Returns 0 when `keys` contains no repository key. */
export function getHighestRevision(keys: readonly string[]): number {
  return keys.reduce((highest, key) => Math.max(highest, Number(KEY_PATTERN.exec(key)?.[1] ?? 0)), 0);
}

export function findLatestManifestKey(keys: readonly string[]): string | null {
  const revision = getHighestRevision(keys.filter(isManifestKey));
  return revision === 0 ? null : createManifestKey(revision);
}
