import type { Clock, Network, Socket, Unsubscribe } from '../device/types';
import { computeBackoffMs } from '../sync/backoff';
import type { ApiSchemas } from './types';

const SUBPROTOCOL = 'wetside';

/** A socket that closes sooner counts as a failed attempt. */
const STABLE_CONNECTION_MS = 10_000;

interface EventStreamOptions {
  apiUrl: string;
  network: Network;
  clock: Clock;
  /** Read for each attempt. Without a token, only public events arrive. */
  getToken(): string | undefined;
  onConnect(): void;
  onEvent(event: ApiSchemas['Event']): void;
}

/** Keeps a socket to `/events` open until the returned function is called. */
export function openEventStream({
  apiUrl,
  network,
  clock,
  getToken,
  onConnect,
  onEvent,
}: EventStreamOptions): Unsubscribe {
  const url = `${apiUrl.replace(/^http/, 'ws')}/events`;
  let socket: Socket;
  let isClosed = false;
  let failureCount = 0;
  let cancelReconnect = () => {};

  function connect(): void {
    const token = getToken();
    let openedAtMs = Infinity;
    socket = network.openSocket(
      url,
      {
        onOpen() {
          openedAtMs = clock.getMonotonicMs();
          if (!isClosed) {
            onConnect();
          }
        },
        onMessage(text) {
          if (!isClosed) {
            onEvent(JSON.parse(text));
          }
        },
        onClose() {
          if (isClosed) {
            return;
          }
          const wasStable =
            clock.getMonotonicMs() - openedAtMs >= STABLE_CONNECTION_MS;
          failureCount = wasStable ? 1 : failureCount + 1;
          cancelReconnect = clock.scheduleTimeout(
            connect,
            computeBackoffMs(failureCount),
          );
        },
      },
      token === undefined ? undefined : [SUBPROTOCOL, token],
    );
  }

  connect();
  return () => {
    isClosed = true;
    cancelReconnect();
    socket.close();
  };
}
