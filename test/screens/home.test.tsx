import { screen } from '@testing-library/react-native';

import { buildAppData, buildHabit, getTimestampBefore } from '../fixtures/builders';
import { renderApp } from '../setup/render-app';

it('acceptance check 1: a fresh install shows the empty state and no habits', async () => {
  await renderApp();

  expect(screen.getByRole('button', { name: 'Add your first habit' })).toBeOnTheScreen();
  expect(screen.queryByRole('timer')).toBeNull();
});

it('shows days, hours and minutes from one day on', async () => {
  const habit = buildHabit({ startAt: getTimestampBefore({ days: 2104, hours: 6, minutes: 41 }) });

  await renderApp({ appData: buildAppData({ habits: [habit] }) });

  expect(screen.getByRole('timer')).toHaveTextContent('2,104d06h41m');
});
