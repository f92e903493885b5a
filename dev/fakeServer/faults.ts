import type { ApiSchemas } from '../../src/services/api/types';

/** Plain data, so that a browser test can pass it into the page. */
export interface Fault {
  /** Matches the start of `METHOD /path`. Every request by default. */
  request?: string;
  /** The number of requests that it affects. Unlimited by default. */
  count?: number;
  /** Delays the response. At the client's timeout, the request times out. */
  delayMs?: number;
  /** Drops the request before the server handles it, or its response after. */
  lose?: 'request' | 'response';
  /** Replaces the route's response. */
  error?: { status: number } & Pick<ApiSchemas['Error'], 'code' | 'fields'>;
}

/** Returns the first fault that matches `requestLine`, and counts its use. */
export function consumeFault(faults: Fault[], requestLine: string): Fault {
  const fault = faults.find(
    ({ request = '', count }) => requestLine.startsWith(request) && count !== 0,
  );
  if (fault?.count !== undefined) {
    fault.count -= 1;
  }
  return fault ?? {};
}
