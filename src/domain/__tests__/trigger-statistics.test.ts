import { buildReset, buildUrge } from '../../../test/fixtures/builders';
import { calculateUrgeDistribution, countTriggers } from '../trigger-statistics';

const buildResets = (...triggerLists: string[][]) => triggerLists.map((triggers) => buildReset({ triggers }));
const buildUrges = (hours: number[]) =>
  hours.map((hour) => buildUrge({ at: `2027-01-09T${String(hour).padStart(2, '0')}:59:00.000+13:00` }));
const repeatHour = (hour: number, count: number) => new Array<number>(count).fill(hour);

describe('countTriggers', () => {
  it('orders by descending count, then by label', () => {
    expect(countTriggers(buildResets(['Tired', 'Stress'], ['Stress', 'anger'], []))).toEqual([
      { label: 'Stress', resetCount: 2 },
      { label: 'anger', resetCount: 1 },
      { label: 'Tired', resetCount: 1 },
    ]);
  });

  it('merges labels that differ in case or padding', () => {
    expect(countTriggers(buildResets(['stress '], ['Stress']))).toEqual([{ label: 'Stress', resetCount: 2 }]);
  });

  it('counts a label once per reset', () => {
    expect(countTriggers(buildResets(['stress', 'Stress']))).toEqual([{ label: 'Stress', resetCount: 1 }]);
  });
});

describe('calculateUrgeDistribution', () => {
  it('assigns each urge by its own wall clock', () => {
    expect(calculateUrgeDistribution(buildUrges([0, 1, 2, 23])).bucketCounts).toEqual([
      2, 1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1,
    ]);
  });

  it.each([
    ['fewer than 10 urges', repeatHour(18, 9), null],
    ['10 urges in one bucket', repeatHour(18, 10), 9],
    ['two equal highest buckets', [...repeatHour(8, 6), ...repeatHour(18, 6)], null],
    ['a highest bucket that chance explains', [...repeatHour(18, 3), 0, 2, 4, 6, 8, 10, 12], null],
    ['a highest bucket above chance', [...repeatHour(18, 4), 0, 2, 4, 6, 8, 10], 9],
  ])('returns the peakIndex for %s', (_, hours, expectedPeakIndex) => {
    expect(calculateUrgeDistribution(buildUrges(hours)).peakIndex).toBe(expectedPeakIndex);
  });
});
