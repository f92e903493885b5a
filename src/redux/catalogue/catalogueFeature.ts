import type { Feature } from '../types';
import { loadCatalogue, refreshCatalogue } from './catalogueThunks';

/** Has no `restore`, so that the first screen never waits for the catalogue. */
export const catalogueFeature: Feature = {
  start({ dispatch, services, startListening, onStop }) {
    onStop(services.clock.scheduleTimeout(() => dispatch(loadCatalogue()), 0));
    startListening({
      predicate: (_action, { app }, { app: previousApp }) =>
        (app.isConnected && !previousApp.isConnected) ||
        (app.isActive && !previousApp.isActive),
      effect: () => dispatch(refreshCatalogue()),
    });
  },
};
