import fc from 'fast-check';

import { findIntegrityViolation } from '@/domain/app-data-integrity';
import { appDataSchema } from '@/domain/schemas';
import { MIGRATION_STEPS } from '@/storage/migrations';
import { serializeRawData } from '@/storage/raw-data';

import { createDemoAppData } from '../../../dev/scenarios/demo-app-data';
import { createLargeAppData } from '../../../dev/scenarios/large-app-data';
import { appDataArbitrary } from '../../../test/arbitraries/app-data';
import { createFakeKeyValueStore } from '../../../test/fakes/fake-key-value-store';
import backupV1 from '../../../test/fixtures/backup-v1.json';
import { NOW } from '../../../test/fixtures/builders';
import { createSampleAppData } from '../../../test/fixtures/sample-app-data';
import storageV1 from '../../../test/fixtures/storage-v1.json';
import { MAX_BACKUP_SIZE_BYTES, parseBackup, serializeBackup } from '../backup-file';
import { serializeCsv } from '../csv-export';

const BACKUP_TEXT = JSON.stringify(backupV1, null, 2);
const SAMPLE_RESULT = { success: true, appData: createSampleAppData() };

/** Returns the fixture's text with `value` at the dot-separated `path`. An undefined `value` removes the field. */
function replaceValue(path, value) {
  const backup = JSON.parse(BACKUP_TEXT);
  const keys = path.split('.');
  keys.slice(0, -1).reduce((parent, key) => parent[key], backup)[keys.at(-1)] = value;
  return JSON.stringify(backup);
}

function listPaths(value) {
  if (value === null || typeof value !== 'object') return [];
  return Object.entries(value).flatMap(([key, child]) => [key, ...listPaths(child).map((path) => `${key}.${path}`)]);
}

function reverseKeys(_key, value) {
  return value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

describe('format 1', () => {
  it('imports the frozen fixture', () => {
    expect(parseBackup(BACKUP_TEXT)).toEqual(SAMPLE_RESULT);
  });

  it('exports the same document as the fixture', () => {
    expect(JSON.parse(serializeBackup(createSampleAppData(), backupV1.exportedAt))).toEqual(backupV1);
  });
});

describe('export then import', () => {
  it('is the identity for any valid data', () => {
    const property = fc.property(appDataArbitrary, (appData) => {
      expect(parseBackup(serializeBackup(appData, NOW))).toEqual({ success: true, appData });
    });
    fc.assert(property, { seed: 1, numRuns: 200 });
  });

  it('is the identity for the demo scenario', () => {
    const appData = createDemoAppData(NOW);

    expect(parseBackup(serializeBackup(appData, NOW))).toEqual({ success: true, appData });
  });

  it('is the identity for the large scenario, within the size limit', () => {
    const appData = createLargeAppData(NOW, 1);
    const text = serializeBackup(appData, NOW);

    expect(new TextEncoder().encode(text).length).toBeLessThan(MAX_BACKUP_SIZE_BYTES);
    expect(parseBackup(text)).toEqual({ success: true, appData });
  });
});

describe('a re-saved backup', () => {
  it.each([
    ['a byte order mark', `\uFEFF${BACKUP_TEXT}`],
    ['CRLF line ends', `${BACKUP_TEXT}\n`.replaceAll('\n', '\r\n')],
    ['tab indentation', JSON.stringify(backupV1, null, '\t')],
    ['another key order', JSON.stringify(backupV1, reverseKeys)],
    ['an unknown field', replaceValue('habits.0.unknownField', true)],
  ])('imports the same with %s', (_description, text) => {
    expect(parseBackup(text)).toEqual(SAMPLE_RESULT);
  });

  it.each(['2026-12-01T00:00:00Z', '2099-01-01T00:00:00.000+05:30'])('keeps the timestamp %s', (at) => {
    expect(parseBackup(replaceValue('resets.0.at', at)).appData.resets[0].at).toBe(at);
  });
});

describe('an unusable file', () => {
  it.each([
    ['is empty', ' \n', 'This file is empty.'],
    ['is truncated', BACKUP_TEXT.slice(0, 900), 'incomplete or damaged'],
    ['has text before the JSON', `// copy\n${BACKUP_TEXT}`, 'incomplete or damaged'],
    ['is an image', '\uFFFDPNG\r\n', 'isn’t a Daymark backup'],
    ['is JSON null', 'null', 'isn’t a Daymark backup'],
    ['is JSON of another app', '{"habits":[]}', 'isn’t a Daymark backup'],
    ['has another format', replaceValue('format', 'other'), 'isn’t a Daymark backup'],
    ['is a CSV export', serializeCsv(createSampleAppData()), 'This is a CSV export'],
    ['has a newer version', '{"format":"daymark-backup","schemaVersion":99}', 'newer version of Daymark'],
    ['has no version', replaceValue('schemaVersion', undefined), 'doesn’t name a version'],
    ['has version 0', replaceValue('schemaVersion', 0), 'doesn’t name a version'],
  ])('names the cause when it %s', (_description, text, expectedError) => {
    expect(parseBackup(text)).toEqual({ success: false, error: expect.stringContaining(expectedError) });
  });

  it('names the cause when it is a raw data export', async () => {
    const text = await serializeRawData(createFakeKeyValueStore(storageV1));

    expect(parseBackup(text).error).toContain('This is a raw data export');
  });
});

describe('an invalid record', () => {
  it.each([
    ['habits.0.name', 'x'.repeat(41), 'the name of habit 1. Use 40 characters or fewer.'],
    ['habits.0.mode', 'Quit', 'the goal of habit 1 (Vaping). It must be “quit” or “cutback”.'],
    ['habits.0.emoji', '💨💨', 'the emoji of habit 1 (Vaping). Choose one emoji.'],
    ['habits.0.dailyCost', '7', 'the daily cost of habit 1 (Vaping). It must be a number.'],
    ['habits.1.dailyLimit', null, 'habit 2 (Beer, "wine"). It is a cut-back habit with no daily limit.'],
    ['resets.1.at', '2027-02-29T10:00:00Z', 'the date of reset 2 (Vaping). It must be a real date and time'],
    ['resets.1.at', '2026-12-01T10:00:00', 'the date of reset 2 (Vaping). It must be a real date and time'],
    ['resets.1.at', '2020-01-01T10:00:00Z', 'reset 2 (Vaping). It is dated before the habit started.'],
    ['resets.1.id', backupV1.resets[0].id, 'reset 2 (Vaping). It is a duplicate of an earlier one.'],
    ['resets.1.note', undefined, 'the note of reset 2 (Vaping). It is missing.'],
    ['resets.1', null, 'reset 2. It holds a value that Daymark doesn’t recognise.'],
    ['useLogs.0.amount', 0, 'the amount of logged use 1 (Beer, "wine"). Enter a whole number from 1 to 999.'],
    ['useLogs.0.habitId', backupV1.habits[0].id, 'logged use 1 (Vaping). Only a cut-back habit can have logged uses.'],
    ['dayOverrides.0.date', '2026-04-31', 'the date of calendar edit 1 (Vaping). It must be a real date,'],
    ['urges.0.intensity', 6, 'the intensity of urge 1 (Vaping). It can’t be more than 5.'],
    ['urges.0.habitId', backupV1.urges[0].id, 'urge 1. It belongs to a habit that isn’t in the file.'],
    ['journalEntries', undefined, 'its list of journal notes. It is missing.'],
    ['settings.lockEnabled', 'no', 'the lock of its settings. It must be true or false.'],
    ['settings', undefined, 'its settings. It is missing.'],
  ])('names the record and the cause when %s is %j', (path, value, expectedError) => {
    expect(parseBackup(replaceValue(path, value))).toEqual({
      success: false,
      error: expect.stringContaining(`This backup has a problem with ${expectedError}`),
    });
  });
});

describe('a damaged backup', () => {
  function expectValidDataOrPlainError(text) {
    const result = parseBackup(text);
    if (result.success) expect(findIntegrityViolation(appDataSchema.parse(result.appData))).toBeNull();
    else expect(result.error).toMatch(/^This (?!.*(?:undefined|\[object|Invalid|expected)).*\.$/s);
  }

  it('is rejected when truncated at any length', () => {
    const property = fc.property(fc.nat(BACKUP_TEXT.length - 1), (length) => {
      expect(parseBackup(BACKUP_TEXT.slice(0, length)).success).toBe(false);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it('never throws after any range of text is replaced', () => {
    const spliceArbitrary = fc.tuple(fc.nat(BACKUP_TEXT.length), fc.nat(20), fc.string({ maxLength: 3 }));
    const property = fc.property(spliceArbitrary, ([index, deleteCount, insertedText]) =>
      expectValidDataOrPlainError(BACKUP_TEXT.slice(0, index) + insertedText + BACKUP_TEXT.slice(index + deleteCount)),
    );
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it('never throws after any value is replaced', () => {
    const valueArbitrary = fc.option(fc.jsonValue(), { nil: undefined });
    const property = fc.property(fc.constantFrom(...listPaths(backupV1)), valueArbitrary, (path, value) =>
      expectValidDataOrPlainError(replaceValue(path, value)),
    );
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

describe('migration on import', () => {
  // A synthetic version 0, in which the urges collection has another name.
  const oldText = BACKUP_TEXT.replaceAll('"schemaVersion": 1', '"schemaVersion": 0').replace('"urges"', '"cravings"');
  const parseOldBackup = (migrateData) => parseBackup(oldText, [{ schemaVersion: 0, migrateData }, ...MIGRATION_STEPS]);

  it('converts an older backup', () => {
    expect(parseOldBackup(({ cravings, ...data }) => ({ ...data, urges: cravings }))).toEqual(SAMPLE_RESULT);
  });

  it('validates the result', () => {
    expect(parseOldBackup((data) => data).error).toContain('its list of urges');
  });

  it('reports a step that throws', () => {
    const result = parseOldBackup(() => {
      throw new Error('Step failed');
    });

    expect(result.error).toContain('couldn’t be converted');
  });
});
