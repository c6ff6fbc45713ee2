import { buildHabit } from '../../../test/fixtures/builders';
import { getDailyLimit, isOverLimit, sumDailyLimits } from '../daily-limit';

const habit = buildHabit({
  mode: 'cutback',
  dailyLimit: 1,
  previousLimits: [
    { untilDate: '2027-01-03', dailyLimit: 100 },
    { untilDate: '2027-01-05', dailyLimit: 10 },
  ],
});

it.each([
  ['1999-12-31', 100],
  ['2027-01-03', 100],
  ['2027-01-04', 10],
  ['2027-01-05', 10],
  ['2027-01-06', 1],
])('applies on %s a limit of %i', (date, expectedLimit) => {
  expect(getDailyLimit(habit, date)).toBe(expectedLimit);
});

it.each([
  ['2027-01-01', 0, 0],
  ['2027-01-01', 2, 200],
  ['2027-01-01', 9, 324],
  ['2027-01-05', 3, 12],
  ['2027-02-01', 3, 3],
])('sums the limits from %s over %i days to %i', (firstDate, dayCount, expectedSum) => {
  expect(sumDailyLimits(habit, firstDate, dayCount)).toBe(expectedSum);
});

it('is over the limit only above it', () => {
  expect([10, 11].map((amount) => isOverLimit(habit, '2027-01-04', amount))).toEqual([false, true]);
});

it('gives a quit habit no limit, whatever its previousLimits', () => {
  const quitHabit = { ...habit, mode: 'quit' };
  expect(getDailyLimit(quitHabit, '2027-01-04')).toBeNull();
  expect(isOverLimit(quitHabit, '2027-01-04', 999)).toBe(false);
});
