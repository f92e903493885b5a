import axios, { type AxiosInstance } from 'axios';
import type { Network } from '../device/types';

const REQUEST_TIMEOUT_MS = 10_000;

export type ApiClient = AxiosInstance;

export function createApiClient(apiUrl: string, network: Network): ApiClient {
  return axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter: network.sendRequest,
  });
}
