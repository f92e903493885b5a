import { activityChanged, connectivityChanged } from './slices/appSlice';
import type { Feature } from './types';

/** Mirrors the app's lifecycle and the phone's connectivity into the store. */
export const deviceStateFeature: Feature = {
  start({ dispatch, services: { appLifecycle, connectivity }, onStop }) {
    dispatch(activityChanged(appLifecycle.isActive()));
    onStop(
      appLifecycle.subscribe(isActive => dispatch(activityChanged(isActive))),
    );
    onStop(
      connectivity.subscribe(isConnected =>
        dispatch(connectivityChanged(isConnected)),
      ),
    );
  },
};
