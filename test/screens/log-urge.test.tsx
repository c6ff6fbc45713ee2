import { screen } from '@testing-library/react-native';

import { NOW } from '../fixtures/builders';
import { renderHabitDetail } from '../setup/render-app';
import { enterText, press } from '../setup/user-actions';

it('stores the intensity, outcome and note', async () => {
  const app = await renderHabitDetail();
  await press('Log urge');

  await press('Intensity 4 of 5', 'radio');
  await press('No', 'radio');
  await enterText('Note', 'After dinner');
  await press('Log urge');

  expect((await app.loadStoredAppData()).urges).toMatchObject([
    { at: NOW, intensity: 4, passed: false, note: 'After dinner', viaSos: false },
  ]);
});

it('answers a passed urge with a tone-matched line', async () => {
  await renderHabitDetail({ toneOverride: 'tough' });
  await press('Log urge');

  await press('Log urge');

  expect(screen.getByText('Good. Do that every time.')).toBeOnTheScreen();
});

it('removes the urge on Undo', async () => {
  const app = await renderHabitDetail();
  await press('Log urge');
  await press('Log urge');

  await press('Undo');

  expect((await app.loadStoredAppData()).urges).toEqual([]);
});
