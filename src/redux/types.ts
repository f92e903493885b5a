import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { AppConfig } from '../config';
import type { ApiClient } from '../services/api/client';
import type { DeviceServices } from '../services/device/types';
import type { Database } from '../services/storage/database';
import type { rootReducer } from './rootReducer';

/** What thunks and listeners receive as their extra argument. */
export interface Dependencies {
  services: DeviceServices;
  config: AppConfig;
  database: Database;
  api: ApiClient;
  /** Removes everything stored, and restarts the app as on a first launch. */
  eraseLocalData: () => Promise<void>;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Dependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Dependencies,
  UnknownAction
>;
type StartListening = TypedStartListening<RootState, AppDispatch, Dependencies>;

/** What a feature's background work is given once the stored state is loaded. */
export interface FeatureContext extends Dependencies {
  dispatch: AppDispatch;
  getState: () => RootState;
  /** Listeners are removed when the app stops. */
  startListening: StartListening;
  /** Registers clean-up for timeouts, sockets and subscriptions. */
  onStop: (cleanUp: () => void) => void;
}

export interface Feature {
  /** Loads stored state. The first screen waits for it. */
  restore?: () => AppThunk<Promise<void>>;
  /** Starts listeners and background work, after every feature is restored. */
  start?: (context: FeatureContext) => void;
}
