import { screen } from '@testing-library/react-native';

import { buildAppData, buildHabit, createUniqueId, getTimestampBefore } from '../fixtures/builders';
import { renderApp, renderHabit, renderHabitDetail } from '../setup/render-app';
import { advanceTimers, pickDate, press } from '../setup/user-actions';

const ALMOST_ONE_DAY = { startAt: getTimestampBefore({ hours: 23, minutes: 59 }) };

async function renderUnseen(habit) {
  const app = await renderHabit(habit, {}, { hasUnseenMilestones: true });
  await advanceTimers(1000);
  return app;
}

it('acceptance check 5: the 1-day celebration appears once, and not again after reopening', async () => {
  const app = await renderHabit(ALMOST_ONE_DAY);

  await app.resumeAt('2027-01-10T14:05:00.000-05:00');
  await advanceTimers(1000);
  expect(screen.getByRole('heading', { name: '1 day clean' })).toBeOnTheScreen();

  await app.relaunch();
  await advanceTimers(1000);
  expect(screen.queryByText('Milestone reached')).toBeNull();
});

it('celebrates a milestone that is crossed while the app is open', async () => {
  await renderHabit(ALMOST_ONE_DAY);

  await advanceTimers(60_000);
  await advanceTimers(1000);

  expect(screen.getByRole('heading', { name: '1 day clean' })).toBeOnTheScreen();
});

it('does not celebrate at midnight before 24 hours have passed', async () => {
  await renderUnseen({ startAt: '2027-01-09T23:20:00.000-05:00' });

  expect(screen.queryByText('Milestone reached')).toBeNull();
});

it('celebrates the highest of several unseen milestones', async () => {
  await renderUnseen({ startAt: getTimestampBefore({ days: 100 }) });

  expect(screen.getByRole('heading', { name: '3 months clean' })).toBeOnTheScreen();
});

it('marks every reached milestone as seen when the overlay appears', async () => {
  const app = await renderUnseen({});

  const { milestonesSeen } = await app.loadStoredAppData();

  expect(milestonesSeen.map(({ milestoneKey }) => milestoneKey)).toEqual(['1d', '3d', '1w']);
});

it('celebrates several habits one after another', async () => {
  const habits = [
    buildHabit(),
    buildHabit({ id: createUniqueId(), name: 'Sugar', startAt: getTimestampBefore({ days: 3 }) }),
  ];
  await renderApp({ appData: buildAppData({ habits }), hasUnseenMilestones: true });
  await advanceTimers(1000);

  await press('Keep going');
  await advanceTimers(1000);

  expect(screen.getByRole('heading', { name: '3 days clean' })).toBeOnTheScreen();
});

it('says cutting back for a cut-back habit', async () => {
  await renderUnseen({ mode: 'cutback' });

  expect(screen.getByRole('heading', { name: '1 week cutting back' })).toBeOnTheScreen();
});

it('does not celebrate an archived habit', async () => {
  await renderUnseen({ archived: true });

  expect(screen.queryByText('Milestone reached')).toBeNull();
});

it.each(['Craving SOS', 'Log urge', 'Edit habit'])('waits until %s is closed', async (buttonName) => {
  await renderHabitDetail(ALMOST_ONE_DAY);
  await press(buttonName);

  await advanceTimers(60_000);
  await advanceTimers(1000);
  expect(screen.queryByText('Milestone reached')).toBeNull();

  await press('Close');
  await advanceTimers(1000);
  expect(screen.getByText('Milestone reached')).toBeOnTheScreen();
});

it('does not celebrate after a backdated reset', async () => {
  await renderHabitDetail();
  await press('Log reset');

  await pickDate('2027-01-06');
  await press('Log reset');
  await advanceTimers(1000);

  expect(screen.queryByText('Milestone reached')).toBeNull();
});

it('celebrates a milestone again in a new streak', async () => {
  const app = await renderHabitDetail();
  await press('Log reset');
  await press('Log reset');

  await app.resumeAt('2027-01-11T14:05:00.000-05:00');
  await advanceTimers(1000);

  expect(screen.getByRole('heading', { name: '1 day clean' })).toBeOnTheScreen();
});

it('exports a backup from the 1-week celebration', async () => {
  const app = await renderUnseen({});

  await press(/^Export a backup/);

  expect(app.services.fileExporter.shareTextFile).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'daymark-backup-2027-01-10.json' }),
  );
});

it('suggests a backup when a backdated start passes one week', async () => {
  await renderUnseen({ startAt: getTimestampBefore({ days: 4000 }) });

  expect(screen.getByRole('button', { name: /^Export a backup/ })).toBeOnTheScreen();
});

it('does not suggest a backup again at two weeks', async () => {
  const app = await renderHabit();

  await app.resumeAt('2027-01-15T09:00:00.000-05:00');
  await advanceTimers(1000);

  expect(screen.getByRole('heading', { name: '2 weeks clean' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Export a backup/ })).toBeNull();
});
