const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/**
 * Returns the delay after `failureCount` consecutive failures. The random part
 * keeps phones from all retrying at once when the server comes back.
 */
export function computeBackoffMs(failureCount: number): number {
  const delayMs = Math.min(
    FIRST_DELAY_MS * 2 ** (failureCount - 1),
    MAX_DELAY_MS,
  );
  return Math.round((delayMs * (1 + Math.random())) / 2);
}
