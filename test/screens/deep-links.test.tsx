import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/fake-services';
import { DEFAULT_HABIT_ID } from '../fixtures/builders';
import { renderHabit, renderHabitDetail } from '../setup/render-app';
import { advanceTimers, enterText, press } from '../setup/user-actions';

const HABIT_URL = `daymark://habit/${DEFAULT_HABIT_ID}`;

async function openUrl(app, url) {
  await act(async () => app.services.links.emitUrl(url));
  await advanceTimers();
}

it("opens a habit's Detail", async () => {
  const app = await renderHabit();

  await openUrl(app, HABIT_URL);

  expect(screen.getByRole('button', { name: 'Edit habit' })).toBeOnTheScreen();
});

it('launches into SOS, and no celebration covers it', async () => {
  const services = createFakeServices();
  services.links.getInitialUrl.mockResolvedValue(`${HABIT_URL}/sos`);

  await renderHabit({}, {}, { services, hasUnseenMilestones: true });
  await advanceTimers(1000);

  expect(screen.getByRole('timer')).toHaveAccessibleName('Breathe in');
});

it('opens Home for an unknown id', async () => {
  const app = await renderHabitDetail();

  await openUrl(app, 'daymark://habit/unknown/sos');

  expect(screen.getByRole('heading', { name: 'Daymark' })).toBeOnTheScreen();
});

it('keeps a half-filled form beneath the linked screen', async () => {
  const app = await renderHabit();
  await press('Add habit');
  await enterText('Name', 'Coffee');

  await openUrl(app, `${HABIT_URL}/sos`);
  await press('Close');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Coffee');
});

it('waits until an open sheet is closed', async () => {
  const app = await renderHabitDetail();
  await press('Log urge');

  await openUrl(app, `${HABIT_URL}/sos`);
  await press('Close');

  expect(screen.getByRole('timer')).toHaveAccessibleName('Breathe in');
});
