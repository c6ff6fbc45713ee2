import { summarizeHabit } from '@/domain/habit-summary';
import { appDataSchema } from '@/domain/schemas';
import { getEpochMs } from '@/domain/time/timestamp';

import { createDemoAppData } from '../../dev/scenarios/demo-app-data';
import { createLargeAppData } from '../../dev/scenarios/large-app-data';
import { NOW } from '../fixtures/builders';

const TIMED_COLLECTIONS = ['resets', 'useLogs', 'urges', 'journalEntries'];
const NOW_VALUES = [NOW, '2028-02-29T00:00:00.000+14:00', '2027-06-30T23:59:59.999-08:00'];

function summarizeHabits(appData, now) {
  return appData.habits.map((habit) => {
    const isOwnRecord = ({ habitId }) => habitId === habit.id;
    const { resets, useLogs } = appData;
    const records = { resets: resets.filter(isOwnRecord), useLogs: useLogs.filter(isOwnRecord), dayOverrides: [] };
    return summarizeHabit(habit, records, now);
  });
}

describe.each([
  ['demo', createDemoAppData],
  ['large', (now) => createLargeAppData(now, 1, 0.02)],
])('the %s scenario', (_, createAppData) => {
  it.each(NOW_VALUES)('is valid at %s', (now) => {
    const appData = createAppData(now);
    expect(appDataSchema.parse(appData)).toEqual(appData);
  });

  it.each(NOW_VALUES)('lists records chronologically, between the habit start and %s', (now) => {
    const appData = createAppData(now);
    const startMsById = new Map(appData.habits.map(({ id, startAt }) => [id, getEpochMs(startAt)]));
    for (const records of TIMED_COLLECTIONS.map((name) => appData[name])) {
      const instants = [...records.map(({ at }) => getEpochMs(at)), getEpochMs(now)];
      expect(instants).toEqual([...instants].sort((first, second) => first - second));
      expect(records.filter(({ at, habitId }) => getEpochMs(at) < startMsById.get(habitId))).toEqual([]);
    }
  });

  it('has unique ids', () => {
    const appData = createAppData(NOW);
    const ids = ['habits', 'triggerTags', ...TIMED_COLLECTIONS].flatMap((name) => appData[name].map(({ id }) => id));
    expect(new Set(ids).size).toBe(ids.length);
  });

  it('marks every reached milestone as seen', () => {
    const appData = createAppData(NOW);
    const reachedMilestones = summarizeHabits(appData, NOW).flatMap((summary) => summary.reachedMilestones);
    expect(appData.milestonesSeen.map(({ milestoneKey }) => milestoneKey)).toEqual(
      reachedMilestones.map(({ key }) => key),
    );
  });
});

it.each(NOW_VALUES)('gives the demo habits the same streaks at %s', (now) => {
  expect(summarizeHabits(createDemoAppData(now), now)).toMatchObject([
    { streakDayCount: 47, bestStreakDayCount: 47 },
    { streakDayCount: 11, usage: { todayAmount: 1, todayLimit: 2 } },
    { streakDayCount: 2104, isConquered: true },
  ]);
});

it('generates equal large data from equal seeds', () => {
  expect(createLargeAppData(NOW, 7, 0.01)).toEqual(createLargeAppData(NOW, 7, 0.01));
});

it('starts the large scenario with the ids and modes of the demo habits', () => {
  const expectedHabits = createDemoAppData(NOW).habits.map(({ id, mode }) => ({ id, mode }));
  expect(createLargeAppData(NOW, 1, 0.01).habits.slice(0, 3)).toMatchObject(expectedHabits);
});
