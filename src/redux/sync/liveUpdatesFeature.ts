import { isAnyOf } from '@reduxjs/toolkit';
import { openEventStream } from '../../services/api/eventStream';
import type { ApiSchemas } from '../../services/api/types';
import type { Unsubscribe } from '../../services/device/types';
import { refreshCatalogue } from '../catalogue/catalogueThunks';
import { selectSession, selectUserId } from '../slices/accountSlice';
import type { AppThunk, Feature } from '../types';
import { selectIsOnline } from './onlineState';
import {
  catalogueEventReceived,
  communityEventReceived,
  liveUpdatesConnected,
  ratingConfirmed,
  ratingEventReceived,
  syncEventReceived,
} from './syncActions';

/** An event type that this release does not know is ignored. */
function dispatchEvent({
  type,
  combinationId,
  ratingAvg = 0,
  ratingCount = 0,
}: ApiSchemas['Event']): AppThunk {
  return dispatch => {
    if (type === 'rating' && combinationId !== undefined) {
      dispatch(ratingEventReceived({ combinationId, ratingAvg, ratingCount }));
    } else if (type === 'community') {
      dispatch(communityEventReceived({ combinationId }));
    } else if (type === 'catalogue') {
      dispatch(catalogueEventReceived());
    } else if (type === 'sync') {
      dispatch(syncEventReceived());
    }
  };
}

/** Listens to the server's change notices while the app is online. */
export const liveUpdatesFeature: Feature = {
  start({ dispatch, getState, config, services, startListening, onStop }) {
    let closeStream: Unsubscribe | undefined;

    function replaceStream(): void {
      closeStream?.();
      closeStream = selectIsOnline(getState())
        ? openEventStream({
            apiUrl: config.apiUrl,
            network: services.network,
            clock: services.clock,
            getToken: () => selectSession(getState())?.token,
            onConnect: () => dispatch(liveUpdatesConnected()),
            onEvent: event => dispatch(dispatchEvent(event)),
          })
        : undefined;
    }

    startListening({
      predicate: (_action, state, previousState) =>
        selectIsOnline(state) !== selectIsOnline(previousState) ||
        selectUserId(state) !== selectUserId(previousState),
      effect: replaceStream,
    });
    startListening({
      matcher: isAnyOf(
        catalogueEventReceived,
        liveUpdatesConnected,
        ratingConfirmed,
      ),
      effect: () => dispatch(refreshCatalogue()),
    });
    onStop(() => closeStream?.());
    replaceStream();
  },
};
