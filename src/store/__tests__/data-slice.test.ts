import {
  buildReset,
  buildUseLog,
  buildAppData,
  buildDayOverride,
  buildHabit,
  DEFAULT_HABIT_ID,
  NOW,
} from '../../../test/fixtures/builders';
import { createTestStore } from '../../../test/store/test-store';
import { deleteHabit, logResets, logUse, markMilestonesSeen, undoLatestAction, updateSettings } from '../data-slice';
import { selectAppData } from '../selectors';

function reduceActions(actions, appData) {
  const { store } = createTestStore(appData);
  actions.forEach((action) => store.dispatch(action));
  return selectAppData(store.getState());
}

const logResetAt = (at) => logResets({ resets: [buildReset({ at })], now: NOW });
const markSeen = markMilestonesSeen({ habitId: DEFAULT_HABIT_ID, now: NOW });
const listSeenKeys = ({ milestonesSeen }) => milestonesSeen.map(({ milestoneKey }) => milestoneKey);

describe('milestones', () => {
  it('are cleared by a reset at the current time', () => {
    expect(listSeenKeys(reduceActions([markSeen, logResetAt(NOW)]))).toEqual([]);
  });

  it('become those of the new streak after a backdated reset', () => {
    expect(listSeenKeys(reduceActions([markSeen, logResetAt('2027-01-06T09:00:00.000-05:00')]))).toEqual(['1d', '3d']);
  });

  it('are restored by Undo', () => {
    expect(listSeenKeys(reduceActions([markSeen, logResetAt(NOW), undoLatestAction()]))).toEqual(['1d', '3d', '1w']);
  });
});

describe('Undo', () => {
  it('keeps a setting that changed after the undone action', () => {
    const appData = reduceActions([logResetAt(NOW), updateSettings({ tone: 'tough' }), undoLatestAction()]);

    expect(appData).toMatchObject({ resets: [], settings: { tone: 'tough' } });
  });

  it('reverses only the latest action', () => {
    const appData = reduceActions([logResetAt(NOW), logResetAt(NOW), undoLatestAction(), undoLatestAction()]);

    expect(appData.resets).toHaveLength(1);
  });

  it('does not bring back a deleted habit', () => {
    const appData = reduceActions([logResetAt(NOW), deleteHabit({ habitId: DEFAULT_HABIT_ID }), undoLatestAction()]);

    expect(appData.habits.map(({ id }) => id)).not.toContain(DEFAULT_HABIT_ID);
  });
});

describe('a use log on a date with a clean override', () => {
  const appData = buildAppData({
    habits: [buildHabit({ mode: 'cutback', dailyLimit: 3 })],
    dayOverrides: [buildDayOverride()],
  });

  it('keeps the override within the limit', () => {
    expect(reduceActions([logUse({ useLog: buildUseLog({ amount: 3 }) })], appData).dayOverrides).toHaveLength(1);
  });

  it('removes the override above the limit', () => {
    expect(reduceActions([logUse({ useLog: buildUseLog({ amount: 4 }) })], appData).dayOverrides).toEqual([]);
  });
});
