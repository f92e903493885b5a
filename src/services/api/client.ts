import axios, {
  type AxiosAdapter,
  type AxiosInstance,
  HttpStatusCode,
  isAxiosError,
} from 'axios';
import type { Network } from '../device/types';
import { ApiError, convertAxiosError } from './apiError';
import type { Session } from './types';

const REQUEST_TIMEOUT_MS = 10_000;

/** Every failed request rejects with an `ApiError`. */
export type ApiClient = AxiosInstance;

interface SessionSource {
  getSession(): Session | null;
  /** Called when the server answers the current token with 401. */
  onUnauthorized(): void;
}

function addSession(
  sendRequest: AxiosAdapter,
  { getSession, onUnauthorized }: SessionSource,
): AxiosAdapter {
  return async config => {
    const session = getSession();
    if (!session) {
      return sendRequest(config);
    }
    config.headers.setAuthorization(`Bearer ${session.token}`);
    try {
      const response = await sendRequest(config);
      const hasBody = response.status !== HttpStatusCode.NoContent;
      // Data of an ended session must not reach the next user or an erased phone.
      if (hasBody && getSession()?.user.id !== session.user.id) {
        throw new ApiError('cancelled');
      }
      return response;
    } catch (error) {
      if (
        isAxiosError(error) &&
        error.response?.status === HttpStatusCode.Unauthorized &&
        getSession()?.token === session.token
      ) {
        onUnauthorized();
      }
      throw error;
    }
  };
}

export function createApiClient(
  apiUrl: string,
  network: Network,
  sessionSource: SessionSource,
): ApiClient {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter: addSession(network.sendRequest, sessionSource),
  });
  client.interceptors.response.use(undefined, error =>
    Promise.reject(convertAxiosError(error)),
  );
  return client;
}
