import { COLLECTION_NAMES, type AppData } from '@/domain/schemas';

import { planChunks, type ChunksByCollection, type StoredChunk } from './chunks';
import type { KeyValueStore } from './key-value-store';
import { EMPTY_MANIFEST, type Manifest } from './manifest';
import { createChunkKey, createManifestKey, getHighestRevision, isRepositoryKey } from './storage-keys';

interface RevisionWriter {
  /** Stores `appData`, all or nothing, reusing unchanged `committedChunks`. Calls must not overlap. */
  commitRevision(appData: AppData, committedChunks: ChunksByCollection): Promise<ChunksByCollection>;
}

interface RevisionPlan {
  manifestKey: string;
  manifest: Manifest;
  chunkEntries: [key: string, json: string][];
  chunks: ChunksByCollection;
}

function planEmptyRevision(revision: number): RevisionPlan {
  return { manifestKey: createManifestKey(revision), manifest: EMPTY_MANIFEST, chunkEntries: [], chunks: {} };
}

function planRevision(revision: number, appData: AppData, reusableChunks: ChunksByCollection): RevisionPlan {
  const chunkEntries: RevisionPlan['chunkEntries'] = [];
  const chunks: Record<string, StoredChunk[]> = {};
  const chunkKeys: Manifest['chunkKeys'] = {};
  for (const name of COLLECTION_NAMES) {
    const collectionChunks = planChunks(name, appData[name], reusableChunks[name] ?? []).map((chunk, chunkIndex) => {
      if ('key' in chunk) return chunk;
      const key = createChunkKey(revision, name, chunkIndex);
      chunkEntries.push([key, chunk.json]);
      return { key, records: chunk.records };
    });
    chunks[name] = collectionChunks;
    chunkKeys[name] = collectionChunks.map(({ key }) => key);
  }
  const manifest = { settings: appData.settings, chunkKeys };
  return { manifestKey: createManifestKey(revision), manifest, chunkEntries, chunks };
}

/** A chunk whose key the store has dropped is written again, instead of being referenced by the next manifest. */
function filterExistingChunks(chunks: ChunksByCollection, existingKeys: readonly string[]): ChunksByCollection {
  const existingKeySet = new Set(existingKeys);
  return Object.fromEntries(
    COLLECTION_NAMES.map((name) => [name, (chunks[name] ?? []).filter(({ key }) => existingKeySet.has(key))]),
  );
}

/** iOS can persist a rejected manifest with a later write, so the chunks stay unless the manifest is removed. */
async function rollBackRevision(store: KeyValueStore, { manifestKey, chunkEntries }: RevisionPlan): Promise<void> {
  await store.removeItem(manifestKey);
  await store.multiRemove(chunkEntries.map(([key]) => key));
}

/** Keys that a failed removal leaves behind do not affect a load, and the next commit removes them. */
function ignoreRemovalError(): void {}

async function writeRevision(store: KeyValueStore, plan: RevisionPlan): Promise<void> {
  try {
    // multiSet throws on an empty batch.
    if (plan.chunkEntries.length > 0) await store.multiSet(plan.chunkEntries);
    // The commit is a single key because multiSet is not atomic on iOS.
    await store.setItem(plan.manifestKey, JSON.stringify(plan.manifest));
  } catch (error) {
    await rollBackRevision(store, plan).catch(ignoreRemovalError);
    throw error;
  }
}

export function createRevisionWriter(store: KeyValueStore): RevisionWriter {
  // Includes failed attempts, whose keys the store may not list, so that no key is ever written twice.
  let lastRevision = 0;

  async function commitRevision(appData: AppData, committedChunks: ChunksByCollection): Promise<ChunksByCollection> {
    const existingKeys = (await store.getAllKeys()).filter(isRepositoryKey);
    lastRevision = Math.max(lastRevision, getHighestRevision(existingKeys));

    // Only in an empty store: above chunks that lost their manifest, it would turn damage into a first launch.
    if (existingKeys.length === 0) {
      const emptyPlan = planEmptyRevision(++lastRevision);
      await writeRevision(store, emptyPlan);
      existingKeys.push(emptyPlan.manifestKey);
    }

    const plan = planRevision(++lastRevision, appData, filterExistingChunks(committedChunks, existingKeys));
    await writeRevision(store, plan);

    const referencedKeys = new Set(Object.values(plan.manifest.chunkKeys).flat());
    const obsoleteKeys = existingKeys.filter((key) => !referencedKeys.has(key));
    await store.multiRemove(obsoleteKeys).catch(ignoreRemovalError);
    return plan.chunks;
  }

  return { commitRevision };
}
