import { Platform } from 'react-native';

import { nativeSurfaces } from '../../../modules/native-surfaces';
import type { EventQueue } from '../services';

const appGroupEventQueue: EventQueue = {
  readEvents: () => nativeSurfaces.readEvents(),
  deleteEvents: (fileNames) => nativeSurfaces.deleteEvents(fileNames),
  subscribe(listener) {
    const subscription = nativeSurfaces.addListener('onEventQueued', listener);
    return () => subscription.remove();
  },
};

const emptyEventQueue: EventQueue = {
  readEvents: () => Promise.resolve([]),
  deleteEvents: () => Promise.resolve(),
  subscribe: () => () => undefined,
};

/** Only voice shortcuts and the watch app queue events, and both are exclusive to iOS. */
export const deviceEventQueue: EventQueue = Platform.OS === 'ios' ? appGroupEventQueue : emptyEventQueue;
