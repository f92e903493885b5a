import type { Clock } from './device/types';

/** Resolves in a later task, so that input and rendering can run before it. */
export function yieldToEventLoop(clock: Clock): Promise<void> {
  return new Promise(resolve => clock.scheduleTimeout(resolve, 0));
}
