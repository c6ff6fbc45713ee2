import { AppState, type AppStateStatus } from 'react-native';

import type { AppActivity, AppLifecycle } from '../services';

/** iOS also reports `unknown` during launch; the app is not yet in the foreground then. */
function convertToActivity(status: AppStateStatus): AppActivity {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const deviceAppLifecycle: AppLifecycle = {
  getActivity: () => convertToActivity(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) => listener(convertToActivity(status)));
    return () => subscription.remove();
  },
};
