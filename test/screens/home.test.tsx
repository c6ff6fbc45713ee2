import { screen } from '@testing-library/react-native';

import { buildAppData, buildHabit, createUniqueId, getTimestampBefore } from '../fixtures/builders';
import { renderApp, renderHabit } from '../setup/render-app';
import { advanceTimers } from '../setup/user-actions';

it('acceptance check 1: a fresh install shows the empty state and no habits', async () => {
  await renderApp();

  expect(screen.getByRole('button', { name: 'Add your first habit' })).toBeOnTheScreen();
  expect(screen.queryByRole('timer')).toBeNull();
});

it('shows days, hours and minutes from one day on', async () => {
  await renderHabit({ startAt: getTimestampBefore({ days: 2104, hours: 6, minutes: 41 }) });

  expect(screen.getByRole('timer')).toHaveTextContent('2,104d06h41m');
});

it('counts seconds under one day', async () => {
  await renderHabit({ startAt: getTimestampBefore({ hours: 9, minutes: 40 }) });

  await advanceTimers(12_000);

  expect(screen.getByRole('timer')).toHaveTextContent('9h40m12s');
});

it('updates the counter each minute from one day on', async () => {
  await renderHabit();

  await advanceTimers(60_000);

  expect(screen.getByRole('timer')).toHaveTextContent('10d00h01m');
});

it('reads the counter as words', async () => {
  await renderHabit({ startAt: getTimestampBefore({ days: 1, hours: 2 }) });

  expect(screen.getByRole('timer')).toHaveAccessibleName('1 day 2 hours clean');
});

it('shows the time left to the next milestone', async () => {
  await renderHabit();

  expect(screen.getByText('Next: 2 weeks · 4d to go')).toBeOnTheScreen();
});

it('captions the F of a habit without a tracked day', async () => {
  await renderHabit({ startAt: getTimestampBefore({ hours: 1 }) });

  expect(screen.getByText('Your grade rises after your first day.')).toBeOnTheScreen();
});

it('sums the money of unarchived habits', async () => {
  const habits = [
    buildHabit({ dailyCost: 5 }),
    buildHabit({ id: createUniqueId(), name: 'Sugar', dailyCost: 1.25 }),
    buildHabit({ id: createUniqueId(), name: 'Weed', dailyCost: 9, archived: true }),
  ];

  await renderApp({ appData: buildAppData({ habits }) });

  expect(screen.getByText('2 habits · $62.50 saved')).toBeOnTheScreen();
});

it('offers the archive when every habit is archived', async () => {
  await renderHabit({ archived: true });

  expect(screen.getByRole('button', { name: 'See archived habits' })).toBeOnTheScreen();
});

it('keeps the elapsed time when the UTC offset changes', async () => {
  const app = await renderHabit();

  app.services.clock.setUtcOffsetMinutes(9 * 60);
  await advanceTimers(1000);

  expect(screen.getByRole('timer')).toHaveTextContent('10d00h00m');
});
