import { AppDataLoadError } from './app-data-load-error';
import type { ChunksByCollection, StoredChunk } from './chunks';
import type { KeyValueStore } from './key-value-store';
import { parseManifest, parseStoredJson, type Manifest } from './manifest';
import type { UnvalidatedData } from './migrations';
import { findLatestManifestKey, isRepositoryKey } from './storage-keys';

export interface StoredRevision {
  schemaVersion: number;
  data: UnvalidatedData;
  chunks: ChunksByCollection;
}

function throwUnreadable(cause: unknown): never {
  throw new AppDataLoadError('unreadable', 'The key-value store rejected a read', { cause });
}

/** Resolves to null when the store has no repository key. */
export async function readLatestManifest(store: KeyValueStore): Promise<Manifest | null> {
  const keys = (await store.getAllKeys().catch(throwUnreadable)).filter(isRepositoryKey);
  if (keys.length === 0) return null;

  // iOS drops a key after one failed read, so chunks without a manifest are damage, not a first launch.
  const manifestKey = findLatestManifestKey(keys);
  if (manifestKey === null) throw new AppDataLoadError('damaged', `Missing manifest: chunkCount=${keys.length}`);
  return parseManifest(manifestKey, await store.getItem(manifestKey).catch(throwUnreadable));
}

function parseChunk(key: string, json: string | null | undefined): StoredChunk {
  const records = parseStoredJson(key, json);
  if (!Array.isArray(records) || records.length === 0) {
    throw new AppDataLoadError('damaged', `Chunk is not a non-empty array: key=${key}`);
  }
  return { key, records };
}

/** Resolves to null when no save has been committed. Rejects with `AppDataLoadError`. Never writes. */
export async function readLatestRevision(store: KeyValueStore): Promise<StoredRevision | null> {
  const manifest = await readLatestManifest(store);
  if (!manifest?.settings) return null;

  const { settings, chunkKeys } = manifest;
  const jsonByKey = new Map(await store.multiGet(Object.values(chunkKeys).flat()).catch(throwUnreadable));
  const chunks: Record<string, StoredChunk[]> = {};
  const collections: Record<string, unknown[]> = {};
  for (const [collectionName, keys] of Object.entries(chunkKeys)) {
    const collectionChunks = keys.map((key) => parseChunk(key, jsonByKey.get(key)));
    chunks[collectionName] = collectionChunks;
    collections[collectionName] = ([] as unknown[]).concat(...collectionChunks.map(({ records }) => records));
  }
  return { schemaVersion: settings.schemaVersion, data: { ...collections, settings }, chunks };
}
