import { hide, preventAutoHideAsync } from 'expo-splash-screen';

import { ignoreRejection } from './ignore-rejection';

// The library requires this call at module scope: after the first render the splash screen is already hidden.
ignoreRejection(preventAutoHideAsync());

export function hideDeviceSplashScreen(): void {
  hide();
}
