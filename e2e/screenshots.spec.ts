import type { Page } from '@playwright/test';
import { SCENES } from './scenes';
import { waitForAnimations } from './support/animations';
import { test } from './support/fixtures';
import { Phone } from './support/Phone';

const DISPLAYS = {
  regular: { width: 390, height: 844, top: 47, bottom: 28 },
  small: { width: 320, height: 568, top: 20, bottom: 0 },
  /** Shows what a long screen has below the fold. */
  tall: { width: 390, height: 1900, top: 47, bottom: 28 },
  smallTall: { width: 320, height: 1900, top: 20, bottom: 0 },
};

const VARIANTS = [
  {
    name: 'default',
    preferences: {},
    captures: [
      ['regular', 'light'],
      ['regular', 'dark'],
      ['small', 'light'],
      ['small', 'dark'],
      ['tall', 'light'],
    ],
  },
  {
    name: 'large-text',
    preferences: { fontScale: 2 },
    captures: [
      ['small', 'light'],
      ['smallTall', 'dark'],
    ],
  },
  {
    name: 'german',
    preferences: { language: 'de' },
    captures: [
      ['small', 'light'],
      ['smallTall', 'dark'],
    ],
  },
] as const;

async function applyInsets(
  page: Page,
  name: keyof typeof DISPLAYS,
): Promise<void> {
  const { top, bottom } = DISPLAYS[name];
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { top, bottom },
  });
}

for (const scene of SCENES) {
  for (const variant of VARIANTS) {
    test(`${scene.name} (${variant.name})`, async ({ page }) => {
      // A toast keeps the safe-area inset that it was shown with.
      const [[firstDisplay]] = variant.captures;
      await applyInsets(page, firstDisplay);
      await scene.open(new Phone(page, variant.preferences));
      for (const [display, colorScheme] of variant.captures) {
        const { width, height } = DISPLAYS[display];
        await applyInsets(page, display);
        await page.setViewportSize({ width, height });
        await page.emulateMedia({ colorScheme });
        await waitForAnimations(page);
        await page.screenshot({
          path: `screenshots/${scene.name}/${variant.name}-${display}-${colorScheme}.png`,
        });
      }
    });
  }
}
