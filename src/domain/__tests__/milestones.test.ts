import { calculateMilestoneProgress, getMilestone, getMilestoneRange, getMilestoneTimestamp } from '../milestones';
import { MS_PER_DAY } from '../time/units';

const START_AT = '2021-04-08T03:00:00.000-04:00';

it('places the milestones on fixed days, then on anniversaries, except 5y', () => {
  const { reachedMilestones } = getMilestoneRange(START_AT, 2557);
  expect(reachedMilestones.map(({ key, dayCount }) => `${key}=${dayCount}`).join(' ')).toBe(
    '1d=1 3d=3 1w=7 2w=14 1m=30 3m=90 6m=180 1y=365 2y=730 3y=1096 4y=1461 5y=1825 6y=2191 7y=2557',
  );
});

it.each([
  [0, undefined, '1d'],
  [1, '1d', '3d'],
  [29, '2w', '1m'],
  [30, '1m', '3m'],
  [1824, '4y', '5y'],
  [1825, '5y', '6y'],
  [36_524, '100y', '101y'],
])('after %i days has reached %s and approaches %s', (dayCount, expectedLastKey, expectedNextKey) => {
  const { reachedMilestones, nextMilestone } = getMilestoneRange(START_AT, dayCount);
  expect([reachedMilestones.at(-1)?.key, nextMilestone.key]).toEqual([expectedLastKey, expectedNextKey]);
});

it.each([
  ['2023-06-01T21:30:00.000+13:00', '2024-06-01T21:30:00.000+13:00'],
  ['2024-02-29T23:30:00.000-08:00', '2025-02-28T23:30:00.000-08:00'],
])('reaches 1y from %s at %s', (startAt, expectedTimestamp) => {
  expect(getMilestoneTimestamp(startAt, getMilestone(startAt, 7))).toBe(expectedTimestamp);
});

it.each([
  [0, 0, 0],
  [0, 0.5, 0.5],
  [1, 1, 0],
  [45, 45, 0.25],
  [2, 3.5, 1],
  [3, 2.5, 0],
])(
  'with the range of day %i and %d elapsed days returns progress %d',
  (dayCount, elapsedDayCount, expectedProgress) => {
    const range = getMilestoneRange(START_AT, dayCount);
    expect(calculateMilestoneProgress(range, elapsedDayCount * MS_PER_DAY)).toBe(expectedProgress);
  },
);
