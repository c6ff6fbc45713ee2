import {
  addDaysToDate,
  addMonthsToDate,
  countCalendarMonthsBetween,
  countDaysBetween,
  getEarlierDate,
  getLaterDate,
  getWeekdayIndex,
} from '../local-date';

it.each([
  ['2026-12-31', 1, '2027-01-01'],
  ['2024-02-28', 1, '2024-02-29'],
  ['1900-02-28', 1, '1900-03-01'],
  ['1970-01-01', -1, '1969-12-31'],
  ['2027-03-13', 2, '2027-03-15'],
])('%s plus %i days is %s', (date, dayCount, expectedDate) => {
  expect(addDaysToDate(date, dayCount)).toBe(expectedDate);
  expect(countDaysBetween(date, expectedDate)).toBe(dayCount);
});

it.each([
  ['2027-01-31', 1, '2027-02-28'],
  ['2024-02-29', 12, '2025-02-28'],
  ['2024-02-29', 48, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-01'],
])('%s plus %i months is %s', (date, monthCount, expectedDate) => {
  expect(addMonthsToDate(date, monthCount)).toBe(expectedDate);
  expect(countCalendarMonthsBetween(date, expectedDate)).toBe(monthCount);
});

it('gives October 2025, when daylight saving ends in Berlin, 31 distinct dates that end on a Friday', () => {
  const dates = Array.from({ length: 31 }, (_, index) => addDaysToDate('2025-10-01', index));
  expect([new Set(dates).size, dates[30], getWeekdayIndex(dates[30])]).toEqual([31, '2025-10-31', 5]);
});

it.each([
  ['2026-02-01', 0],
  ['1900-01-01', 1],
  ['2027-01-09', 6],
])('gives %s the weekday index %i', (date, expectedIndex) => {
  expect(getWeekdayIndex(date)).toBe(expectedIndex);
});

it('selects the earlier and the later date', () => {
  const dates = ['2027-01-01', '2026-12-31'];
  expect([getEarlierDate(...dates), getLaterDate(...dates)]).toEqual(['2026-12-31', '2027-01-01']);
});
