import {
  buildAppData,
  buildDayOverride,
  buildHabit,
  buildReset,
  buildUseLog,
  createUniqueId,
} from '../../../test/fixtures/builders';
import { createSampleAppData } from '../../../test/fixtures/sample-app-data';
import { findIntegrityViolation } from '../app-data-integrity';
import { COLLECTION_NAMES } from '../schemas';

describe('findIntegrityViolation', () => {
  it('returns null for valid data', () => {
    expect(findIntegrityViolation(createSampleAppData())).toBeNull();
  });

  it.each(COLLECTION_NAMES)('reports a duplicate key in %s', (collectionName) => {
    const appData = createSampleAppData();
    const records = appData[collectionName];

    expect(findIntegrityViolation({ ...appData, [collectionName]: [...records, { ...records[0] }] })).toEqual({
      rule: 'uniqueKey',
      collectionName,
      recordIndex: records.length,
    });
  });

  it('accepts overrides of two habits on one date', () => {
    const habits = [buildHabit(), buildHabit({ id: createUniqueId() })];
    const dayOverrides = habits.map(({ id }) => buildDayOverride({ habitId: id }));

    expect(findIntegrityViolation(buildAppData({ habits, dayOverrides }))).toBeNull();
  });

  it.each(['resets', 'useLogs', 'dayOverrides', 'urges', 'journalEntries', 'milestonesSeen'])(
    'reports a reference to a missing habit in %s',
    (collectionName) => {
      const appData = createSampleAppData();
      appData[collectionName][0].habitId = createUniqueId();

      expect(findIntegrityViolation(appData)).toEqual({ rule: 'habitExists', collectionName, recordIndex: 0 });
    },
  );

  it.each([
    ['dailyLimit', 'cutbackHasLimit'],
    ['unitLabel', 'cutbackHasUnit'],
  ])('reports a cut-back habit whose %s is null', (fieldName, rule) => {
    const habits = [buildHabit({ mode: 'cutback', [fieldName]: null })];

    expect(findIntegrityViolation(buildAppData({ habits }))?.rule).toBe(rule);
  });

  it('reports a use log of a quit habit', () => {
    const appData = buildAppData({ habits: [buildHabit()], useLogs: [buildUseLog()] });

    expect(findIntegrityViolation(appData)?.rule).toBe('useLogOnCutback');
  });

  it('accepts a use log before the start', () => {
    const useLogs = [buildUseLog({ at: '2020-01-01T12:00:00.000Z' })];

    expect(findIntegrityViolation(buildAppData({ habits: [buildHabit({ mode: 'cutback' })], useLogs }))).toBeNull();
  });

  it.each([
    ['one millisecond before the start', '2027-01-05T00:59:59.999+13:00', 'resetNotBeforeStart'],
    ['before the start with a later wall-clock time', '2027-01-05T01:30:00.000+14:00', 'resetNotBeforeStart'],
    ['at the start', '2027-01-04T12:00:00.000Z', undefined],
    ['after the start on an earlier local date', '2027-01-04T09:00:00.000-08:00', undefined],
  ])('compares instants for a reset %s', (_description, at, expectedRule) => {
    const habits = [buildHabit({ startAt: '2027-01-05T01:00:00.000+13:00' })];

    expect(findIntegrityViolation(buildAppData({ habits, resets: [buildReset({ at })] }))?.rule).toBe(expectedRule);
  });
});
