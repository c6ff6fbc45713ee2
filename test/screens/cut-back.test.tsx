import { screen } from '@testing-library/react-native';

import { buildUseLog, getTimestampBefore, NOW } from '../fixtures/builders';
import { renderHabit, renderHabitDetail } from '../setup/render-app';
import { doublePress, enterText, press } from '../setup/user-actions';

const HABIT = { mode: 'cutback', dailyLimit: 3 };

it('calls the counter cutting back, not clean', async () => {
  await renderHabit(HABIT);

  expect(screen.getByRole('timer')).toHaveAccessibleName('10 days cutting back');
});

it('logs one use with one tap from Home', async () => {
  await renderHabit(HABIT);

  await press('Log one for Vaping');

  expect(screen.getByText('Cutting back · 1 of 3 glasses today')).toBeOnTheScreen();
});

it('undoes only the latest use', async () => {
  await renderHabit(HABIT);
  await press('Log one for Vaping');
  await press('Log one for Vaping');

  await press('Undo');

  expect(screen.getByText('Cutting back · 1 of 3 glasses today')).toBeOnTheScreen();
});

it('answers going over the limit with a tone-matched line', async () => {
  await renderHabit({ ...HABIT, toneOverride: 'tough' }, { useLogs: [buildUseLog({ at: NOW, amount: 3 })] });

  await press('Log one for Vaping');

  expect(screen.getByText('You set that limit. Keep to it.')).toBeOnTheScreen();
});

it('keeps the counter running when the limit is exceeded', async () => {
  await renderHabitDetail(HABIT, { useLogs: [buildUseLog({ at: NOW, amount: 5 })] });

  expect(screen.getByText('2 over your limit')).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveAccessibleName('10 days cutting back');
});

it('shows the run of days within the limit', async () => {
  await renderHabitDetail(HABIT, { useLogs: [buildUseLog({ at: getTimestampBefore({ days: 6 }), amount: 4 })] });

  expect(screen.getByText('5 days in a row within limit')).toBeOnTheScreen();
});

it('shows the average use', async () => {
  await renderHabitDetail(HABIT, { useLogs: [buildUseLog({ amount: 13 })] });

  expect(screen.getByLabelText('Average use: 1.3 a day')).toBeOnTheScreen();
});

it('starts a new day after a night in the background', async () => {
  const app = await renderHabitDetail(
    HABIT,
    { useLogs: [buildUseLog({ at: NOW, amount: 2 })] },
    { now: '2027-01-10T23:58:00.000-05:00' },
  );

  await app.resumeAt('2027-01-11T07:00:00.000-05:00');

  expect(screen.getByLabelText('Today: 0 of 3 glasses')).toBeOnTheScreen();
  expect(screen.getByText('11 days in a row within limit')).toBeOnTheScreen();
});

it('adds one use log on a double tap', async () => {
  const app = await renderHabitDetail(HABIT);
  await press('Log use');
  await press('One more');

  await doublePress('Log use');

  expect((await app.loadStoredAppData()).useLogs).toMatchObject([{ at: NOW, amount: 2 }]);
});

it.each(['0', '1000', '1.5', ''])('refuses the amount "%s" and keeps the text', async (text) => {
  await renderHabitDetail(HABIT);
  await press('Log use');

  await enterText('Amount', text);
  await press('Log use');

  expect(screen.getByText('Enter a whole number from 1 to 999.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue(text);
});
