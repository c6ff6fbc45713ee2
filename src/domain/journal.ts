import type { JournalEntry } from './schemas';
import { normalizeLabel } from './text';
import type { LocalDate } from './time/local-date';
import { getLocalDate, sortByInstant } from './time/timestamp';

export type JournalItem =
  { type: 'month'; key: string; date: LocalDate } | { type: 'entry'; key: string; entry: JournalEntry };

/** Returns the entries that contain every word of `query`, ignoring case. */
export function searchJournal(entries: readonly JournalEntry[], query: string): readonly JournalEntry[] {
  const words = normalizeLabel(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return entries;
  return entries.filter(({ text }) => {
    const normalizedText = normalizeLabel(text);
    return words.every((word) => normalizedText.includes(word));
  });
}

/** Returns the entries newest first, with a month item before each run of entries from one month. */
export function listJournalItems(entries: readonly JournalEntry[]): JournalItem[] {
  const items: JournalItem[] = [];
  let previousMonth = '';
  for (const entry of sortByInstant(entries).reverse()) {
    const date = getLocalDate(entry.at);
    const month = date.slice(0, 7);
    // After travel a month can have two runs, so the month alone is not a unique key.
    if (month !== previousMonth) items.push({ type: 'month', key: `month:${entry.id}`, date });
    items.push({ type: 'entry', key: entry.id, entry });
    previousMonth = month;
  }
  return items;
}
