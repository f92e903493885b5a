import axios from 'axios';
import type { Network } from './types';

export function createNetwork(): Network {
  return {
    sendRequest: axios.getAdapter('xhr'),
    openSocket(url, handlers) {
      const socket = new WebSocket(url);
      socket.onopen = () => handlers.onOpen();
      socket.onmessage = event => handlers.onMessage(String(event.data));
      socket.onclose = () => handlers.onClose();
      return socket;
    },
  };
}
