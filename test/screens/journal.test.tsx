import { screen } from '@testing-library/react-native';

import type { JournalEntry } from '@/domain/schemas';

import { buildJournalEntry, getTimestampBefore, NOW } from '../fixtures/builders';
import { renderHabitDetail } from '../setup/render-app';
import { doublePress, enterText, press, pressAndroidBack } from '../setup/user-actions';

const DRAFT = 'A long walk helped.';

async function openJournal(journalEntries: JournalEntry[] = [], settings = {}) {
  const app = await renderHabitDetail({}, { journalEntries, settings });
  await press(/^Journal/);
  return app;
}

async function writeDraft(text: string, settings = {}) {
  const app = await openJournal([], settings);
  await press('Write your first note');
  await enterText('Note', text);
  return app;
}

const buildEntries = (entryCount: number) =>
  Array.from({ length: entryCount }, (_, days) =>
    buildJournalEntry({ at: getTimestampBefore({ days }), text: `Entry ${days}` }),
  );

it('saves a trimmed note at the current time and lists it with its streak day', async () => {
  const app = await writeDraft(` ${DRAFT}\n`);

  await press('Save note');

  expect(screen.getByRole('button', { name: /A long walk/ })).toHaveTextContent(/Day 10/);
  expect((await app.loadStoredAppData()).journalEntries).toMatchObject([{ text: DRAFT, at: NOW }]);
});

it('saves one note and stays in the journal after a double tap on Save', async () => {
  const app = await writeDraft(DRAFT);

  await doublePress('Save note');

  expect(screen.getByRole('heading', { name: 'Journal' })).toBeOnTheScreen();
  expect((await app.loadStoredAppData()).journalEntries).toHaveLength(1);
});

it('groups notes by month, newest first', async () => {
  await openJournal([
    buildJournalEntry({ at: getTimestampBefore({ days: 10 }), text: 'Entry 10' }),
    buildJournalEntry({ at: getTimestampBefore({ days: 1 }), text: 'Entry 1' }),
  ]);

  expect(screen.getAllByText(/^(Entry \d+|\w+ \d{4})$/).map(({ props }) => props.children)).toEqual([
    'January 2027',
    'Entry 1',
    'December 2026',
    'Entry 10',
  ]);
});

it('keeps the date of an edited note', async () => {
  const entry = buildJournalEntry();
  const app = await openJournal([entry]);

  await press(/Slept well/);
  await enterText('Note', DRAFT);
  await press('Save note');

  expect((await app.loadStoredAppData()).journalEntries).toEqual([{ ...entry, text: DRAFT }]);
});

it('offers no Undo after saving an unchanged note', async () => {
  await openJournal([buildJournalEntry()]);

  await press(/Slept well/);
  await press('Save note');

  expect(screen.getByRole('heading', { name: 'Journal' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

it('restores a deleted note with Undo', async () => {
  await openJournal([buildJournalEntry()]);
  await press(/Slept well/);
  await press('Delete note');
  expect(screen.getByText('No notes yet')).toBeOnTheScreen();

  await press('Undo');

  expect(screen.getByText('Slept well.')).toBeOnTheScreen();
});

it.each([
  ['blank', ' \n', 'Write something first.'],
  ['5,001-character', 'a'.repeat(5001), 'Use 5000 characters or fewer.'],
])('rejects a %s note and keeps its text', async (_, text, expectedMessage) => {
  await writeDraft(text);

  await press('Save note');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note').props.value).toBe(text);
});

it('shows a counter of code points only near the limit', async () => {
  await writeDraft(DRAFT);
  expect(screen.queryByText(/of 5000/)).toBeNull();

  await enterText('Note', '😀'.repeat(4500));

  expect(screen.getByText('4500 of 5000')).toBeOnTheScreen();
});

it('keeps a draft after an accidental Back', async () => {
  await writeDraft(DRAFT);

  await pressAndroidBack();
  await press('Keep editing');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue(DRAFT);
});

it('discards a draft after confirmation', async () => {
  await writeDraft(DRAFT);

  await press('Close');
  await press('Discard');

  expect(screen.getByText('No notes yet')).toBeOnTheScreen();
});

it.each([false, true])('keeps a draft overnight in the background with lockEnabled=%s', async (lockEnabled) => {
  const app = await writeDraft(DRAFT, { lockEnabled });

  await app.resumeAt(getTimestampBefore({ hours: -18 }));

  expect(screen.getByLabelText('Note')).toHaveDisplayValue(DRAFT);
});

it('has no search box for a few notes', async () => {
  await openJournal(buildEntries(7));

  expect(screen.queryByLabelText('Search notes')).toBeNull();
});

it('lists only the notes that match the search', async () => {
  await openJournal(buildEntries(8));

  await enterText('Search notes', 'entry 3');

  expect(screen.getByText(/^Entry/)).toHaveTextContent('Entry 3');
});

it('lists the notes again after a search without results is cleared', async () => {
  await openJournal(buildEntries(8));
  await enterText('Search notes', 'absent');
  expect(screen.getByText('No notes match')).toBeOnTheScreen();

  await press('Clear search');

  expect(screen.getByText('Entry 0')).toBeOnTheScreen();
});

it('saves an open note that was undone in the meantime', async () => {
  const app = await openJournal();
  await press('Add note');
  await enterText('Note', DRAFT);
  await press('Save note');
  await press(new RegExp(DRAFT));
  await press('Undo');

  await press('Save note');

  expect((await app.loadStoredAppData()).journalEntries).toMatchObject([{ text: DRAFT }]);
});

it('restores a note that was deleted with a double tap', async () => {
  const app = await openJournal([buildJournalEntry({ text: DRAFT })]);
  await press(new RegExp(DRAFT));
  await doublePress('Delete note');

  await press('Undo');

  expect((await app.loadStoredAppData()).journalEntries).toHaveLength(1);
});
