import axios, {
  type AxiosAdapter,
  type AxiosError,
  type AxiosInstance,
  HttpStatusCode,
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
  onUnauthorized(error: ApiError): void;
}

export function buildAuthorization({ token }: Pick<Session, 'token'>): string {
  return `Bearer ${token}`;
}

function isSentWith({ config }: AxiosError, session: Session | null): boolean {
  return (
    session !== null &&
    config?.headers.Authorization === buildAuthorization(session)
  );
}

function addSession(
  sendRequest: AxiosAdapter,
  getSession: SessionSource['getSession'],
): AxiosAdapter {
  return async config => {
    const session = getSession();
    if (!session || config.headers.hasAuthorization()) {
      return sendRequest(config);
    }
    config.headers.setAuthorization(buildAuthorization(session));
    const response = await sendRequest(config);
    const hasBody = response.status !== HttpStatusCode.NoContent;
    // Data of an ended session must not reach the next user or an erased phone.
    if (hasBody && getSession()?.user.id !== session.user.id) {
      throw new ApiError('cancelled');
    }
    return response;
  };
}

export function createApiClient(
  apiUrl: string,
  network: Network,
  { getSession, onUnauthorized }: SessionSource,
): ApiClient {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter: addSession(network.sendRequest, getSession),
  });
  client.interceptors.response.use(undefined, (cause: AxiosError) => {
    const error = convertAxiosError(cause);
    if (
      error instanceof ApiError &&
      error.status === HttpStatusCode.Unauthorized &&
      isSentWith(cause, getSession())
    ) {
      onUnauthorized(error);
    }
    return Promise.reject(error);
  });
  return client;
}
