import { buildReset, buildUseLog, getTimestampBefore, NOW } from '../../../test/fixtures/builders';
import { buildHistory } from '../../../test/fixtures/history-builder';
import { calculateUsage } from '../usage';

const TODAY = '2027-01-10';
const CUTBACK_HABIT = { mode: 'cutback', dailyLimit: 3, startAt: getTimestampBefore({ days: 10 }) };

function calculateUsageOf(amountByDaysAgo) {
  const useLogs = Object.entries(amountByDaysAgo).map(([days, amount]) =>
    buildUseLog({ at: getTimestampBefore({ days: Number(days) }), amount }),
  );
  return calculateUsage(buildHistory(CUTBACK_HABIT, { useLogs }), TODAY);
}

it('returns null for a quit habit', () => {
  expect(calculateUsage(buildHistory(), TODAY)).toBeNull();
});

it('averages over completed days and reports today separately', () => {
  expect(calculateUsageOf({ 0: 2, 1: 3, 10: 2 })).toMatchObject({
    todayAmount: 2,
    todayLimit: 3,
    amountSum: 5,
    limitSum: 30,
    averageDailyAmount: 0.5,
  });
});

it('has no average before the first completed day', () => {
  expect(calculateUsage(buildHistory({ ...CUTBACK_HABIT, startAt: NOW }), TODAY).averageDailyAmount).toBeNull();
});

it('includes a date before the start only when its status is known', () => {
  expect(calculateUsageOf({ 11: 3, 12: 4 })).toMatchObject({ amountSum: 4, limitSum: 33 });
});

it.each([
  [{}, 10],
  [{ 0: 3 }, 10],
  [{ 0: 4 }, 0],
  [{ 1: 4 }, 0],
  [{ 4: 4, 8: 4 }, 3],
  [{ 15: 4 }, 10],
])('with amounts %j by days ago counts %i days within the limit', (amountByDaysAgo, expectedDayCount) => {
  expect(calculateUsageOf(amountByDaysAgo).withinLimitDayCount).toBe(expectedDayCount);
});

it('restarts the days within the limit after a reset', () => {
  const history = buildHistory(CUTBACK_HABIT, { resets: [buildReset({ at: getTimestampBefore({ days: 3 }) })] });
  expect(calculateUsage(history, TODAY).withinLimitDayCount).toBe(2);
});
