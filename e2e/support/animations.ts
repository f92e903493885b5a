import type { Page } from '@playwright/test';

/** Longer than the fade of a dialog or the slide of a toast. */
const ANIMATION_MS = 350;

export async function waitForAnimations(page: Page): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(ANIMATION_MS);
  // `BelowFold` may still be mounting on a busy machine.
  await page.evaluate(
    () => new Promise(resolve => requestIdleCallback(resolve)),
  );
}
