import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/fake-services';
import { buildAppData, buildHabit, createUniqueId, getTimestampBefore } from '../fixtures/builders';
import { enqueueEvent } from '../fixtures/queued-events';
import { renderApp } from '../setup/render-app';
import { advanceTimers, press } from '../setup/user-actions';

const appData = buildAppData({ habits: [buildHabit()] });

it('records a voice reset from 23:59 at that time when the app opens at 08:00', async () => {
  const services = createFakeServices({ now: '2027-01-10T08:00:00.000-05:00' });
  enqueueEvent(services, { at: '2027-01-09T23:59:00.000-05:00' });

  const { loadStoredAppData } = await renderApp({ services, appData });

  expect(screen.getByRole('timer')).toHaveTextContent('8h01m00s');
  expect(screen.getByText('Reset logged by voice')).toBeOnTheScreen();
  expect(screen.getByText(/^Vaping · Yesterday, 11:59\sPM$/)).toBeOnTheScreen();
  expect((await loadStoredAppData()).resets).toMatchObject([{ at: '2027-01-09T23:59:00.000-05:00' }]);
});

it('merges a watch reset that arrives while the app is open', async () => {
  const { services } = await renderApp({ appData });

  await act(async () => enqueueEvent(services, { source: 'watch' }));
  await advanceTimers();

  expect(screen.getByRole('timer')).toHaveTextContent('1h00m00s');
  expect(screen.getByText('Reset logged on your watch')).toBeOnTheScreen();
});

it('reports a reset queued in the background on return, however much later', async () => {
  const { services, setActivity } = await renderApp({ appData });
  await setActivity('background');

  await act(async () => enqueueEvent(services));
  await advanceTimers(60_000);
  await setActivity('active');

  expect(screen.getByText('Reset logged by voice')).toBeOnTheScreen();
});

it('reverses every merged reset with one Undo', async () => {
  const wine = buildHabit({ id: createUniqueId(), name: 'Wine' });
  const services = createFakeServices();
  enqueueEvent(services);
  enqueueEvent(services, { habitId: wine.id, source: 'watch' });
  const { loadStoredAppData } = await renderApp({ services, appData: buildAppData({ habits: [buildHabit(), wine] }) });
  expect(screen.getByText('2 resets logged by voice and on your watch')).toBeOnTheScreen();
  expect(screen.getByText('Vaping, Wine')).toBeOnTheScreen();

  await press('Undo');

  for (const timer of screen.getAllByRole('timer')) expect(timer).toHaveTextContent('10d00h00m');
  expect((await loadStoredAppData()).resets).toEqual([]);
});

it('reports nothing again after a crash between the commit and the deletion', async () => {
  const services = createFakeServices();
  enqueueEvent(services);
  const deleteEvents = jest.spyOn(services.eventQueue, 'deleteEvents').mockRejectedValue(new Error('Killed'));
  const { relaunch, loadStoredAppData } = await renderApp({ services, appData });

  deleteEvents.mockRestore();
  await relaunch();

  expect(screen.queryByText('Reset logged by voice')).toBeNull();
  expect((await loadStoredAppData()).resets).toHaveLength(1);
});

it('does not celebrate a milestone that a slowly read event has cancelled', async () => {
  const services = createFakeServices();
  enqueueEvent(services, { at: getTimestampBefore({ days: 4 }) });
  const { readEvents } = services.eventQueue;
  jest
    .spyOn(services.eventQueue, 'readEvents')
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(() => resolve(readEvents()), 2000)));
  await renderApp({ services, appData, hasUnseenMilestones: true });

  await advanceTimers(1000);
  await advanceTimers(1000);
  await advanceTimers(1000);

  expect(screen.queryByLabelText('Milestone reached')).toBeNull();
  expect(screen.getByRole('timer')).toHaveTextContent('4d00h00m');
});

it('reports a merged reset only after unlocking, with Undo still available', async () => {
  const services = createFakeServices();
  services.authenticator.authenticate.mockResolvedValueOnce('cancelled');
  enqueueEvent(services);
  const lockedAppData = buildAppData({ habits: [buildHabit()], settings: { lockEnabled: true } });
  const { loadStoredAppData } = await renderApp({ services, appData: lockedAppData });
  await advanceTimers(20_000);
  expect((await loadStoredAppData()).resets).toHaveLength(1);
  expect(screen.queryByText('Reset logged by voice', { includeHiddenElements: true })).toBeNull();

  await press('Unlock');
  expect(screen.getByText('Reset logged by voice')).toBeOnTheScreen();

  await press('Undo');
  expect((await loadStoredAppData()).resets).toEqual([]);
});
