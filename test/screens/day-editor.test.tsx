import { screen } from '@testing-library/react-native';

import { buildDayOverride, buildReset, buildUrge, buildUseLog, getTimestampBefore, NOW } from '../fixtures/builders';
import { renderHabitDetail } from '../setup/render-app';
import { doublePress, enterText, pickTime, press } from '../setup/user-actions';

const STARTED_TODAY = { startAt: getTimestampBefore({ hours: 1 }) };

async function renderDay(dayOfMonth, ...parameters) {
  const app = await renderHabitDetail(...parameters);
  await press('Calendar');
  await press(new RegExp(`January ${dayOfMonth},`));
  return app;
}

async function returnToDetail() {
  await press('Close');
  await press('Back');
}

it('acceptance check 7: logging 4 uses on an unknown yesterday with a limit of 3 shows over-limit', async () => {
  await renderDay(9, { ...STARTED_TODAY, mode: 'cutback', dailyLimit: 3 });
  expect(screen.getByRole('status')).toHaveAccessibleName('Unknown');

  await press('Log use');
  await enterText('Amount', '4');
  await press('Log use');
  await press('Close');

  expect(screen.getByRole('button', { name: 'Saturday, January 9, Over limit' })).toBeOnTheScreen();
});

it('acceptance check 8: marking a relapse day clean removes the reset and extends the streak', async () => {
  const app = await renderDay(9, {}, { resets: [buildReset()] });

  await press('Mark clean');
  await press('Mark clean');
  await returnToDetail();

  expect((await app.loadStoredAppData()).resets).toEqual([]);
  expect(screen.getByRole('timer')).toHaveAccessibleName('10 days clean');
});

describe('Mark clean', () => {
  it('states the effect before it deletes a reset', async () => {
    await renderDay(9, { dailyCost: 5 }, { resets: [buildReset()] });

    await press('Mark clean');

    expect(screen.getByText('Streak: 1d → 10d')).toBeOnTheScreen();
    expect(screen.getByText('Saved: $45.00 → $50.00')).toBeOnTheScreen();
  });

  it('keeps the reset when it is cancelled', async () => {
    const app = await renderDay(9, {}, { resets: [buildReset()] });

    await press('Mark clean');
    await press('Cancel');

    expect((await app.loadStoredAppData()).resets).toHaveLength(1);
  });

  it('overrides an over-limit day and keeps its use logs', async () => {
    const useLogs = [buildUseLog({ amount: 4 })];
    const app = await renderDay(9, { mode: 'cutback' }, { useLogs });

    await press('Mark clean');

    expect(await app.loadStoredAppData()).toMatchObject({
      useLogs,
      dayOverrides: [{ date: '2027-01-09', status: 'clean' }],
    });
  });

  it('writes no override for today', async () => {
    const app = await renderDay(10, {}, { resets: [buildReset({ at: NOW })] });

    await press('Mark clean');
    await press('Mark clean');

    expect(await app.loadStoredAppData()).toMatchObject({ resets: [], dayOverrides: [] });
  });

  it('can be undone while the editor is open', async () => {
    await renderDay(9, STARTED_TODAY);
    await press('Mark clean');

    await press('Undo');

    expect(screen.getByRole('status')).toHaveAccessibleName('Unknown');
  });

  it('offers to move the start to a day before it', async () => {
    await renderDay(5, STARTED_TODAY);
    await press('Mark clean');

    await press('Move my start date here');
    await press('Move start');
    await returnToDetail();

    expect(screen.getByRole('timer')).toHaveAccessibleName('5 days 14 hours clean');
  });
});

describe('Add relapse', () => {
  it.each([
    ['noon', 5, {}, '2027-01-05T12:00:00.000-05:00'],
    [
      'the start when noon is earlier',
      7,
      { startAt: '2027-01-07T18:30:00.000-05:00' },
      '2027-01-07T18:30:00.000-05:00',
    ],
  ])('adds a calendar reset at %s', async (_, dayOfMonth, habit, expectedAt) => {
    const app = await renderDay(dayOfMonth, habit);

    await press('Add relapse');
    await press('Log reset');

    expect((await app.loadStoredAppData()).resets).toMatchObject([{ at: expectedAt, source: 'calendar' }]);
  });

  it('defaults to now on the morning of today', async () => {
    const now = '2027-01-10T08:00:00.000-05:00';
    const app = await renderDay(10, {}, {}, { now });

    await press('Add relapse');
    await press('Log reset');

    expect((await app.loadStoredAppData()).resets).toMatchObject([{ at: now }]);
  });

  it('writes an override, not a reset, before the start date', async () => {
    const app = await renderDay(5, STARTED_TODAY);

    await press('Add relapse');

    expect(await app.loadStoredAppData()).toMatchObject({ resets: [], dayOverrides: [{ status: 'relapse' }] });
  });
});

describe('Clear', () => {
  it('deletes resets and use logs after confirmation, and keeps urges', async () => {
    const urges = [buildUrge()];
    const app = await renderDay(9, { mode: 'cutback' }, { resets: [buildReset()], useLogs: [buildUseLog()], urges });

    await press('Clear');
    await press('Clear day');

    expect(await app.loadStoredAppData()).toMatchObject({ resets: [], useLogs: [], urges });
  });

  it('removes an override without confirmation', async () => {
    await renderDay(9, STARTED_TODAY, { dayOverrides: [buildDayOverride()] });

    await press('Clear');

    expect(screen.getByRole('status')).toHaveAccessibleName('Unknown');
  });

  it('is disabled on a day without entries', async () => {
    await renderDay(9);

    expect(screen.getByRole('button', { name: 'Clear' })).toBeDisabled();
  });
});

describe('records', () => {
  const records = { resets: [buildReset()], useLogs: [buildUseLog()], urges: [buildUrge()] };

  it('lists every record of a full day on request', async () => {
    await renderDay(9, { mode: 'cutback' }, { useLogs: Array.from({ length: 6 }, () => buildUseLog()) });

    await press('Show 4 earlier entries');

    expect(screen.getAllByRole('button', { name: /^Edit Use/ })).toHaveLength(6);
  });

  it('edits a use log in place', async () => {
    const app = await renderDay(9, { mode: 'cutback' }, records);

    await press(/^Edit Use/);
    await enterText('Amount', '2');
    await press('Save');

    expect((await app.loadStoredAppData()).useLogs).toEqual([{ ...records.useLogs[0], amount: 2 }]);
  });

  it('keeps the time and source of an edited reset', async () => {
    const reset = buildReset({ at: '2027-01-09T09:15:42.000+08:00', source: 'watch' });
    const app = await renderDay(9, {}, { resets: [reset] });

    await press(/^Edit Reset/);
    await press('Stress', 'checkbox');
    await press('Save');

    expect((await app.loadStoredAppData()).resets).toEqual([{ ...reset, triggers: ['Stress'] }]);
  });

  it.each([
    ['Reset', 'resets'],
    ['Use', 'useLogs'],
    ['Urge', 'urges'],
  ])('deletes one %s', async (rowTitle, collection) => {
    const app = await renderDay(9, { mode: 'cutback' }, records);

    await press(new RegExp(`^Edit ${rowTitle}`));
    await press('Delete');

    expect(await app.loadStoredAppData()).toMatchObject({ ...records, [collection]: [] });
  });
});

describe('stepping', () => {
  it('fills in consecutive days without closing the editor', async () => {
    const app = await renderDay(9, STARTED_TODAY);

    await press('Mark clean');
    await press('Previous day');
    await press('Mark clean');

    expect((await app.loadStoredAppData()).dayOverrides).toMatchObject([
      { date: '2027-01-09' },
      { date: '2027-01-08' },
    ]);
  });

  it('moves the calendar to the month of the edited day', async () => {
    await renderDay(1);

    await press('Previous day');
    await press('Close');

    expect(screen.getByText('December 2026')).toBeOnTheScreen();
  });

  it('stops at today', async () => {
    await renderDay(10);

    expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
  });
});

it('keeps the UTC offset when a reset from another time zone is edited', async () => {
  const app = await renderDay(9, {}, { resets: [buildReset({ at: '2027-01-09T07:00:00.000+08:00' })] });

  await press(/^Edit Reset/);
  await pickTime('07:05');
  await press('Save');

  expect((await app.loadStoredAppData()).resets[0].at).toBe('2027-01-09T07:05:00.000+08:00');
});

describe('Undo after a double tap', () => {
  it.each([
    [/^Edit Reset/, 'Delete'],
    ['Clear', 'Clear day'],
    ['Mark clean', 'Mark clean'],
  ])('restores the reset removed by %s and %s', async (firstName, secondName) => {
    const app = await renderDay(9, {}, { resets: [buildReset()] });
    await press(firstName);
    await doublePress(secondName);

    await press('Undo');

    expect((await app.loadStoredAppData()).resets).toHaveLength(1);
  });

  it.each(['Mark clean', 'Add relapse'])('removes the override written by %s', async (name) => {
    const app = await renderDay(9, STARTED_TODAY);
    await doublePress(name);

    await press('Undo');

    expect((await app.loadStoredAppData()).dayOverrides).toEqual([]);
  });
});

describe.each([
  ['sheet', 'Add relapse', 'Close'],
  ['dialog', 'Clear', 'Cancel'],
])('a %s that has captured data', (_, openName, closeName) => {
  beforeEach(async () => {
    await renderDay(9, { mode: 'cutback' }, { useLogs: [buildUseLog({ amount: 4 })] });
    await press('Mark clean');
    await press(openName);
  });

  it('hides Undo while it is open', () => {
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('offers Undo again once it is closed', async () => {
    await press(closeName);

    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });
});
