import fc from 'fast-check';

import { buildReset, getTimestampBefore, NOW } from '../../../test/fixtures/builders';
import { buildHistory } from '../../../test/fixtures/history-builder';
import {
  buildStreakSeries,
  calculateStreakStatistics,
  findStreakPoint,
  getStreakDurationAt,
  type ChartRange,
} from '../streak-series';
import { listStreaks } from '../streaks';
import { getEpochMs, getLocalDate } from '../time/timestamp';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../time/units';

function buildStreaks(startDaysAgo: number, resetDaysAgo: number[] = []) {
  const resets = resetDaysAgo.map((days) => buildReset({ at: getTimestampBefore({ days }) }));
  return listStreaks(buildHistory({ startAt: getTimestampBefore({ days: startDaysAgo }) }, { resets }), NOW);
}

function buildSeries(range: ChartRange, startDaysAgo: number, resetDaysAgo: number[] = []) {
  return buildStreakSeries(buildStreaks(startDaysAgo, resetDaysAgo), range, NOW);
}

function listSegmentDayCounts({ segments }: ReturnType<typeof buildSeries>) {
  return segments.map(({ first, last }) => [first.durationMs / MS_PER_DAY, last.durationMs / MS_PER_DAY]);
}

const getEpochMsBefore = (days: number) => getEpochMs(getTimestampBefore({ days }));

describe('buildStreakSeries', () => {
  it('returns to zero at each reset', () => {
    expect(listSegmentDayCounts(buildSeries('all', 67, [62, 47]))).toEqual([
      [0, 5],
      [0, 15],
      [0, 47],
    ]);
  });

  it('starts a clipped streak at its length on the first instant of the range', () => {
    expect(listSegmentDayCounts(buildSeries('30d', 200, [100, 10]))).toEqual([
      [70, 90],
      [0, 10],
    ]);
  });

  it('excludes streaks before the range from resetCount and maxDurationMs', () => {
    expect(buildSeries('1y', 2000, [400, 100])).toMatchObject({ resetCount: 1, maxDurationMs: 300 * MS_PER_DAY });
  });

  it('starts at the start of a habit that is younger than the range', () => {
    expect(buildSeries('1y', 10)).toMatchObject({ startAt: getTimestampBefore({ days: 10 }), endAt: NOW });
  });

  it('spans one day for a habit that started a minute ago', () => {
    const streaks = listStreaks(buildHistory({ startAt: getTimestampBefore({ minutes: 1 }) }), NOW);
    expect(buildStreakSeries(streaks, 'all', NOW)).toMatchObject({
      endAt: getTimestampBefore({ days: -1, minutes: 1 }),
      currentPoint: { durationMs: MS_PER_MINUTE },
    });
  });

  it('includes a reset after now when the clock was set back', () => {
    expect(buildSeries('all', 10, [-2])).toMatchObject({
      endAt: getTimestampBefore({ days: -2 }),
      currentPoint: { durationMs: 0 },
    });
  });

  it('has one dip for every reset of ten years', () => {
    const resetDaysAgoArbitrary = fc.array(fc.integer({ min: 0, max: 3652 }), { maxLength: 600, size: 'max' });
    fc.assert(
      fc.property(resetDaysAgoArbitrary, (resetDaysAgo) => {
        const dips = buildSeries('all', 3652, resetDaysAgo).segments.filter(({ last }) => last.isReset);
        const expectedEpochMs = resetDaysAgo.map(getEpochMsBefore).sort((first, second) => first - second);
        expect(dips.map(({ last }) => last.epochMs)).toEqual(expectedEpochMs);
      }),
      { seed: 1, numRuns: 20 },
    );
  });
});

describe('findStreakPoint', () => {
  const series = buildSeries('30d', 100, [10]);

  it('returns the date and length inside a clipped streak', () => {
    const point = findStreakPoint(series, getEpochMsBefore(20), MS_PER_HOUR);
    expect([getLocalDate(point.at), point.durationMs, point.isReset]).toEqual(['2026-12-21', 80 * MS_PER_DAY, false]);
  });

  it('returns the end of the previous streak within toleranceMs after a reset', () => {
    const point = findStreakPoint(series, getEpochMsBefore(9), MS_PER_DAY);
    expect(point).toMatchObject({ durationMs: 90 * MS_PER_DAY, isReset: true });
  });

  it('returns the current point after now', () => {
    expect(findStreakPoint(series, getEpochMsBefore(-1), 0)).toBe(series.currentPoint);
  });
});

it('includes the current streak in the best and the average', () => {
  expect(calculateStreakStatistics(buildStreaks(66, [61, 46]))).toEqual({
    bestDurationMs: 46 * MS_PER_DAY,
    averageDurationMs: 22 * MS_PER_DAY,
    resetCount: 2,
  });
});

it.each([
  [11, null],
  [6, 4 * MS_PER_DAY],
  [5, 0],
  [2, 3 * MS_PER_DAY],
])('returns the streak length %i days ago, around a reset 5 days ago', (days, expectedDurationMs) => {
  const history = buildHistory({}, { resets: [buildReset({ at: getTimestampBefore({ days: 5 }) })] });
  expect(getStreakDurationAt(history, getTimestampBefore({ days }))).toBe(expectedDurationMs);
});
