import { Buffer } from 'node:buffer';

import type { KeyValueStore } from '@/storage/key-value-store';

/** Android writes a row above this size and then cannot read it. */
const MAX_READABLE_ROW_BYTES = 2 * 1024 * 1024;

interface WriteFailure {
  /** The number of key writes and removals that succeed first. Defaults to 0. */
  afterOperationCount?: number;
  /** Whether the first failing operation still takes effect, as on iOS, which caches a value before it persists it. */
  shouldApply?: boolean;
  /** Whether only one operation fails. By default every later one fails too, as when the process is killed. */
  isTransient?: boolean;
}

export interface FakeKeyValueStore extends KeyValueStore {
  /** The stored values. Direct access bypasses failures and counters. */
  readonly values: Map<string, string>;
  /** Makes key writes and removals reject until `clearFailures`. A batch stops at its failing key, half applied. */
  failWrites(failure?: WriteFailure): void;
  /** Makes reads of `keys` reject until `clearFailures`. Without `keys`, every read rejects, `getAllKeys` included. */
  failReads(keys?: readonly string[]): void;
  clearFailures(): void;
  /** Returns the UTF-8 size of all keys and values written so far. */
  getWrittenByteCount(): number;
  /** Returns the number of key writes and removals applied so far. */
  getWriteOperationCount(): number;
}

export function createFakeKeyValueStore(initialValues: Record<string, string> = {}): FakeKeyValueStore {
  const values = new Map(Object.entries(initialValues));
  let writeFailure: Required<WriteFailure> | null = null;
  let unreadableKeys: readonly string[] | 'all' = [];
  let writtenByteCount = 0;
  let writeOperationCount = 0;

  function readKey(key: string): string | null {
    if (unreadableKeys === 'all' || unreadableKeys.includes(key)) throw new Error(`Read failed: key=${key}`);
    const value = values.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > MAX_READABLE_ROW_BYTES) {
      throw new Error(`Row too big to fit into CursorWindow: key=${key}`);
    }
    return value;
  }

  function applyWrite(key: string, value: string | null): void {
    writeOperationCount += 1;
    if (value === null) {
      values.delete(key);
      return;
    }
    values.set(key, value);
    writtenByteCount += Buffer.byteLength(key) + Buffer.byteLength(value);
  }

  /** A null `value` removes `key`. */
  function writeKey(key: string, value: string | null): void {
    if (writeFailure?.afterOperationCount === 0) {
      if (writeFailure.shouldApply) applyWrite(key, value);
      writeFailure = writeFailure.isTransient ? null : { ...writeFailure, shouldApply: false };
      throw new Error(`Write failed: key=${key}`);
    }
    if (writeFailure) writeFailure.afterOperationCount -= 1;
    applyWrite(key, value);
  }

  return {
    values,
    async getAllKeys() {
      if (unreadableKeys === 'all') throw new Error('Read failed: getAllKeys');
      return [...values.keys()];
    },
    getItem: async (key) => readKey(key),
    multiGet: async (keys) => keys.map((key) => [key, readKey(key)] as const),
    setItem: async (key, value) => writeKey(key, value),
    removeItem: async (key) => writeKey(key, null),
    async multiSet(entries) {
      if (entries.length === 0) throw new Error('multiSet requires at least one entry');
      for (const [key, value] of entries) writeKey(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) writeKey(key, null);
    },
    failWrites({ afterOperationCount = 0, shouldApply = false, isTransient = false } = {}) {
      writeFailure = { afterOperationCount, shouldApply, isTransient };
    },
    failReads(keys) {
      unreadableKeys = keys ?? 'all';
    },
    clearFailures() {
      writeFailure = null;
      unreadableKeys = [];
    },
    getWrittenByteCount: () => writtenByteCount,
    getWriteOperationCount: () => writeOperationCount,
  };
}
