import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 60_000;

/** Polls `getResult` until it returns a truthy value, and returns that. */
export async function waitUntil<Result>(
  description: string,
  getResult: () => Promise<Result | false | undefined>,
): Promise<Result> {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const result = await getResult();
    if (result) {
      return result;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${TIMEOUT_MS} ms: ${description}`);
}
