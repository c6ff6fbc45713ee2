import { HEALTH_FACTS } from '@/constants/health-facts';

import { buildReset, buildUseLog, getTimestampBefore, NOW } from '../../../test/fixtures/builders';
import { buildHistory } from '../../../test/fixtures/history-builder';
import { getHealthStartAt, listHealthPoints } from '../health-timeline';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../time/units';

function getStartAt(useTimestamps: string[], resetAt = getTimestampBefore({ days: 5 })) {
  const useLogs = useTimestamps.map((at) => buildUseLog({ at }));
  return getHealthStartAt(
    buildHistory({ mode: 'cutback' }, { useLogs, resets: [buildReset({ at: resetAt })] }),
    useLogs,
  );
}

describe('getHealthStartAt', () => {
  it.each([
    [[], 5],
    [[7], 5],
    [[1, 3], 1],
  ])('returns the later of a reset 5 days ago and uses %j days ago', (useDaysAgo, expectedDaysAgo) => {
    const useTimestamps = useDaysAgo.map((days) => getTimestampBefore({ days }));
    expect(getStartAt(useTimestamps)).toBe(getTimestampBefore({ days: expectedDaysAgo }));
  });

  it('orders uses by instant after travel west', () => {
    const latestAt = '2027-01-08T20:00:00.000-10:00';
    expect(getStartAt(['2027-01-09T08:00:00.000+13:00', latestAt])).toBe(latestAt);
  });
});

describe('listHealthPoints', () => {
  it.each([
    [20 * MS_PER_MINUTE - 1, ['next', 'later', 'later']],
    [20 * MS_PER_MINUTE, ['reached', 'next', 'later']],
  ])('returns the states at elapsedMs=%i', (elapsedMs, expectedStates) => {
    const points = listHealthPoints(HEALTH_FACTS.nicotine.slice(0, 3), NOW, elapsedMs);
    expect(points.map(({ state }) => state)).toEqual(expectedStates);
  });

  it('never makes a caution the next point', () => {
    const points = listHealthPoints(HEALTH_FACTS.alcohol, NOW, MS_PER_HOUR);
    expect(points.map(({ state }) => state)).toEqual(['later', 'later', 'next', 'later']);
  });

  it('reaches a year on the calendar anniversary', () => {
    const points = listHealthPoints(HEALTH_FACTS.nicotine, '2023-06-01T12:00:00.000Z', 365 * MS_PER_DAY);
    expect(points.find(({ state }) => state === 'next')).toMatchObject({
      fact: { quantity: 1, unit: 'year' },
      remainingMs: MS_PER_DAY,
    });
  });

  it.each(['nicotine', 'alcohol', 'cannabis'] as const)('has the %s facts in ascending order', (category) => {
    const durationsMs = listHealthPoints(HEALTH_FACTS[category], NOW, 0).map(({ remainingMs }) => remainingMs);
    expect(durationsMs).toEqual([...durationsMs].sort((first, second) => first - second));
  });
});
