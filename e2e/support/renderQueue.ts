import type { Page } from '@playwright/test';

declare global {
  interface Window {
    /** While defined, collects the callbacks of `queueMicrotask`. */
    pausedMicrotasks?: VoidFunction[];
  }
}

/**
 * Lets a test change the store between a press and the render that follows it,
 * which React schedules with `queueMicrotask`. Call it before the app launches.
 */
export async function interceptRenderQueue(page: Page) {
  await page.addInitScript(() => {
    const enqueue = window.queueMicrotask;
    window.queueMicrotask = callback =>
      window.pausedMicrotasks
        ? window.pausedMicrotasks.push(callback)
        : enqueue(callback);
  });
  return {
    pause: () =>
      page.evaluate(() => {
        window.pausedMicrotasks = [];
      }),
    resume: () =>
      page.evaluate(() => {
        const callbacks = window.pausedMicrotasks;
        window.pausedMicrotasks = undefined;
        callbacks?.forEach(callback => queueMicrotask(callback));
      }),
  };
}
