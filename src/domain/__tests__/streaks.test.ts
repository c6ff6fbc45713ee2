import { buildReset, getTimestampBefore, NOW } from '../../../test/fixtures/builders';
import { buildHistory } from '../../../test/fixtures/history-builder';
import { countStreakDays, getStreakCalendarDuration, listStreaks } from '../streaks';
import { MS_PER_DAY } from '../time/units';

it.each([
  [{ hours: 23, minutes: 59 }, 0],
  [{ hours: 24 }, 1],
  [{ days: -2 }, 0],
])('counts a start %j before now as %i days', (duration, expectedDayCount) => {
  expect(countStreakDays(buildHistory({ startAt: getTimestampBefore(duration) }), NOW)).toBe(expectedDayCount);
});

it('lists the streaks from oldest to current', () => {
  const [startAt, firstAt, secondAt] = [10, 7, 2].map((days) => getTimestampBefore({ days }));
  const history = buildHistory({ startAt }, { resets: [buildReset({ at: secondAt }), buildReset({ at: firstAt })] });
  expect(listStreaks(history, NOW)).toEqual([
    { startAt, endAt: firstAt, durationMs: 3 * MS_PER_DAY },
    { startAt: firstAt, endAt: secondAt, durationMs: 5 * MS_PER_DAY },
    { startAt: secondAt, endAt: null, durationMs: 2 * MS_PER_DAY },
  ]);
});

it.each([
  [1824, { yearCount: 4, monthCount: 11, dayCount: 28 }],
  [1825, { yearCount: 5, monthCount: 0, dayCount: 0 }],
  [1826, { yearCount: 5, monthCount: 0, dayCount: 0 }],
  [1827, { yearCount: 5, monthCount: 0, dayCount: 0 }],
  [1828, { yearCount: 5, monthCount: 0, dayCount: 1 }],
])('reads %i days that include two leap days as %j', (dayCount, expectedDuration) => {
  expect(getStreakCalendarDuration('2020-01-15T12:00:00.000Z', dayCount)).toEqual(expectedDuration);
});
