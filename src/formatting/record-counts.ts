import type { NumberFormatter } from './number-formatter';

const RECORD_NOUNS = [
  ['habits', 'habit'],
  ['resets', 'reset'],
  ['useLogs', 'logged use'],
  ['dayOverrides', 'marked day'],
  ['urges', 'urge'],
  ['journalEntries', 'note'],
] as const;

type CountedCollections = Partial<Record<(typeof RECORD_NOUNS)[number][0], readonly unknown[]>>;

/** Returns a text such as `5 resets` for each collection that has records. */
export function formatRecordCounts(collections: CountedCollections, { formatCount }: NumberFormatter): string[] {
  return RECORD_NOUNS.flatMap(([name, noun]) => {
    const recordCount = collections[name]?.length ?? 0;
    return recordCount > 0 ? [formatCount(recordCount, noun)] : [];
  });
}
