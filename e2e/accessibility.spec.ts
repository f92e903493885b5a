import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { MIN_TOUCH_SIZE } from '../src/theme/metrics';
import { SCENES } from './scenes';
import { waitForAnimations } from './support/animations';
import { expect, test } from './support/fixtures';

const CONTROL_SELECTOR = ['button', 'tab', 'radio', 'switch', 'checkbox']
  .map(role => `[role="${role}"]:not([aria-hidden="true"] *)`)
  .join(',');

/** These rules concern a browser's keyboard focus, which a phone lacks. */
const BROWSER_ONLY_RULES = ['aria-hidden-focus', 'scrollable-region-focusable'];

async function listViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa'])
    .disableRules(BROWSER_ONLY_RULES)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
  );
}

function listUndersizedControls(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls
        .filter(control => {
          const { width, height } = control.getBoundingClientRect();
          return width > 0 && Math.round(Math.min(width, height)) < minSize;
        })
        .map(control => control.ariaLabel ?? control.textContent),
    MIN_TOUCH_SIZE,
  );
}

for (const scene of SCENES) {
  test(`${scene.name} is accessible in light and dark`, async ({
    phone,
    page,
  }) => {
    await scene.open(phone);

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitForAnimations(page);
      expect(await listViolations(page)).toEqual([]);
    }
    expect(await listUndersizedControls(page)).toEqual([]);
  });
}
