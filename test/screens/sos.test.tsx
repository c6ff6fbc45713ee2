import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderHabit } from '../setup/render-app';
import { advanceTimers, doublePress, press } from '../setup/user-actions';

async function renderSos(...parameters) {
  const app = await renderHabit(...parameters);
  await press('Craving SOS for Vaping');
  return app;
}

async function renderQuestion(...parameters) {
  const app = await renderSos(...parameters);
  await press("I'm ready to finish");
  return app;
}

describe('breathing', () => {
  it('starts a 2-minute session with one tap from Home', async () => {
    await renderSos();

    expect(screen.getByRole('timer')).toHaveAccessibleName('Breathe in');
    expect(screen.getByText('2:00')).toBeOnTheScreen();
  });

  it.each([
    [4, 'Hold'],
    [8, 'Breathe out'],
    [14, 'Breathe in'],
  ])('after %i seconds says %s', async (secondCount, expectedInstruction) => {
    await renderSos();

    await advanceTimers(secondCount * 1000);

    expect(screen.getByRole('timer')).toHaveAccessibleName(expectedInstruction);
  });

  it('has the right phase and remaining time after returning from the background', async () => {
    const app = await renderSos();

    await app.resumeAt('2027-01-10T14:00:37.000-05:00');

    expect(screen.getByRole('timer')).toHaveAccessibleName('Breathe out');
    expect(screen.getByText('1:23')).toBeOnTheScreen();
  });

  it('keeps the elapsed time when the length changes', async () => {
    await renderSos();
    await advanceTimers(10_000);

    await press('5 minutes', 'radio');

    expect(screen.getByText('4:50')).toBeOnTheScreen();
  });

  it('plays a soft haptic at each phase', async () => {
    const app = await renderSos();

    await advanceTimers(4000);
    await advanceTimers(4000);

    expect(app.services.haptics.play.mock.calls).toEqual([['soft'], ['soft'], ['soft']]);
  });

  it('announces each phase to screen readers', async () => {
    await renderSos();

    await advanceTimers(4000);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Hold');
  });

  it('keeps the screen awake until the breathing ends', async () => {
    const { keepAwake } = (await renderSos()).services;
    expect(keepAwake.acquire).toHaveBeenCalledTimes(1);
    expect(keepAwake.release).not.toHaveBeenCalled();

    await press("I'm ready to finish");

    expect(keepAwake.release).toHaveBeenCalledTimes(1);
  });

  it("shows the user's reason", async () => {
    await renderSos({ reason: 'I want to run again.' });

    expect(screen.getByText('I want to run again.')).toBeOnTheScreen();
  });

  it('shows a fallback for an empty reason', async () => {
    await renderSos();

    expect(screen.getByText(/You chose this on a clearer day/)).toBeOnTheScreen();
  });

  it("uses the habit's tone", async () => {
    await renderSos({ toneOverride: 'tough' });

    expect(screen.getByText('You already decided. Breathe.')).toBeOnTheScreen();
  });

  it('asks the question when the time is over', async () => {
    const app = await renderSos();

    await app.resumeAt('2027-01-10T14:02:00.000-05:00');

    expect(screen.getByRole('heading', { name: 'Did the urge pass?' })).toBeOnTheScreen();
  });
});

describe('the question', () => {
  it('saves one passed urge of intensity 3 for Yes', async () => {
    const app = await renderQuestion();

    await doublePress('Yes');

    expect((await app.loadStoredAppData()).urges).toMatchObject([{ passed: true, intensity: 3, viaSos: true }]);
  });

  it('saves the chosen intensity for No', async () => {
    const app = await renderQuestion();

    await press('Intensity 5 of 5', 'radio');
    await press('No');

    expect((await app.loadStoredAppData()).urges).toMatchObject([{ passed: false, intensity: 5 }]);
  });

  it('leads to Detail with the streak unchanged', async () => {
    await renderQuestion();

    await press('No');

    expect(screen.getByRole('button', { name: 'Edit habit' })).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveAccessibleName('10 days clean');
  });

  it('saves nothing when it is closed', async () => {
    const app = await renderQuestion();

    await press('Close');

    expect((await app.loadStoredAppData()).urges).toEqual([]);
  });

  it('starts a full session for Breathe again', async () => {
    await renderQuestion();
    await advanceTimers(30_000);

    await press('Breathe again');

    expect(screen.getByText('2:00')).toBeOnTheScreen();
  });

  it.each([
    ['US', 'nicotine', '1-800-784-8669'],
    ['US', 'other', '1-800-662-4357'],
    ['GB', 'alcohol', '0300 123 1110'],
  ])('in %s calls the line for %s', async (regionCode, category, expectedNumber) => {
    const app = await renderQuestion({ category }, {}, { locale: { regionCode } });

    await press('Call a helpline');
    await press(`Call ${expectedNumber}`);

    expect(app.services.links.dialNumber).toHaveBeenCalledWith(expectedNumber);
  });

  it('opens the list of helplines in an unlisted region', async () => {
    await renderQuestion({}, {}, { locale: { regionCode: 'BR' } });

    await press('Call a helpline');

    expect(screen.getByRole('heading', { name: 'Helplines' })).toBeOnTheScreen();
  });
});
