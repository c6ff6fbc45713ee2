import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';

import { createInitialAppData } from '@/domain/initial-app-data';
import type { AppData } from '@/domain/schemas';
import { readTimestamp } from '@/services/read-timestamp';
import type { Services } from '@/services/services';
import type { AppDataRepository } from '@/storage/app-data-repository';
import { createSerialQueue } from '@/storage/serial-queue';

import { setNow } from './device-slice';
import { confirmCommit } from './persistence-slice';
import { saveLatestAppData } from './persistence-thunks';
import { rootReducer, type AppDispatch, type RootState, type StoreDependencies } from './root-reducer';
import { syncSurfaces } from './sync-surfaces';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

interface StoreOptions {
  services: Services;
  repository: AppDataRepository;
  /** Null on first launch. */
  storedAppData: AppData | null;
}

export function createAppStore({ services, repository, storedAppData }: StoreOptions): AppStore {
  const dependencies: StoreDependencies = {
    services,
    repository,
    saveQueue: createSerialQueue(),
    surfaceQueue: createSerialQueue(),
  };
  const locale = services.getLocale();
  const appData = storedAppData ?? createInitialAppData(locale.currencyCode, services.createId);

  const listeners = createListenerMiddleware<RootState, AppDispatch, StoreDependencies>({ extra: dependencies });
  listeners.startListening({
    predicate: (_, state, previousState) => state.data.appData !== previousState.data.appData,
    effect: async (_, { dispatch }) => {
      // A new record can be later than the last tick.
      dispatch(setNow(readTimestamp(services.clock)));
      await dispatch(saveLatestAppData());
    },
  });
  listeners.startListening({ actionCreator: confirmCommit, effect: (_, { dispatch }) => dispatch(syncSurfaces()) });

  return configureStore({
    reducer: rootReducer,
    preloadedState: {
      data: { appData, undoAppData: null },
      device: { now: readTimestamp(services.clock), locale },
      persistence: { committedAppData: storedAppData, hasSaveFailed: false },
    },
    // The two development checks traverse every record on every clock tick.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
    devTools: false,
  });
}
