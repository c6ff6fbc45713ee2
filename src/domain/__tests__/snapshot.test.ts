import fc from 'fast-check';

import {
  buildDayOverride,
  buildHabit,
  buildReset,
  buildUseLog,
  getTimestampBefore,
  NOW,
} from '../../../test/fixtures/builders';
import snapshotV1 from '../../../test/fixtures/snapshot-v1.json';
import { buildHabitHistory } from '../habit-history';
import { summarizeHabit } from '../habit-summary';
import { buildSnapshot, buildSnapshotHabit } from '../snapshot';
import { createTimestamp, getEpochMs, getLocalDate } from '../time/timestamp';
import { MS_PER_DAY } from '../time/units';

const NOW_MS = getEpochMs(NOW);
const NO_RECORDS = { resets: [], useLogs: [], dayOverrides: [] };
const WINE_ID = '00000000-0000-4000-8000-000000000002';

function createSnapshotHabit(habit, records = NO_RECORDS, now = NOW) {
  return buildSnapshotHabit(buildHabitHistory(habit, records), now);
}

function createFixtureSnapshot(isLockEnabled) {
  const vaping = buildHabit({ startAt: getTimestampBefore({ days: 47, hours: 13 }) });
  const wine = buildHabit({ id: WINE_ID, name: 'Wine', emoji: '🍷', color: '#B377FF', mode: 'cutback' });
  const resets = [{ days: 5 }, { hours: 9 }].map((age) =>
    buildReset({ habitId: WINE_ID, at: getTimestampBefore(age) }),
  );
  return buildSnapshot({
    habits: [createSnapshotHabit(vaping), createSnapshotHabit(wine, { ...NO_RECORDS, resets })],
    mergedEventIds: ['00000000-0000-4000-a000-000000000001'],
    isLockEnabled,
  });
}

/** The lookup of HabitCounter.swift and SnapshotHabit.kt. */
function lookUpGrade({ grade, gradeChanges }, epochMs) {
  return gradeChanges.findLast(({ atMs }) => atMs <= epochMs)?.grade ?? grade;
}

describe('buildSnapshot', () => {
  it('produces the fixture that Swift decodes', () => {
    expect(createFixtureSnapshot(false)).toEqual(snapshotV1);
  });

  it('replaces only names and emoji when the lock is on', () => {
    expect(createFixtureSnapshot(true).habits).toEqual([
      { ...snapshotV1.habits[0], name: 'Habit 1', emoji: null },
      { ...snapshotV1.habits[1], name: 'Habit 2', emoji: null },
    ]);
  });
});

describe('buildSnapshotHabit', () => {
  it('measures the first milestone from the streak start', () => {
    expect(createSnapshotHabit(buildHabit({ startAt: NOW })).milestones[0]).toEqual({
      quantity: 1,
      unit: 'day',
      fromMs: NOW_MS,
      atMs: NOW_MS + MS_PER_DAY,
    });
  });

  it('lists the next milestone first, measured from the previous one', () => {
    expect(createSnapshotHabit(buildHabit()).milestones[0]).toEqual({
      quantity: 2,
      unit: 'week',
      fromMs: NOW_MS - 3 * MS_PER_DAY,
      atMs: NOW_MS + 4 * MS_PER_DAY,
    });
  });

  it('schedules Conquered at the 5-year milestone', () => {
    const { conqueredAtMs, milestones } = createSnapshotHabit(
      buildHabit({ startAt: getTimestampBefore({ days: 1824 }) }),
    );
    expect([conqueredAtMs, milestones[0].atMs]).toEqual([NOW_MS + MS_PER_DAY, NOW_MS + MS_PER_DAY]);
  });

  it('schedules the first rise from F at local midnight', () => {
    expect(createSnapshotHabit(buildHabit({ startAt: NOW }))).toMatchObject({
      grade: 'F',
      gradeChanges: [{ atMs: getEpochMs('2027-01-11T00:00:00.000-05:00'), grade: 'A+' }],
    });
  });

  it('schedules the grade of summarizeHabit for any instant of the next 120 days', () => {
    const utcOffsetArbitrary = fc.integer({ min: -48, max: 56 }).map((quarterHourCount) => quarterHourCount * 15);
    // Some records are dated after `now`, as when the clock is set back.
    const timestampArbitrary = fc
      .tuple(fc.noBias(fc.integer({ min: -100 * MS_PER_DAY, max: 3 * MS_PER_DAY })), utcOffsetArbitrary)
      .map(([durationMs, utcOffsetMinutes]) => createTimestamp(NOW_MS + durationMs, utcOffsetMinutes));
    const inputArbitrary = fc.record({
      startAt: timestampArbitrary,
      resets: fc.array(timestampArbitrary.map((at) => buildReset({ at }))),
      useLogs: fc.array(
        timestampArbitrary.map((at) => buildUseLog({ at, amount: 2 })),
        { maxLength: 120, size: 'max' },
      ),
      dayOverrides: fc.array(timestampArbitrary.map((at) => buildDayOverride({ date: getLocalDate(at) }))),
      utcOffsetMinutes: utcOffsetArbitrary,
      delaysMs: fc.array(fc.noBias(fc.integer({ min: 0, max: 120 * MS_PER_DAY })), { minLength: 30 }),
    });

    fc.assert(
      fc.property(inputArbitrary, ({ startAt, resets, utcOffsetMinutes, delaysMs, ...otherRecords }) => {
        const habit = buildHabit({ mode: 'cutback', startAt });
        const records = { ...otherRecords, resets: resets.filter(({ at }) => getEpochMs(at) >= getEpochMs(startAt)) };
        const snapshotHabit = createSnapshotHabit(habit, records, createTimestamp(NOW_MS, utcOffsetMinutes));
        const boundaryInstants = snapshotHabit.gradeChanges.flatMap(({ atMs }) => [atMs - 1, atMs]);

        for (const epochMs of [...delaysMs.map((delayMs) => NOW_MS + delayMs), ...boundaryInstants]) {
          const expectedGrade = summarizeHabit(habit, records, createTimestamp(epochMs, utcOffsetMinutes)).grade;
          expect(lookUpGrade(snapshotHabit, epochMs)).toBe(expectedGrade);
        }
      }),
      { seed: 120, numRuns: 150 },
    );
  });
});
