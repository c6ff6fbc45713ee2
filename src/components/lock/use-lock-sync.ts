import { useEffect } from 'react';

import { useServices } from '@/hooks/use-services';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsLockEnabled } from '@/store/lock-selectors';
import { syncLockActivity } from '@/store/lock-thunks';

/** Connects the lock to the device. Call it outside the error boundary, so that the app also locks after an error. */
export function useLockSync(): void {
  const dispatch = useAppDispatch();
  const { screenPrivacy } = useServices();
  const isLockEnabled = useAppSelector(selectIsLockEnabled);

  useEffect(() => dispatch(syncLockActivity()), [dispatch]);

  useEffect(() => {
    // If this fails, LockGate still covers the content when the app leaves the foreground.
    screenPrivacy.setProtectionEnabled(isLockEnabled).catch(() => undefined);
  }, [screenPrivacy, isLockEnabled]);
}
