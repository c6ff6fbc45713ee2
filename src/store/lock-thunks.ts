import { Platform } from 'react-native';

import type { ClockReading } from '@/domain/lock-state';
import type { AppActivity, AuthenticationResult, Clock, Unsubscribe } from '@/services/services';

import { updateSettings } from './data-slice';
import { selectIsLocked, selectIsLockEnabled, selectLockState } from './lock-selectors';
import { applyLockEvent } from './lock-slice';
import type { AppThunk } from './root-reducer';
import { showToast } from './ui-slice';

function readClocks(clock: Clock): ClockReading {
  return { epochMs: clock.getEpochMs(), monotonicMs: performance.now() };
}

/** Reports the app's activity to the lock until the returned function is called. */
export function syncLockActivity(): AppThunk<Unsubscribe> {
  return (dispatch, _, { services: { appLifecycle, clock } }) => {
    const reportActivity = (activity: AppActivity): void => {
      const isSystemUiReportedAsBackground = Platform.OS === 'android';
      dispatch(
        applyLockEvent({ type: 'activityChanged', activity, at: readClocks(clock), isSystemUiReportedAsBackground }),
      );
    };
    reportActivity(appLifecycle.getActivity());
    return appLifecycle.subscribe(reportActivity);
  };
}

/** Resolves to `cancelled` while another prompt is open. Without a passcode nothing can unlock, so the lock turns off. */
function authenticateUser(promptMessage: string): AppThunk<Promise<AuthenticationResult>> {
  return async (dispatch, getState, { services: { authenticator, clock } }) => {
    if (selectLockState(getState()).isAuthenticating) return 'cancelled';
    dispatch(applyLockEvent({ type: 'authenticationStarted' }));
    const result = await authenticator.authenticate(promptMessage);

    if (result === 'noPasscode') {
      if (selectIsLockEnabled(getState())) dispatch(updateSettings({ lockEnabled: false }));
      const message = "This phone has no passcode, so Daymark can't check that it's you. Set one to use the lock.";
      dispatch(showToast({ kind: 'error', title: 'The lock is off', message }));
    }
    dispatch(
      applyLockEvent(
        result === 'success'
          ? { type: 'authenticationSucceeded', at: readClocks(clock) }
          : { type: 'authenticationRejected', rejection: result === 'cancelled' ? 'cancelled' : 'failed' },
      ),
    );
    return result;
  };
}

export function unlockApp(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { fileExporter } }) => {
    await dispatch(authenticateUser('Unlock Daymark'));
    const { systemUiCount, isAuthenticating } = selectLockState(getState());
    // A share sheet that was left open stays above the lock screen and cannot be closed, so its file is deleted.
    if (selectIsLocked(getState()) && !isAuthenticating && systemUiCount > 0) {
      await fileExporter.deleteExportedFiles().catch(() => undefined);
    }
  };
}

export function setLockEnabled(isEnabled: boolean): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const result = await dispatch(authenticateUser(isEnabled ? 'Turn on the lock' : 'Turn off the lock'));
    if (result === 'success') dispatch(updateSettings({ lockEnabled: isEnabled }));
    if (result === 'failed') {
      const message = `The lock is still ${isEnabled ? 'off' : 'on'}. Try again.`;
      dispatch(showToast({ kind: 'error', title: "We couldn't confirm it's you", message }));
    }
  };
}
