import type { Page } from '@playwright/test';

/** Longer than the fade of a dialog or the slide of a toast. */
const ANIMATION_MS = 350;

/** A page with a looping animation, such as AGITATE, may never become idle. */
const IDLE_TIMEOUT_MS = 1000;

export async function waitForAnimations(page: Page): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(ANIMATION_MS);
  // `BelowFold` may still be mounting on a busy machine.
  await page.evaluate(
    timeout =>
      new Promise(resolve => requestIdleCallback(resolve, { timeout })),
    IDLE_TIMEOUT_MS,
  );
}
