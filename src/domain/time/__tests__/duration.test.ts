import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../../../test/reference/summary-arbitraries';
import { calculateCalendarDuration, splitDuration } from '../duration';
import { addDaysToDate, addMonthsToDate, countDaysBetween } from '../local-date';
import { getElapsedMs } from '../timestamp';

it.each([
  ['2027-01-09T23:20:00Z', '2027-01-10T09:00:12.999Z', [0, 9, 40, 12]],
  ['2027-01-09T23:20:00Z', '2027-01-10T23:19:59.999Z', [0, 23, 59, 59]],
  ['2027-01-09T23:20:00Z', '2027-01-10T23:20:00.000Z', [1, 0, 0, 0]],
  ['2025-10-25T12:00:00+02:00', '2025-10-26T12:00:00+01:00', [1, 1, 0, 0]],
])('splits the time from %s to %s into %j', (from, to, [dayCount, hourCount, minuteCount, secondCount]) => {
  expect(splitDuration(getElapsedMs(from, to))).toEqual({ dayCount, hourCount, minuteCount, secondCount });
});

it.each([
  ['2021-12-05', '2022-12-09', [1, 0, 4]],
  ['2024-02-29', '2025-02-28', [1, 0, 0]],
  ['2024-02-29', '2025-02-27', [0, 11, 29]],
  ['2027-01-31', '2027-02-28', [0, 1, 0]],
  ['2027-01-31', '2027-03-30', [0, 1, 30]],
  ['2027-01-10', '2027-02-09', [0, 0, 30]],
  ['2027-01-10', '2027-01-10', [0, 0, 0]],
  ['1900-01-01', '2027-01-10', [127, 0, 9]],
])('splits the dates from %s to %s into %j', (startDate, endDate, [yearCount, monthCount, dayCount]) => {
  const duration = calculateCalendarDuration(startDate, countDaysBetween(startDate, endDate));
  expect(duration).toEqual({ yearCount, monthCount, dayCount });
});

it('returns the most whole months that fit, with the remainder in days, for any dates', () => {
  const property = fc.property(fc.nat(47_000), fc.nat(5000), (startDayIndex, totalDayCount) => {
    const startDate = addDaysToDate('1900-01-01', startDayIndex);
    const { yearCount, monthCount, dayCount } = calculateCalendarDuration(startDate, totalDayCount);
    const countDaysIn = (totalMonthCount) => countDaysBetween(startDate, addMonthsToDate(startDate, totalMonthCount));
    expect(monthCount).toBeLessThan(12);
    expect(dayCount).toBeGreaterThanOrEqual(0);
    expect(countDaysIn(yearCount * 12 + monthCount) + dayCount).toBe(totalDayCount);
    expect(countDaysIn(yearCount * 12 + monthCount + 1)).toBeGreaterThan(totalDayCount);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
