import {
  configureStore,
  createAction,
  createListenerMiddleware,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { AppConfig } from '../config';
import { createApiClient } from '../services/api/client';
import type { DeviceServices } from '../services/device/types';
import { createDatabase } from '../services/storage/database';
import { expireSession } from './account/sessionThunks';
import { FEATURES } from './features';
import { rootReducer } from './rootReducer';
import { selectSession } from './slices/accountSlice';
import { startupStatusChanged, unreadableRecordFound } from './slices/appSlice';
import type { AppDispatch, Dependencies, RootState } from './types';

const storeReset = createAction('store/reset');

/** Creates the store, with the functions that start and stop its features. */
export function createAppRuntime(services: DeviceServices, config: AppConfig) {
  const dependencies: Dependencies = {
    services,
    config,
    api: createApiClient(config.apiUrl, services.network, {
      getSession: () => selectSession(store.getState()),
      onUnauthorized: error => store.dispatch(expireSession(error)),
    }),
    database: createDatabase(services.storage, {
      onUnreadable: key => store.dispatch(unreadableRecordFound(key)),
    }),
    eraseLocalData,
  };
  const listeners = createListenerMiddleware<
    RootState,
    AppDispatch,
    Dependencies
  >({
    extra: dependencies,
  });
  const store = configureStore({
    reducer: (state: RootState | undefined, action: UnknownAction) =>
      rootReducer(storeReset.match(action) ? undefined : state, action),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both development checks walk the whole catalogue on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });

  let cleanUps: (() => void)[] = [];
  let stopCount = 0;

  function startFeatures(): void {
    for (const feature of FEATURES) {
      feature.start?.({
        ...dependencies,
        dispatch: store.dispatch,
        getState: store.getState,
        startListening: listeners.startListening,
        onStop: cleanUp => cleanUps.push(cleanUp),
      });
    }
  }

  /** Call again to retry after the startup status `failed`. */
  async function start(): Promise<void> {
    const stopCountAtStart = stopCount;
    store.dispatch(startupStatusChanged('loading'));
    try {
      await Promise.all(
        FEATURES.map(({ restore }) => restore && store.dispatch(restore())),
      );
    } catch {
      store.dispatch(startupStatusChanged('failed'));
      return;
    }
    if (stopCount === stopCountAtStart) {
      startFeatures();
      store.dispatch(startupStatusChanged('ready'));
    }
  }

  function stop(): void {
    stopCount += 1;
    listeners.clearListeners();
    cleanUps.forEach(cleanUp => cleanUp());
    cleanUps = [];
  }

  async function eraseLocalData(): Promise<void> {
    stop();
    try {
      await dependencies.database.clear();
      store.dispatch(storeReset());
    } finally {
      await start();
    }
  }

  return { store, start, stop };
}
