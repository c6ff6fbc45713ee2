import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '../services';
import { ignoreRejection } from './ignore-rejection';

let acquisitionCount = 0;

export const deviceKeepAwake: KeepAwake = {
  acquire() {
    // The screen stays on while any tag is active, so one holder's release does not affect another.
    const tag = `daymark-${++acquisitionCount}`;
    // Both calls reject on Android once the activity is destroyed.
    ignoreRejection(activateKeepAwakeAsync(tag));
    return () => ignoreRejection(deactivateKeepAwake(tag));
  },
};
