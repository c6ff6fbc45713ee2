import { buildDayOverride, buildUseLog, getTimestampBefore } from '../../../test/fixtures/builders';
import { buildHistory } from '../../../test/fixtures/history-builder';
import type { Habit } from '../schemas';
import { buildUsageSeries } from '../usage-series';

const TODAY = '2027-01-10';

function buildCutbackHistory(startDaysAgo: number, uses: [days: number, amount: number][], habit: Partial<Habit> = {}) {
  const useLogs = uses.map(([days, amount]) => buildUseLog({ at: getTimestampBefore({ days }), amount }));
  return buildHistory({ mode: 'cutback', startAt: getTimestampBefore({ days: startDaysAgo }), ...habit }, { useLogs });
}

it('has one bucket per date from the start date to today', () => {
  const { buckets } = buildUsageSeries(
    buildCutbackHistory(2, [
      [5, 9],
      [2, 1],
      [2, 3],
      [0, 2],
    ]),
    '30d',
    TODAY,
  );
  expect(buckets.map(({ firstDate, averageAmount }) => [firstDate, averageAmount])).toEqual([
    ['2027-01-08', 4],
    ['2027-01-09', 0],
    [TODAY, 2],
  ]);
});

it('uses the limit that was in force on each date', () => {
  const previousLimits = [{ untilDate: '2027-01-08', dailyLimit: 5 }];
  const series = buildUsageSeries(
    buildCutbackHistory(
      2,
      [
        [2, 4],
        [1, 4],
      ],
      { previousLimits },
    ),
    '30d',
    TODAY,
  );
  expect(series.buckets.map(({ averageLimit }) => averageLimit)).toEqual([5, 3, 3]);
  expect(series.overLimitDayCount).toBe(1);
});

it('counts a use log dated after today as today', () => {
  expect(buildUsageSeries(buildCutbackHistory(0, [[-1, 2]]), 'all', TODAY).buckets).toEqual([
    { firstDate: TODAY, lastDate: TODAY, averageAmount: 2, averageLimit: 3 },
  ]);
});

it('averages a year by completed weeks', () => {
  const { buckets } = buildUsageSeries(
    buildCutbackHistory(500, [
      [7, 10],
      [1, 4],
      [0, 9],
    ]),
    '1y',
    TODAY,
  );
  expect(buckets.at(-1)).toEqual({
    firstDate: '2027-01-03',
    lastDate: '2027-01-09',
    averageAmount: 2,
    averageLimit: 3,
  });
});

it('averages a short oldest bucket over its own dates', () => {
  const { buckets } = buildUsageSeries(buildCutbackHistory(72, [[72, 4]]), 'all', TODAY);
  expect(buckets[0]).toEqual({ firstDate: '2026-10-30', lastDate: '2026-10-31', averageAmount: 2, averageLimit: 3 });
});

it.each([59, 60, 420, 421, 3652, 12_345])('has at most 60 buckets for %i days', (dayCount) => {
  expect(buildUsageSeries(buildCutbackHistory(dayCount, []), 'all', TODAY).buckets.length).toBeLessThanOrEqual(60);
});

it('does not count a date that was marked clean as over the limit', () => {
  const history = buildHistory(
    { mode: 'cutback' },
    { useLogs: [buildUseLog({ amount: 9 })], dayOverrides: [buildDayOverride()] },
  );

  expect(buildUsageSeries(history, '30d', TODAY).overLimitDayCount).toBe(0);
});
