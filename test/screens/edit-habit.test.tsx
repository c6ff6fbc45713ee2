import { screen } from '@testing-library/react-native';

import { buildDayOverride, buildReset, buildUrge, buildUseLog, getTimestampBefore, NOW } from '../fixtures/builders';
import { renderHabitDetail } from '../setup/render-app';
import { advanceTimers, doublePress, enterText, pickDate, press } from '../setup/user-actions';

async function renderForm(...parameters) {
  const app = await renderHabitDetail(...parameters);
  await press('Edit habit');
  return app;
}

it('shows the new name on Detail', async () => {
  await renderForm();

  await enterText('Name', 'Nicotine');
  await press('Save');

  expect(screen.getByRole('heading', { name: 'Nicotine' })).toBeOnTheScreen();
});

it('returns to Detail, not past it, on a double tap', async () => {
  await renderForm();
  await enterText('Name', 'Nicotine');

  await doublePress('Save');

  expect(screen.getByRole('button', { name: 'Craving SOS' })).toBeOnTheScreen();
});

it('edits a cost with a decimal comma', async () => {
  const app = await renderForm({ dailyCost: 4.5 }, {}, { locale: { languageTag: 'de-DE' } });
  expect(screen.getByLabelText('Daily cost')).toHaveDisplayValue('4,50');

  await enterText('Daily cost', '4,6');
  await press('Save');

  expect((await app.loadStoredAppData()).habits[0].dailyCost).toBe(4.6);
});

it('saves a habit whose stored start is in the future', async () => {
  const app = await renderForm({ startAt: '2027-02-01T09:00:00.000-05:00' });

  await enterText('Name', 'Nicotine');
  await press('Save');

  expect((await app.loadStoredAppData()).habits[0].name).toBe('Nicotine');
});

describe('moving the start', () => {
  it('names the reset that a later start would pass', async () => {
    await renderForm({}, { resets: [buildReset({ at: getTimestampBefore({ days: 5 }) })] });

    await pickDate('2027-01-08');
    await press('Save');

    expect(screen.getByText(/You logged a reset before this \(Jan 5, 2:00\sPM\)/)).toBeOnTheScreen();
  });

  it('turns a passed relapse override into a calendar reset after confirmation', async () => {
    const app = await renderForm({}, { dayOverrides: [buildDayOverride({ date: '2026-12-20', status: 'relapse' })] });

    await pickDate('2026-12-01');
    await press('Save');
    await press('Move start');

    expect(await app.loadStoredAppData()).toMatchObject({
      dayOverrides: [],
      resets: [{ at: '2026-12-20T12:00:00.000-05:00', source: 'calendar' }],
    });
  });

  it('does not celebrate the milestones of an earlier start', async () => {
    await renderForm();

    await pickDate('2026-01-01');
    await press('Save');
    await advanceTimers(1000);

    expect(screen.queryByText('Milestone reached')).toBeNull();
  });
});

describe('a cut-back habit', () => {
  const habit = { mode: 'cutback', dailyLimit: 3 };
  const records = { useLogs: [buildUseLog({ amount: 3 })] };

  it('keeps a past day clean when the limit is lowered', async () => {
    await renderForm(habit, records);

    await enterText('Daily limit', '1');
    await press('Save');

    expect(screen.getByRole('button', { name: 'Saturday, January 9, Within limit' })).toBeOnTheScreen();
  });

  it('counts past days again when the limit was mistyped', async () => {
    await renderForm(habit, records);

    await enterText('Daily limit', '1');
    await press('I mistyped it', 'radio');
    await press('Save');

    expect(screen.getByRole('button', { name: 'Saturday, January 9, Over limit' })).toBeOnTheScreen();
  });

  it('is archived and replaced by a new habit when it switches to Quit with use logs', async () => {
    const app = await renderForm(habit, records);

    await press('Quit', 'radio');
    await press('Save');
    await press('Start quitting');

    expect((await app.loadStoredAppData()).habits).toMatchObject([
      { mode: 'cutback', archived: true },
      { name: 'Vaping', mode: 'quit', archived: false, dailyLimit: null, startAt: NOW },
    ]);
  });

  it('shows no clean time after switching to Quit with use logs', async () => {
    await renderForm(habit, records);

    await press('Quit', 'radio');
    await press('Save');
    await press('Start quitting');

    expect(screen.getByRole('timer')).toHaveAccessibleName('less than a minute clean');
  });
});

describe('removing', () => {
  const records = { resets: [buildReset()], urges: [buildUrge(), buildUrge()] };

  it('names the records that Delete removes', async () => {
    await renderForm({}, records);

    await press('Delete');

    expect(screen.getByText('1 reset')).toBeOnTheScreen();
    expect(screen.getByText('2 urges')).toBeOnTheScreen();
  });

  it('deletes the habit and all its records', async () => {
    const app = await renderForm({}, records);

    await press('Delete');
    await press('Delete for good');

    expect(await app.loadStoredAppData()).toMatchObject({ habits: [], resets: [], urges: [], milestonesSeen: [] });
  });

  it('returns to Home after deleting from a changed form', async () => {
    await renderForm();
    await enterText('Name', 'Nicotine');

    await press('Delete');
    await press('Delete for good');

    expect(screen.getByRole('button', { name: 'Add your first habit' })).toBeOnTheScreen();
  });

  it('keeps the records when the user archives instead', async () => {
    const app = await renderForm({}, records);

    await press('Delete');
    await press('Archive instead');

    expect(await app.loadStoredAppData()).toMatchObject({ habits: [{ archived: true }], ...records });
  });
});

describe('switching to Quit without use logs', () => {
  async function chooseSwitch(buttonName) {
    const app = await renderForm({ mode: 'cutback' });
    await press('Quit', 'radio');
    await press('Save');
    await doublePress(buttonName);
    return (await app.loadStoredAppData()).habits;
  }

  it('starts one new habit from now', async () => {
    expect(await chooseSwitch('Start quitting')).toMatchObject([{ archived: true }, { mode: 'quit', startAt: NOW }]);
  });

  it('keeps the counter when the user says that it was clean time', async () => {
    expect(await chooseSwitch("I've had none: keep this counter")).toMatchObject([
      { mode: 'quit', startAt: getTimestampBefore({ days: 10 }) },
    ]);
  });
});
