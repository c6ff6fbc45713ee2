import { calculateCleanPercent, listMonthDates, listMonthWeeks } from '../calendar';
import { getWeekdayIndex } from '../time/local-date';

it('lists 31 distinct dates for a month with a daylight-saving change, the last a Friday', () => {
  const dates = listMonthDates('2025-10-01');

  expect(new Set(dates).size).toBe(31);
  expect(getWeekdayIndex(dates.at(-1))).toBe(5);
});

it('lists 29 dates for February of a leap year', () => {
  expect(listMonthDates('2024-02-01')).toHaveLength(29);
});

it.each([
  ['Sunday', 0, 0],
  ['Monday', 1, 6],
  ['Saturday', 6, 1],
])('positions 2026-02-01 when the week starts on %s', (_, firstWeekdayIndex, expectedColumnIndex) => {
  expect(listMonthWeeks('2026-02-01', firstWeekdayIndex)[0].indexOf('2026-02-01')).toBe(expectedColumnIndex);
});

it('adds no week after a month that ends on the last weekday', () => {
  expect(listMonthWeeks('2026-02-01', 0)).toHaveLength(4);
});

describe('calculateCleanPercent', () => {
  const noDays = { clean: 0, relapse: 0, overLimit: 0, inProgress: 1, unknown: 9 };

  it('returns null without a decided day', () => {
    expect(calculateCleanPercent(noDays)).toBeNull();
  });

  it('never rounds up to 100', () => {
    expect(calculateCleanPercent({ ...noDays, clean: 999, relapse: 1 })).toBe(99);
  });
});
