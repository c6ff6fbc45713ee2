import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { ThemeProvider } from '@/components/base/theme-provider';
import { LockGate } from '@/components/lock/lock-gate';
import { ReturnHomeOnLock } from '@/components/lock/return-home-on-lock';
import { useLockSync } from '@/components/lock/use-lock-sync';
import { MilestoneWatcher } from '@/components/milestone/milestone-watcher';
import { OverlayAndToastProvider } from '@/components/overlay/overlay-and-toast-provider';
import { DeepLinkHandler } from '@/navigation/deep-link-handler';
import { NavigationRoot } from '@/navigation/navigation-root';
import { RootNavigator } from '@/navigation/root-navigator';
import { RecoveryScreen } from '@/screens/recovery-screen';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/selectors';
import { syncDeviceState } from '@/store/sync-device-state';
import { startSurfaceSync } from '@/store/sync-surfaces';

import { SaveFailureBanner } from './save-failure-banner';

/** Everything that needs the store. The error boundary is inside it, so unsaved changes survive a render error. */
export function AppShell(): ReactElement {
  const dispatch = useAppDispatch();
  const theme = useAppSelector((state) => selectSettings(state).theme);
  useEffect(() => dispatch(syncDeviceState()), [dispatch]);
  useLockSync();
  useEffect(() => dispatch(startSurfaceSync()), [dispatch]);

  return (
    <ThemeProvider theme={theme}>
      <ErrorBoundary FallbackComponent={RecoveryScreen}>
        <NavigationRoot>
          <LockGate>
            <SaveFailureBanner>
              <OverlayAndToastProvider>
                <RootNavigator />
                <ReturnHomeOnLock />
                <DeepLinkHandler />
                <MilestoneWatcher />
              </OverlayAndToastProvider>
            </SaveFailureBanner>
          </LockGate>
        </NavigationRoot>
      </ErrorBoundary>
    </ThemeProvider>
  );
}
