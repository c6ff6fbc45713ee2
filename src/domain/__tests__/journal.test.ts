import { buildJournalEntry } from '../../../test/fixtures/builders';
import { listJournalItems, searchJournal } from '../journal';

const listItems = (timestamps: string[]) =>
  listJournalItems(timestamps.map((at) => buildJournalEntry({ at, text: at })));

it('lists entries newest first under their month', () => {
  const timestamps = ['2026-01-31T23:00:00.000-05:00', '2027-01-02T08:00:00.000Z', '2027-01-09T08:00:00.000Z'];
  expect(
    listItems(timestamps).map((item) => (item.type === 'month' ? item.date.slice(0, 7) : item.entry.text)),
  ).toEqual(['2027-01', timestamps[2], timestamps[1], '2026-01', timestamps[0]]);
});

it('has unique keys when travel splits a month', () => {
  const items = listItems([
    '2027-01-01T08:00:00.000+13:00',
    '2026-12-31T20:00:00.000-10:00',
    '2027-01-02T08:00:00.000Z',
  ]);
  expect(new Set(items.map(({ key }) => key)).size).toBe(6);
});

it.each([
  [' ', ['Ran in the park.', 'Café (decaf).']],
  ['PARK ran', ['Ran in the park.']],
  ['cafe\u0301 (', ['Café (decaf).']],
  ['park decaf', []],
])('finds the entries with every word of %j', (query, expectedTexts) => {
  const entries = ['Ran in the park.', 'Café (decaf).'].map((text) => buildJournalEntry({ text }));
  expect(searchJournal(entries, query).map(({ text }) => text)).toEqual(expectedTexts);
});
