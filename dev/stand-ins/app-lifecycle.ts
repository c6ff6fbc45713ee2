import type { AppActivity, AppLifecycle } from '@/services/services';

import { createEmitter } from './emitter';

export interface ManualAppLifecycle extends AppLifecycle {
  setActivity(activity: AppActivity): void;
}

export function createManualAppLifecycle(): ManualAppLifecycle {
  const emitter = createEmitter<AppActivity>();
  let currentActivity: AppActivity = 'active';
  return {
    getActivity: () => currentActivity,
    subscribe: emitter.subscribe,
    setActivity(activity) {
      currentActivity = activity;
      emitter.emit(activity);
    },
  };
}
