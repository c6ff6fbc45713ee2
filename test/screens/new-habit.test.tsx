import { screen } from '@testing-library/react-native';

import { renderApp } from '../setup/render-app';
import {
  advanceTimers,
  doublePress,
  enterText,
  pickDate,
  pickTime,
  press,
  pressAndroidBack,
} from '../setup/user-actions';

async function renderForm(options = {}) {
  const app = await renderApp(options);
  await press('Add your first habit');
  return app;
}

async function saveAndLoadHabit(app) {
  await press('Save');
  return (await app.loadStoredAppData()).habits[0];
}

it('acceptance check 2: a habit started 3 days ago at a cost of 5 shows 3d and 15.00', async () => {
  await renderForm();

  await enterText('Name', 'Vaping');
  await pickDate('2027-01-07');
  await enterText('Daily cost', '5');
  await press('Save');
  await advanceTimers(1000);
  await press('Keep going');
  await press('Back');

  expect(screen.getByText('3d')).toBeOnTheScreen();
  expect(screen.getByText('$15.00 saved')).toBeOnTheScreen();
});

it('takes name, emoji, colour and category from a preset', async () => {
  const app = await renderForm();

  await press('Weed', 'radio');

  expect(await saveAndLoadHabit(app)).toMatchObject({
    name: 'Weed',
    emoji: '🌿',
    color: '#2FCB8E',
    category: 'cannabis',
    unitLabel: null,
  });
});

it('opens Detail after Save', async () => {
  await renderForm();

  await press('Vaping', 'radio');
  await press('Save');

  expect(screen.getByRole('button', { name: 'Craving SOS' })).toBeOnTheScreen();
});

it('shows the habit after a relaunch', async () => {
  const app = await renderForm();
  await press('Sugar', 'radio');
  await press('Save');

  await app.relaunch();

  expect(screen.getByText('Sugar')).toBeOnTheScreen();
});

it('uses the moment of Save for an untouched start', async () => {
  const app = await renderForm();
  await press('Vaping', 'radio');

  await advanceTimers(90_000);

  expect((await saveAndLoadHabit(app)).startAt).toBe('2027-01-10T14:01:30.000-05:00');
});

it('creates one habit on a double tap', async () => {
  const app = await renderForm();
  await press('Vaping', 'radio');

  await doublePress('Save');

  expect((await app.loadStoredAppData()).habits).toHaveLength(1);
});

it('trims the name', async () => {
  const app = await renderForm();

  await enterText('Name', '  Coffee ');

  expect((await saveAndLoadHabit(app)).name).toBe('Coffee');
});

it.each(['🧑‍💻', '🇳🇿', '👍🏽', '1️⃣'])('stores the typed emoji %s intact', async (emoji) => {
  const app = await renderForm();
  await enterText('Name', 'Coffee');

  await press(/^Change emoji/);
  await enterText('Any emoji', emoji);

  expect((await saveAndLoadHabit(app)).emoji).toBe(emoji);
});

it('explains that text in the emoji input is not an emoji', async () => {
  await renderForm();

  await press(/^Change emoji/);
  await enterText('Any emoji', 'a');

  expect(screen.getByText('Switch to your emoji keyboard and choose one.')).toBeOnTheScreen();
});

it('stores the chosen swatch', async () => {
  const app = await renderForm();
  await enterText('Name', 'Coffee');

  await press('Pink', 'radio');

  expect((await saveAndLoadHabit(app)).color).toBe('#F472B6');
});

it('stores the limit and unit of a cut-back habit', async () => {
  const app = await renderForm();
  await press('Drinking', 'radio');

  await press('Cut back', 'radio');
  await enterText('Daily limit', '2');

  expect(await saveAndLoadHabit(app)).toMatchObject({ mode: 'cutback', dailyLimit: 2, unitLabel: 'drinks' });
});

it.each([
  ['Name', ' ', 'Enter a name.'],
  ['Name', 'x'.repeat(41), 'Use 40 characters or fewer.'],
  ['Daily cost', '1,000', /^Leave out thousands separators/],
  ['Daily cost', '100000.01', 'Enter a cost from 0 to 100000.'],
  ['Your reason', 'x'.repeat(501), 'Use 500 characters or fewer.'],
  ['Daily limit', '0', 'Enter a whole number from 1 to 999.'],
  ['Unit', '', 'Say what you count, such as glasses.'],
])('explains an invalid %s and keeps the text (case %#)', async (label, text, expectedMessage) => {
  await renderForm();
  await press('Vaping', 'radio');
  await press('Cut back', 'radio');
  await enterText('Daily limit', '2');

  await enterText(label, text);
  await press('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
});

it('refuses a start in the future', async () => {
  await renderForm();
  await press('Vaping', 'radio');

  await pickTime('14:01');
  await press('Save');

  expect(screen.getByText("That's in the future. Choose an earlier time.")).toBeOnTheScreen();
});

it('shows the withdrawal warning while the category is alcohol', async () => {
  await renderForm();

  await press('Alcohol', 'radio');

  expect(screen.getByText(/Stopping suddenly after heavy or daily drinking/)).toBeOnTheScreen();
});

it('keeps a changed form when the user declines to discard it', async () => {
  await renderForm();
  await enterText('Name', 'Coffee');

  await pressAndroidBack();
  await press('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Coffee');
});

it('returns to Home when the user discards a changed form', async () => {
  await renderForm();
  await enterText('Name', 'Coffee');

  await press('Close');
  await press('Discard');

  expect(screen.getByRole('button', { name: 'Add your first habit' })).toBeOnTheScreen();
});

it('closes an unchanged form without asking', async () => {
  await renderForm();

  await press('Close');

  expect(screen.getByRole('button', { name: 'Add your first habit' })).toBeOnTheScreen();
});

it("uses the device region's currency on a fresh install", async () => {
  await renderForm({ locale: { currencyCode: 'NZD' } });

  expect(screen.getByText('NZD')).toBeOnTheScreen();
});

it('keeps a typed name when a preset is chosen', async () => {
  const app = await renderForm();
  await enterText('Name', 'Beer on weekdays');

  await press('Drinking', 'radio');

  expect(await saveAndLoadHabit(app)).toMatchObject({ name: 'Beer on weekdays', category: 'alcohol' });
});

it("replaces one preset's name with another's", async () => {
  const app = await renderForm();
  await press('Drinking', 'radio');

  await press('Sugar', 'radio');

  expect((await saveAndLoadHabit(app)).name).toBe('Sugar');
});
