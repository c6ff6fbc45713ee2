import type { CollectionName } from '@/domain/schemas';

/** Consecutive records of one collection, stored as a JSON array under `key`. */
export interface StoredChunk {
  key: string;
  records: readonly unknown[];
}

export type ChunksByCollection = Readonly<Record<string, readonly StoredChunk[]>>;

/** A chunk that is not in the store yet. */
interface UnsavedChunk {
  json: string;
  records: readonly unknown[];
}

/** Consecutive records. `key` is set when a stored chunk holds exactly these records. */
interface Segment {
  key?: string;
  records: readonly unknown[];
}

const MAX_RECORD_COUNT = 500;
const MAX_JOURNAL_RECORD_COUNT = 50;
// Android cannot read a row above 2 MB, and a UTF-16 code unit takes at most 3 bytes of UTF-8.
const MAX_JSON_LENGTH = 600_000;

function isChunkAtIndex(chunk: StoredChunk, records: readonly unknown[], startIndex: number): boolean {
  return chunk.records.every((record, offset) => record === records[startIndex + offset]);
}

/** Finds each stored chunk wherever it now starts, so that an insertion or deletion does not shift later chunks. */
function splitIntoSegments(
  records: readonly unknown[],
  storedChunks: readonly StoredChunk[],
  maxRecordCount: number,
): Segment[] {
  const chunksByFirstRecord = new Map(storedChunks.map((chunk) => [chunk.records[0], chunk]));
  const findChunkAtIndex = (index: number): StoredChunk | undefined => {
    const chunk = chunksByFirstRecord.get(records[index]);
    return chunk && isChunkAtIndex(chunk, records, index) ? chunk : undefined;
  };
  const readChangedSegment = (startIndex: number): Segment => {
    const maxEndIndex = Math.min(records.length, startIndex + maxRecordCount);
    let endIndex = startIndex + 1;
    while (endIndex < maxEndIndex && !findChunkAtIndex(endIndex)) endIndex += 1;
    return { records: records.slice(startIndex, endIndex) };
  };

  const segments: Segment[] = [];
  for (let index = 0; index < records.length;) {
    const segment = findChunkAtIndex(index) ?? readChangedSegment(index);
    segments.push(segment);
    index += segment.records.length;
  }
  return segments;
}

/** Joins neighbours that fit in one chunk. Without this, every appended record would get a key of its own. */
function mergeSmallSegments(segments: readonly Segment[], maxRecordCount: number): Segment[] {
  const mergedSegments: Segment[] = [];
  for (const segment of segments) {
    const previous = mergedSegments.at(-1);
    if (previous && previous.records.length + segment.records.length <= maxRecordCount) {
      mergedSegments[mergedSegments.length - 1] = { records: previous.records.concat(segment.records) };
    } else {
      mergedSegments.push(segment);
    }
  }
  return mergedSegments;
}

function serializeRecords(records: readonly unknown[]): UnsavedChunk[] {
  const json = JSON.stringify(records);
  if (json.length <= MAX_JSON_LENGTH) return [{ json, records }];
  if (records.length === 1) throw new Error(`Record too large: length=${json.length}, maxLength=${MAX_JSON_LENGTH}`);
  const middleIndex = Math.ceil(records.length / 2);
  return [...serializeRecords(records.slice(0, middleIndex)), ...serializeRecords(records.slice(middleIndex))];
}

/** Divides `records` into chunks, in order. Reuses each of `storedChunks` whose records are unchanged by reference. */
export function planChunks(
  collectionName: CollectionName,
  records: readonly unknown[],
  storedChunks: readonly StoredChunk[],
): (StoredChunk | UnsavedChunk)[] {
  const maxRecordCount = collectionName === 'journalEntries' ? MAX_JOURNAL_RECORD_COUNT : MAX_RECORD_COUNT;
  const segments = mergeSmallSegments(splitIntoSegments(records, storedChunks, maxRecordCount), maxRecordCount);
  return segments.flatMap<StoredChunk | UnsavedChunk>(({ key, records: segmentRecords }) =>
    key === undefined ? serializeRecords(segmentRecords) : { key, records: segmentRecords },
  );
}
