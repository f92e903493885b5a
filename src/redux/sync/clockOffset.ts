import { REQUEST_TIMEOUT_MS } from '../../services/api/client';
import { clockOffsetChanged } from '../slices/syncSlice';
import type { AppThunk } from '../types';

/** Runs `sendRequest`, and updates the clock offset from its `serverTime`. */
export function measureClockOffset<Body extends { serverTime: string }>(
  sendRequest: () => Promise<Body>,
): AppThunk<Promise<Body>> {
  return async (dispatch, _getState, { services: { clock } }) => {
    const sentAtMs = clock.getNowMs();
    const body = await sendRequest();
    const receivedAtMs = clock.getNowMs();
    // After a longer time, the app was suspended and `serverTime` is stale.
    if (receivedAtMs - sentAtMs <= REQUEST_TIMEOUT_MS) {
      dispatch(clockOffsetChanged(Date.parse(body.serverTime) - receivedAtMs));
    }
    return body;
  };
}
