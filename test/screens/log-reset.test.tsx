import { screen } from '@testing-library/react-native';

import { buildAppData, buildDayOverride, buildReset, createUniqueId, getTimestampBefore } from '../fixtures/builders';
import { renderHabitDetail } from '../setup/render-app';
import {
  advanceTimers,
  doublePress,
  enterText,
  pickDate,
  pickTime,
  press,
  pressAndroidBack,
} from '../setup/user-actions';

async function renderSheet(...parameters) {
  const app = await renderHabitDetail(...parameters);
  await press('Log reset');
  return app;
}

async function saveAndLoadReset(app) {
  await press('Log reset');
  return (await app.loadStoredAppData()).resets.at(-1);
}

it('restarts the counter at the moment of Save', async () => {
  await renderSheet();
  await advanceTimers(120_000);

  await press('Log reset');

  expect(screen.getByRole('timer')).toHaveAccessibleName('less than a minute clean');
});

it('stores the tags and the trimmed note', async () => {
  const app = await renderSheet();

  await press('Stress', 'checkbox');
  await press('Tired', 'checkbox');
  await enterText('Note', ' Long day ');

  expect(await saveAndLoadReset(app)).toMatchObject({ triggers: ['Stress', 'Tired'], note: 'Long day', source: 'app' });
});

it('adds one reset on a double tap', async () => {
  const app = await renderSheet();

  await doublePress('Log reset');

  expect((await app.loadStoredAppData()).resets).toHaveLength(1);
});

it("removes the override of the reset's date", async () => {
  const app = await renderSheet({}, { dayOverrides: [buildDayOverride({ date: '2027-01-09' })] });

  await pickDate('2027-01-09');
  await press('Log reset');

  expect((await app.loadStoredAppData()).dayOverrides).toEqual([]);
});

describe('the confirmation', () => {
  it.each([
    ['encouraging', 'Every hour counts.'],
    ['plain', 'Reset logged. Streak 0.'],
    ['tough', 'You knew. Start again.'],
  ])('matches the %s tone', async (tone, expectedText) => {
    await renderSheet({}, { settings: { tone } });

    await press('Log reset');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("prefers the habit's tone to the setting", async () => {
    await renderSheet({ toneOverride: 'tough' }, { settings: { tone: 'plain' } });

    await press('Log reset');

    expect(screen.getByText('You knew. Start again.')).toBeOnTheScreen();
  });

  it('states the real streak after a backdated reset', async () => {
    await renderSheet({ toneOverride: 'plain' });

    await pickDate('2027-01-07');
    await press('Log reset');

    expect(screen.getByText('Reset logged. Streak 3 days.')).toBeOnTheScreen();
  });
});

describe('the time', () => {
  it('is refused in the future', async () => {
    await renderSheet();

    await pickTime('15:00');
    await press('Log reset');

    expect(screen.getByText("That's in the future. Choose an earlier time.")).toBeOnTheScreen();
  });

  it('is refused before the start, and the note is kept', async () => {
    await renderSheet();
    await enterText('Note', 'Long day');

    await pickDate('2026-12-30');
    await press('Log reset');

    expect(screen.getByText(/That's before you started \(Dec 31, 2026, 2:00\sPM\)/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Long day');
  });

  it("becomes the start when it is in the start's minute", async () => {
    const startAt = '2027-01-10T09:41:30.000-05:00';
    const app = await renderSheet({ startAt });

    await pickTime('09:41');

    expect((await saveAndLoadReset(app)).at).toBe(startAt);
  });

  it('becomes the start when the clock was set back before it', async () => {
    const startAt = '2027-02-01T09:00:00.000-05:00';
    const app = await renderSheet({ startAt });

    expect((await saveAndLoadReset(app)).at).toBe(startAt);
  });
});

describe('tags', () => {
  async function typeCustomTag(text) {
    await press('Add your own tag');
    await enterText('Your own tag', text);
  }

  it('refuses a sixth tag', async () => {
    await renderSheet();

    for (const label of ['Stress', 'Boredom', 'Social', 'Tired', 'Lonely', 'Anger']) await press(label, 'checkbox');

    expect(screen.getByText('Choose up to 5 tags.')).toBeOnTheScreen();
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(5);
  });

  it('adds a custom tag to the list', async () => {
    const app = await renderSheet();

    await typeCustomTag('Payday');
    await press('Add');

    expect((await app.loadStoredAppData()).triggerTags.at(-1)).toMatchObject({ label: 'Payday', builtIn: false });
  });

  it('includes a tag that was typed but not added', async () => {
    const app = await renderSheet();

    await typeCustomTag('Payday');

    expect((await saveAndLoadReset(app)).triggers).toEqual(['Payday']);
  });

  it('reuses a tag that differs only in case and spaces', async () => {
    const app = await renderSheet();

    await typeCustomTag(' stress ');

    expect((await saveAndLoadReset(app)).triggers).toEqual(['Stress']);
  });

  it('refuses a tag above 30 characters and keeps the text', async () => {
    await renderSheet();

    await typeCustomTag('x'.repeat(31));
    await press('Log reset');

    expect(screen.getByText('Use 30 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your own tag')).toHaveDisplayValue('x'.repeat(31));
  });

  it('keeps the label on past resets when its tag is deleted', async () => {
    const { triggerTags } = buildAppData();
    const customTag = { id: createUniqueId(), label: 'Payday', builtIn: false };
    const app = await renderSheet(
      {},
      { triggerTags: [...triggerTags, customTag], resets: [buildReset({ triggers: ['Payday'] })] },
    );

    await press('Edit tags');
    await press('Delete Payday');

    expect(await app.loadStoredAppData()).toMatchObject({ triggerTags, resets: [{ triggers: ['Payday'] }] });
  });
});

describe('closing', () => {
  it('returns to Detail on Android Back', async () => {
    await renderSheet();

    await pressAndroidBack();

    expect(screen.getByRole('button', { name: 'Craving SOS' })).toBeOnTheScreen();
  });

  it('asks first when the sheet has changes', async () => {
    await renderSheet();
    await enterText('Note', 'Long day');

    await press('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('closes only the topmost overlay on Android Back', async () => {
    await renderSheet();
    await enterText('Note', 'Long day');
    await press('Close');

    await pressAndroidBack();

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Long day');
  });
});

describe('Undo', () => {
  it('restores the streak from Home without repeating a celebration', async () => {
    await renderSheet({ startAt: getTimestampBefore({ days: 100 }) });
    await press('Log reset');
    await press('Back');

    await press('Undo');
    await advanceTimers(1000);

    expect(screen.getByRole('timer')).toHaveAccessibleName('100 days clean');
    expect(screen.queryByText('Milestone reached')).toBeNull();
  });

  it('is offered for 8 seconds', async () => {
    await renderSheet();
    await press('Log reset');

    await advanceTimers(7900);
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();

    await advanceTimers(200);
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('is cancelled by editing the habit', async () => {
    await renderSheet();
    await press('Log reset');

    await press('Edit habit');
    await press('Save');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

it('states a streak of hours after a reset earlier today', async () => {
  await renderSheet({ toneOverride: 'plain' });

  await pickTime('09:00');
  await press('Log reset');

  expect(screen.getByText('Reset logged. Streak 5 hours.')).toBeOnTheScreen();
});

it('does not offer Undo after its time has passed behind the lock', async () => {
  const app = await renderSheet({}, { settings: { lockEnabled: true } });
  await press('Log reset');

  await app.setActivity('background');
  await advanceTimers(9000);
  await app.setActivity('active');

  expect(screen.getByRole('timer')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});
