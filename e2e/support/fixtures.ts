import { test as base, expect } from '@playwright/test';
import { Phone } from './Phone';

export { expect };

export const test = base.extend<{ phone: Phone }>({
  page: async ({ page }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },
  phone: ({ page }, provide) => provide(new Phone(page)),
});
