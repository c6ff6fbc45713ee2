import { MS_PER_SECOND } from '@/domain/time/units';
import { readTimestamp } from '@/services/read-timestamp';
import type { AppActivity, Unsubscribe } from '@/services/services';

import { setLocale, setNow } from './device-slice';
import type { AppThunk } from './root-reducer';

/** Keeps the store's time and locale current. This is the app's only clock timer, and it stops in the background. */
export function syncDeviceState(): AppThunk<Unsubscribe> {
  return (dispatch, _, { services: { clock, appLifecycle, getLocale } }) => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    const handleTick = (): void => {
      dispatch(setNow(readTimestamp(clock)));
      timer = setTimeout(handleTick, MS_PER_SECOND - (clock.getEpochMs() % MS_PER_SECOND));
    };

    const handleActivity = (activity: AppActivity): void => {
      clearTimeout(timer);
      if (activity === 'background') return;
      dispatch(setLocale(getLocale()));
      handleTick();
    };

    handleActivity(appLifecycle.getActivity());
    const unsubscribe = appLifecycle.subscribe(handleActivity);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  };
}
