import type { Network, Socket } from '../../../src/services/device/types';
import type { createFakeConnectivity } from '../../../src/testing/fakes/deviceState';
import { UNREACHABLE_NETWORK } from '../../../src/testing/fakes/network';

/** Returns `upstream`, cut whenever `connectivity` is offline. */
export function createPreviewNetwork(
  connectivity: ReturnType<typeof createFakeConnectivity>,
  upstream: Network,
): Network {
  const getNetwork = () =>
    connectivity.isConnected() ? upstream : UNREACHABLE_NETWORK;
  const sockets: Socket[] = [];

  connectivity.subscribe(isConnected => {
    if (!isConnected) {
      sockets.splice(0).forEach(socket => socket.close());
    }
  });

  return {
    sendRequest: config => getNetwork().sendRequest(config),
    openSocket(...args) {
      const socket = getNetwork().openSocket(...args);
      sockets.push(socket);
      return socket;
    },
  };
}
