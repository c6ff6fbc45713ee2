import fc from 'fast-check';
import Papa from 'papaparse';

import { COLLECTION_NAMES } from '@/domain/schemas';

import { appDataArbitrary } from '../../../test/arbitraries/app-data';
import {
  buildAppData,
  buildDayOverride,
  buildHabit,
  buildJournalEntry,
  buildReset,
} from '../../../test/fixtures/builders';
import { createSampleAppData } from '../../../test/fixtures/sample-app-data';
import { serializeCsv } from '../csv-export';

/** Returns the rows after the header. */
function exportRows(appData) {
  const { data, errors } = Papa.parse(serializeCsv(appData), { delimiter: ',', newline: '\r\n' });
  expect(errors).toEqual([]);
  return data.slice(1);
}

describe('serializeCsv', () => {
  it('writes a byte order mark and only the header when there are no habits', () => {
    expect(serializeCsv(buildAppData())).toBe('\uFEFFhabit,type,at,details');
  });

  it.each([
    [
      'Beer, "wine"',
      'habit',
      '2026-12-30T07:36:00.000-05:00',
      'Cut back to 2 glasses a day | Earlier limits: 3 until 2027-01-01 | Category: alcohol | Daily cost: 4.50 USD',
    ],
    ['Late-night scrolling', 'habit', '2021-04-08T03:00:00.000-04:00', 'Quit | Category: other | Archived'],
    [
      'Vaping',
      'reset',
      '2026-11-24T20:19:00.000-05:00',
      'Logged in the app | Triggers: Stress, Payday | Note: Long day,\nthen the café',
    ],
    ['Beer, "wine"', 'use', '2027-01-02T21:00:00.000-05:00', 'Amount: 3 | Unit: glasses'],
    ['Vaping', 'day_override', '2026-11-03T00:00:00.000-05:00', 'Day marked as clean'],
    ['Vaping', 'urge', '2026-12-01T15:10:00.000-05:00', 'Intensity: 4 of 5 | Passed | Used Craving SOS'],
    ['Vaping', 'journal', '2026-12-24T21:12:00.000-05:00', "'=1 month! It’s getting easier."],
    ['Vaping', 'milestone', '2026-12-24T21:00:00.000-05:00', 'Milestone seen: 1 day'],
    ['Vaping', 'milestone', '2026-12-24T21:00:00.000-05:00', 'Milestone seen: 2 weeks'],
  ])('writes a readable row for %s of type %s', (...expectedRow) => {
    expect(exportRows(createSampleAppData())).toContainEqual(expectedRow);
  });

  it('orders rows by instant, not by text', () => {
    const timestamps = ['2027-01-06T01:00:00.000+13:00', '2027-01-05T09:00:00.000-08:00'];
    const resets = timestamps.map((at) => buildReset({ at })).reverse();
    const rows = exportRows(buildAppData({ habits: [buildHabit()], resets }));

    expect(rows.slice(1).map(([, , at]) => at)).toEqual(timestamps);
  });

  it('orders an override after the previous evening and before the records of its date', () => {
    const resets = ['2027-01-04T23:30:00.000-05:00', '2027-01-05T00:30:00.000-05:00'].map((at) => buildReset({ at }));
    const dayOverrides = [buildDayOverride({ date: '2027-01-05' })];
    const rows = exportRows(buildAppData({ habits: [buildHabit()], resets, dayOverrides }));

    expect(rows.map(([, type]) => type)).toEqual(['habit', 'reset', 'day_override', 'reset']);
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '\r=1', '\n=1', ' =1', '＝1', '=1+1\nsecond line'])(
    'escapes the formula %j in a name and in a note',
    (text) => {
      const journalEntries = [buildJournalEntry({ text })];
      const [, [name, , , details]] = exportRows(
        buildAppData({ habits: [buildHabit({ name: text })], journalEntries }),
      );

      expect([name, details]).toEqual([`'${text}`, `'${text}`]);
    },
  );

  it('throws instead of omitting a record whose habit is missing', () => {
    expect(() => serializeCsv(buildAppData({ resets: [buildReset()] }))).toThrow('Missing habit');
  });
});

describe('serializeCsv for any valid data', () => {
  function assertProperty(assertRows) {
    fc.assert(
      fc.property(appDataArbitrary, (appData) => assertRows(exportRows(appData), appData)),
      { seed: 1 },
    );
  }

  it('parses back to one row of four fields per record', () => {
    assertProperty((rows, appData) => {
      const records = COLLECTION_NAMES.filter((name) => name !== 'triggerTags').flatMap((name) => appData[name]);
      expect(rows.map((row) => row.length)).toEqual(records.map(() => 4));
    });
  });

  it('is in time order', () => {
    assertProperty((rows) => {
      const instants = rows.map(([, , at]) => Date.parse(at));
      expect(instants).toEqual([...instants].sort((first, second) => first - second));
    });
  });

  it('has no cell that starts a formula', () => {
    assertProperty((rows) => {
      expect(rows.flat().filter((cell) => /^[=+\-@]/.test(cell.trimStart()))).toEqual([]);
    });
  });
});
