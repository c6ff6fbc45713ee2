import { calculateMoneySavedCents, convertToCents } from '../money';

it.each([
  [0.07, 7],
  [1.15, 115],
  [4.35, 435],
  [99_999.99, 9_999_999],
])('converts %d to %i cents', (amount, expectedCents) => {
  expect(convertToCents(amount)).toBe(expectedCents);
});

it.each([
  ['multiplies the cost by the clean days of a quit habit', 0.1, 3, null, 30],
  ['returns 0 without a cost', null, 3, null, 0],
  ['saves the unused fraction of the limits', 10, 4, { amountSum: 2, limitSum: 8 }, 3000],
  ['saves nothing when the whole limit is used', 10, 4, { amountSum: 8, limitSum: 8 }, 0],
  ['never returns a negative amount', 10, 4, { amountSum: 20, limitSum: 8 }, 0],
  ['rounds once, after the multiplication', 1, 3, { amountSum: 6, limitSum: 9 }, 100],
  ['rounds half a cent up', 0.01, 1, { amountSum: 1, limitSum: 2 }, 1],
  ['returns 0 before the first completed day', 10, 0, { amountSum: 0, limitSum: 0 }, 0],
  // 9,999,999 × 45,001 = 450,009,954,999, half of which ends in exactly half a cent.
  ['is exact above 2^53', 99_999.99, 45_001, { amountSum: 22_455_499, limitSum: 44_910_998 }, 225_004_977_500],
])('%s', (_, dailyCost, cleanDayCount, usage, expectedCents) => {
  expect(calculateMoneySavedCents(dailyCost, cleanDayCount, usage)).toBe(expectedCents);
});
