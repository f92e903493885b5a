import { AxiosError } from 'axios';
import type { Network } from '../../services/device/types';

/** A network on which every request and socket fails, as in airplane mode. */
export const UNREACHABLE_NETWORK: Network = {
  sendRequest: config =>
    Promise.reject(
      new AxiosError('Network Error', AxiosError.ERR_NETWORK, config),
    ),
  openSocket(_url, handlers) {
    Promise.resolve().then(handlers.onClose);
    return { close() {} };
  },
};
