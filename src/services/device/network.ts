import axios from 'axios';
import type { Network } from './types';

export function createNetwork(): Network {
  return {
    sendRequest: axios.getAdapter('xhr'),
    openSocket(url, handlers, protocols) {
      const socket = new WebSocket(url, protocols);
      socket.onopen = () => handlers.onOpen();
      socket.onmessage = event => handlers.onMessage(String(event.data));
      socket.onclose = () => handlers.onClose();
      return socket;
    },
  };
}
