import { screen } from '@testing-library/react-native';

import { renderHabitDetail } from '../setup/render-app';
import { press } from '../setup/user-actions';

const BANNER_TITLE = "We couldn't save your changes";

let app;

beforeEach(async () => {
  app = await renderHabitDetail();
  app.services.keyValueStore.failWrites();
  await press('Log reset');
  await press('Log reset');
});

it('keeps the change on screen and shows the banner', () => {
  expect(screen.getByRole('timer')).toHaveAccessibleName('less than a minute clean');
  expect(screen.getByText(BANNER_TITLE)).toBeOnTheScreen();
});

it('keeps the banner when Retry fails', async () => {
  await press('Retry');

  expect(screen.getByText(BANNER_TITLE)).toBeOnTheScreen();
});

it('stores the change and removes the banner when Retry succeeds', async () => {
  app.services.keyValueStore.clearFailures();

  await press('Retry');

  expect((await app.loadStoredAppData()).resets).toHaveLength(1);
  expect(screen.queryByText(BANNER_TITLE)).toBeNull();
});

it('tries again when the app goes to the background', async () => {
  app.services.keyValueStore.clearFailures();

  await app.setActivity('background');

  expect((await app.loadStoredAppData()).resets).toHaveLength(1);
});
