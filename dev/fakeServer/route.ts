import type { ApiSchemas, User } from '../../src/services/api/types';
import type { ServerState } from './state';

export interface FakeRequest {
  state: ServerState;
  /** The values of the route's `:name` segments, in order. */
  pathValues: string[];
  query: Record<string, string | undefined>;
  body: unknown;
  token?: string;
  user?: User;
}

/**
 * Handlers by method and path, such as `PUT /combinations/:id`. A handler
 * returns the response body, or nothing for a 204, or throws a `Refusal`.
 */
export type Routes = Record<string, (request: FakeRequest) => unknown>;

export class Refusal extends Error {
  readonly status: number;
  readonly body: ApiSchemas['Error'];

  constructor(
    status: number,
    code: ApiSchemas['ErrorCode'],
    fields?: ApiSchemas['Error']['fields'],
  ) {
    super(`${status} ${code}`);
    this.status = status;
    this.body = { code, message: this.message, fields };
  }
}

export function requireUser({ user }: FakeRequest): User {
  if (!user) {
    throw new Refusal(401, 'unauthorized');
  }
  return user;
}

/** `requestLine` is a method and a path, such as `GET /catalogue`. */
export function findRoute(routes: Routes, requestLine: string) {
  for (const [pattern, handleRequest] of Object.entries(routes)) {
    const expression = `^${pattern.replace(/:\w+/g, '([^/]+)')}$`;
    const match = new RegExp(expression).exec(requestLine);
    if (match) {
      return { handleRequest, pathValues: match.slice(1) };
    }
  }
  throw new Refusal(404, 'not_found');
}
