import type { Clock } from '../types';

/** React Native installs this global without declaring its type. */
declare const performance: { now(): number };

export const clock: Clock = {
  getNowMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  scheduleTimeout(callback, delayMs) {
    const timeout = setTimeout(callback, delayMs);
    return () => clearTimeout(timeout);
  },
};
