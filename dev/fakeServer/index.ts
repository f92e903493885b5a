import {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import snapshot from '../../src/assets/catalogue/snapshot.json';
import type { ApiSchemas, User } from '../../src/services/api/types';
import type { Clock, Network } from '../../src/services/device/types';
import { consumeFault, type Fault } from './faults';
import { findRoute, Refusal } from './route';
import { ROUTES } from './routes';
import { createServerState } from './state';
import { FIXED_USER, OTHER_USER, parseUserId } from './users';

/** The progress of an upload while its response is delayed. */
const HALF_UPLOADED = {
  loaded: 1,
  total: 2,
  bytes: 1,
  progress: 0.5,
  lengthComputable: true,
};

export type FakeServer = ReturnType<typeof createFakeServer>;

export interface FakeServerSeed {
  users?: User[];
  combinations?: ApiSchemas['Combination'][];
  schemes?: ApiSchemas['AgitationScheme'][];
  faults?: Fault[];
}

interface FakeServerOptions {
  getNowMs?: () => number;
  /** The bundled catalogue by default. */
  catalogue?: ApiSchemas['Combination'][];
}

/** An in-memory server that accepts any sign-in code and any token. */
export function createFakeServer({
  getNowMs = Date.now,
  catalogue = snapshot.items,
}: FakeServerOptions = {}) {
  const state = createServerState(getNowMs);
  /** `METHOD /path` of every request that was sent, oldest first. */
  const requestLines: string[] = [];
  let faults: Fault[] = [];

  function setFaults(nextFaults: Fault[]): void {
    faults = nextFaults.map(fault => ({ ...fault }));
  }

  /** Adds users and records, or replaces those with the same id. */
  function seedData(seed: FakeServerSeed): void {
    seed.users?.forEach(user => state.users.set(user.id, { ...user }));
    seed.schemes?.forEach(scheme => state.saveRecord(state.schemes, scheme));
    seed.combinations?.forEach(record =>
      state.saveRecord(state.combinations, { ...record }),
    );
    setFaults(seed.faults ?? faults);
  }

  function findUser(token: string | undefined): User | undefined {
    const userId = parseUserId(token);
    if (
      !token ||
      state.revokedTokens.has(token) ||
      state.deletedUserIds.has(userId)
    ) {
      return undefined;
    }
    return state.users.get(userId) ?? state.users.get(FIXED_USER.id);
  }

  function buildResponse(
    config: InternalAxiosRequestConfig,
    requestLine: string,
    { error }: Fault,
  ): AxiosResponse {
    const respond = (status: number, body: unknown) => ({
      status,
      statusText: '',
      data: JSON.stringify(body),
      headers: {},
      config,
    });
    try {
      if (error) {
        throw new Refusal(error.status, error.code, error.fields);
      }
      const token = config.headers.Authorization?.toString().split(' ')[1];
      const user = findUser(token);
      if (token && !user) {
        const isDeleted = state.deletedUserIds.has(parseUserId(token));
        throw new Refusal(401, isDeleted ? 'account_deleted' : 'unauthorized');
      }
      const { handleRequest, pathValues } = findRoute(ROUTES, requestLine);
      const { data, params: query = {} } = config;
      const body = typeof data === 'string' ? JSON.parse(data) : data;
      const result = handleRequest({
        state,
        pathValues,
        query,
        body,
        token,
        user,
      });
      return respond(result === undefined ? 204 : 200, result);
    } catch (thrown) {
      if (thrown instanceof Refusal) {
        return respond(thrown.status, thrown.body);
      }
      throw thrown;
    }
  }

  /** Returns the network of a phone. Delays pass on that phone's `clock`. */
  function connectPhone(clock: Clock): Network {
    return {
      async sendRequest(config) {
        const requestLine = `${config.method?.toUpperCase()} ${config.url}`;
        requestLines.push(requestLine);
        const fault = consumeFault(faults, requestLine);
        const response =
          fault.lose === 'request'
            ? undefined
            : buildResponse(config, requestLine, fault);

        const { delayMs = 0 } = fault;
        const timeoutMs = config.timeout || Infinity;
        if (delayMs > 0) {
          config.onUploadProgress?.(HALF_UPLOADED);
          await new Promise<void>(resolve =>
            clock.scheduleTimeout(resolve, Math.min(delayMs, timeoutMs)),
          );
        }
        if (delayMs >= timeoutMs) {
          throw new AxiosError('Timeout', AxiosError.ECONNABORTED, config);
        }
        if (!response || fault.lose === 'response') {
          throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
        }
        if (response.status >= 400) {
          throw new AxiosError(requestLine, undefined, config, null, response);
        }
        return response;
      },

      openSocket(_url, handlers, protocols) {
        const { lose, error } = consumeFault(faults, 'GET /events');
        if (lose || error) {
          Promise.resolve().then(handlers.onClose);
        } else {
          state.sockets.set(handlers, findUser(protocols?.[1])?.id);
          Promise.resolve().then(handlers.onOpen);
        }
        return {
          close() {
            if (state.sockets.delete(handlers)) {
              handlers.onClose();
            }
          },
        };
      },
    };
  }

  function closeSockets(): void {
    const sockets = [...state.sockets.keys()];
    state.sockets.clear();
    sockets.forEach(handlers => handlers.onClose());
  }

  /** The app reads the flag when it next returns to the foreground. */
  function setCuratorFlag(isCurator: boolean): void {
    state.users.forEach(user => Object.assign(user, { isCurator }));
  }

  catalogue.forEach(record => state.combinations.set(record.id, { ...record }));
  snapshot.reference.schemes.forEach(scheme =>
    state.schemes.set(scheme.id, scheme),
  );
  seedData({ users: [FIXED_USER, OTHER_USER] });

  return {
    state,
    requestLines,
    seedData,
    setFaults,
    setCuratorFlag,
    connectPhone,
    closeSockets,
  };
}
