import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Keyboard, Platform } from 'react-native';

import { addMilliseconds } from '@/domain/time/timestamp';

import { createFakeServices } from '../fakes/fake-services';
import { buildAppData, buildHabit, DEFAULT_HABIT_ID, NOW } from '../fixtures/builders';
import { deferResult } from '../setup/defer-result';
import { openSettings } from '../setup/open-settings';
import { renderApp } from '../setup/render-app';
import { advanceTimers, enterText, openHabit, press, pressAndroidBack } from '../setup/user-actions';

type App = Awaited<ReturnType<typeof renderApp>>;

const LOCK_SWITCH = 'Lock with Face ID';

function renderWithLock({ services = createFakeServices(), isLockEnabled = true, hasUnseenMilestones = false } = {}) {
  const appData = buildAppData({ habits: [buildHabit()], settings: { lockEnabled: isLockEnabled } });
  return renderApp({ services, appData, hasUnseenMilestones });
}

/** Leaves the app, returns and cancels the prompt. */
async function lockApp({ services, setActivity }: App) {
  services.authenticator.authenticate.mockResolvedValueOnce('cancelled');
  await setActivity('background');
  await setActivity('active');
}

function expectLocked() {
  expect(screen.getByRole('heading', { name: 'Daymark is locked' })).toBeOnTheScreen();
  expect(screen.getAllByRole('button')).toHaveLength(1);
  expect(screen.queryByText(/Vaping/)).toBeNull();
  expect(screen.queryByLabelText(/Vaping/)).toBeNull();
}

function expectHome() {
  expect(screen.getByRole('button', { name: /^Vaping, Grade/ })).toBeVisible();
}

describe('locking', () => {
  it('acceptance check 9: reopening shows the lock screen, and cancelling keeps the content hidden', async () => {
    const app = await renderWithLock({ isLockEnabled: false });
    await openSettings();
    await press(LOCK_SWITCH, 'switch');

    await lockApp(app);

    expectLocked();
  });

  it('hides the content at launch, before the prompt is answered', async () => {
    const services = createFakeServices();
    deferResult(services.authenticator.authenticate);

    await renderWithLock({ services });

    expectLocked();
  });

  it('unlocks on a retry after a failure', async () => {
    const services = createFakeServices();
    services.authenticator.authenticate.mockResolvedValueOnce('failed');
    await renderWithLock({ services });
    expect(screen.getByText(/couldn't confirm it's you/)).toBeOnTheScreen();

    await press('Unlock');

    expectHome();
  });

  it('prompts once when Face ID deactivates and reactivates the app', async () => {
    const services = createFakeServices();
    const finishPrompt = deferResult(services.authenticator.authenticate);
    const { setActivity } = await renderWithLock({ services });

    await setActivity('inactive');
    await finishPrompt('cancelled');
    await setActivity('active');

    expect(services.authenticator.authenticate).toHaveBeenCalledTimes(1);
  });

  it('covers the content only while the app is inactive', async () => {
    const { services, setActivity } = await renderWithLock();

    await setActivity('inactive');
    expect(screen.queryByText('Vaping')).toBeNull();
    await setActivity('active');

    expectHome();
    expect(services.authenticator.authenticate).toHaveBeenCalledTimes(1);
  });

  it('never prompts while the lock is off', async () => {
    const app = await renderWithLock({ isLockEnabled: false });

    await lockApp(app);

    expectHome();
    expect(app.services.authenticator.authenticate).not.toHaveBeenCalled();
  });

  it('opens, turns the lock off and says why when the passcode was removed', async () => {
    const services = createFakeServices();
    services.authenticator.authenticate.mockResolvedValue('noPasscode');

    const { loadStoredAppData } = await renderWithLock({ services });

    expectHome();
    expect(screen.getByText(/This phone has no passcode/)).toBeOnTheScreen();
    expect((await loadStoredAppData()).settings.lockEnabled).toBe(false);
  });
});

describe('under the lock screen', () => {
  it('draws nothing and accepts no touch or focus', async () => {
    const app = await renderWithLock();
    await lockApp(app);
    const card = screen.getByLabelText(/^Vaping, Grade/, { includeHiddenElements: true });

    const styles = [];
    for (let element = card.parent; element; element = element.parent) styles.push(element.props.style);

    expect(styles).toContainEqual(expect.objectContaining({ opacity: 0, pointerEvents: 'none' }));
    expect(card).toHaveProp('tabIndex', -1);
  });

  it('hides an open sheet and keeps its draft', async () => {
    const app = await renderWithLock();
    await openHabit();
    await press('Log reset');
    await enterText(/^Note/, 'Half a thought');

    await lockApp(app);
    expectLocked();
    await press('Unlock');

    expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  it('dismisses the keyboard', async () => {
    const app = await renderWithLock();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await app.setActivity('background');

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('leaves the app on Android Back without closing the sheet or its screen', async () => {
    const app = await renderWithLock();
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockClear();
    await openHabit();
    await press('Log reset');
    await lockApp(app);

    await pressAndroidBack();
    expectLocked();
    await press('Unlock');

    expect(exitApp).toHaveBeenCalledTimes(1);
    await press('Close');
    expect(screen.getByRole('heading', { name: 'Vaping' })).toBeOnTheScreen();
  });

  it('holds a deep link until unlocking', async () => {
    const app = await renderWithLock();
    await lockApp(app);

    await act(async () => app.services.links.emitUrl(`daymark://habit/${DEFAULT_HABIT_ID}`));
    expectLocked();
    await press('Unlock');

    expect(screen.getByRole('button', { name: 'Log reset' })).toBeOnTheScreen();
  });

  it('neither celebrates nor announces a milestone', async () => {
    const services = createFakeServices();
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
    services.authenticator.authenticate.mockResolvedValue('cancelled');
    const { loadStoredAppData } = await renderWithLock({ services, hasUnseenMilestones: true });

    await advanceTimers(2000);

    expect((await loadStoredAppData()).milestonesSeen).toEqual([]);
    expect(announce).not.toHaveBeenCalled();
  });

  it.each([
    ['Habit Detail', () => openHabit()],
    ['Settings', openSettings],
  ])('returns from %s to Home each time', async (_, openScreen) => {
    const app = await renderWithLock();

    for (let lockIndex = 0; lockIndex < 2; lockIndex++) {
      await openScreen();
      await lockApp(app);
      await press('Unlock');
      expectHome();
    }
  });
});

describe("the app's own share sheet", () => {
  async function leaveThroughShareSheet(awayMs: number, clockChangeMs = 0) {
    const { services, setActivity } = await renderWithLock();
    services.authenticator.authenticate.mockResolvedValue('cancelled');
    const closeShareSheet = deferResult(services.fileExporter.shareTextFile);
    await openSettings();
    await press('Export backup');
    await setActivity('background');
    await advanceTimers(awayMs);
    jest.setSystemTime(Date.now() + clockChangeMs);
    await closeShareSheet();
    await setActivity('active');
  }

  it('locks within 60 seconds on iOS only', async () => {
    await leaveThroughShareSheet(59_000);

    expect(screen.queryByText('Daymark is locked') !== null).toBe(Platform.OS === 'ios');
  });

  it.each([
    ['cancelled', 1],
    ['success', 0],
  ])('when it stays open and unlocking ends in %s, deletes its file %d times', async (result, deletionCount) => {
    const { services, resumeAt } = await renderWithLock();
    services.authenticator.authenticate.mockResolvedValue(result);
    services.fileExporter.deleteExportedFiles.mockClear();
    deferResult(services.fileExporter.shareTextFile);
    await openSettings();
    await press('Export backup');

    await resumeAt(addMilliseconds(NOW, 61_000));

    expect(services.fileExporter.deleteExportedFiles).toHaveBeenCalledTimes(deletionCount);
  });

  it('locks after 60 seconds', async () => {
    await leaveThroughShareSheet(61_000);

    expectLocked();
  });

  it('locks after 60 seconds when the clock was set back', async () => {
    await leaveThroughShareSheet(61_000, -50_000);

    expectLocked();
  });
});

describe('the lock setting', () => {
  it.each([true, false])(
    'changes from %s after authentication, with app switcher protection',
    async (isLockEnabled) => {
      const { services, loadStoredAppData } = await renderWithLock({ isLockEnabled });
      expect(services.screenPrivacy.setProtectionEnabled).toHaveBeenLastCalledWith(isLockEnabled);
      await openSettings();

      await press(LOCK_SWITCH, 'switch');

      expect(screen.getByRole('switch', { checked: !isLockEnabled })).toBeOnTheScreen();
      expect((await loadStoredAppData()).settings.lockEnabled).toBe(!isLockEnabled);
      expect(services.screenPrivacy.setProtectionEnabled).toHaveBeenLastCalledWith(!isLockEnabled);
    },
  );

  it.each([
    [true, 'cancelled'],
    [true, 'failed'],
    [false, 'cancelled'],
    [false, 'noPasscode'],
  ])('stays %s when the result is %s', async (isLockEnabled, result) => {
    const { services } = await renderWithLock({ isLockEnabled });
    services.authenticator.authenticate.mockResolvedValue(result);
    await openSettings();

    await press(LOCK_SWITCH, 'switch');

    expect(screen.getByRole('switch', { checked: isLockEnabled })).toBeOnTheScreen();
  });

  it('opens one prompt on a double tap', async () => {
    const { services } = await renderWithLock({ isLockEnabled: false });
    deferResult(services.authenticator.authenticate);
    await openSettings();

    await press(LOCK_SWITCH, 'switch');
    await press(LOCK_SWITCH, 'switch');

    expect(services.authenticator.authenticate).toHaveBeenCalledTimes(1);
  });

  it('is disabled with an explanation until biometrics are enrolled', async () => {
    const { services, setActivity } = await renderWithLock({ isLockEnabled: false });
    services.authenticator.getSecurityLevel.mockResolvedValueOnce('passcode');
    await openSettings();
    expect(screen.getByRole('switch')).toBeDisabled();
    expect(screen.getByText(/set up Face ID in your phone's settings/)).toBeOnTheScreen();

    await setActivity('background');
    await setActivity('active');

    expect(screen.getByRole('switch')).toBeEnabled();
  });

  it('can be turned off after biometrics were removed', async () => {
    const { services } = await renderWithLock();
    services.authenticator.getSecurityLevel.mockResolvedValue('passcode');
    await openSettings();

    await press(LOCK_SWITCH, 'switch');

    expect(screen.getByRole('switch', { checked: false })).toBeOnTheScreen();
  });
});
