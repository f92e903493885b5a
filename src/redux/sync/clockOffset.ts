import { clamp } from '../../domain/numbers';
import { clockOffsetChanged } from '../slices/syncSlice';
import type { AppThunk } from '../types';

/**
 * Runs `sendRequest`, and corrects the clock offset by its `serverTime`. That
 * time lies between sending and receiving, which bounds the offset. An offset
 * within the bounds stays, so a slow response cannot spoil a precise one.
 */
export function measureClockOffset<Body extends { serverTime: string }>(
  sendRequest: () => Promise<Body>,
): AppThunk<Promise<Body>> {
  return async (dispatch, getState, { services: { clock } }) => {
    const sentAtMs = clock.getNowMs();
    const body = await sendRequest();
    const serverMs = Date.parse(body.serverTime);
    const minOffsetMs = serverMs - clock.getNowMs();
    const maxOffsetMs = serverMs - sentAtMs;
    const { clockOffsetMs } = getState().sync;
    dispatch(
      clockOffsetChanged(clamp(clockOffsetMs, minOffsetMs, maxOffsetMs)),
    );
    return body;
  };
}
