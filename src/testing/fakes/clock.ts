import type { Clock } from '../../services/device/types';

interface Timeout {
  dueMonotonicMs: number;
  callback: () => void;
}

export type FakeClock = ReturnType<typeof createFakeClock>;

/** Resolves once every pending promise callback has run. */
export function flushPromises(): Promise<void> {
  return new Promise(resolve => setImmediate(resolve));
}

/** A clock that moves only when a test moves it. */
export function createFakeClock(startMs = Date.UTC(2027, 0, 10, 18)) {
  let wallOffsetMs = startMs;
  let monotonicMs = 0;
  const timeouts = new Set<Timeout>();

  function findEarliestTimeout(untilMonotonicMs: number): Timeout | undefined {
    return [...timeouts]
      .filter(timeout => timeout.dueMonotonicMs <= untilMonotonicMs)
      .sort((a, b) => a.dueMonotonicMs - b.dueMonotonicMs)[0];
  }

  const clock: Clock = {
    getNowMs: () => wallOffsetMs + monotonicMs,
    getMonotonicMs: () => monotonicMs,
    scheduleTimeout(callback, delayMs) {
      const timeout = { callback, dueMonotonicMs: monotonicMs + delayMs };
      timeouts.add(timeout);
      return () => timeouts.delete(timeout);
    },
  };

  return {
    ...clock,
    /** Lets time pass, and runs each timeout at its due time. */
    async advance(durationMs: number): Promise<void> {
      const targetMs = monotonicMs + durationMs;
      await flushPromises();
      for (
        let next = findEarliestTimeout(targetMs);
        next;
        next = findEarliestTimeout(targetMs)
      ) {
        timeouts.delete(next);
        monotonicMs = Math.max(monotonicMs, next.dueMonotonicMs);
        next.callback();
        await flushPromises();
      }
      monotonicMs = targetMs;
    },
    /** Lets time pass without running timeouts, as in a suspended app. */
    advanceSuspended(durationMs: number): void {
      monotonicMs += durationMs;
    },
    /** Changes the system time; no time passes. */
    shiftWallClock(offsetMs: number): void {
      wallOffsetMs += offsetMs;
    },
  };
}
