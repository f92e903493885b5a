import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { buildRunPlan } from '../../src/testing/timerBuilders';
import { waitForAnimations } from '../support/animations';
import { openCatalogueRecord } from '../support/catalogue';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { launchRun } from '../support/storedRun';

test('a first launch in airplane mode leads from the catalogue to Done', async ({
  phone,
  page,
}) => {
  await phone.launch({ permission: 'undetermined', isClockStopped: true });
  await expect(page.getByText('No combinations yet')).toBeVisible();
  await openCatalogueRecord(phone, 'hp5 id11 1:1', 'ID-11 1+1');
  await phone.press('Start timer');
  await phone.press(/^Start ·/);
  await phone.press('Allow notifications');
  await phone.press('Yes, start');

  for (const [step, time, seconds] of [
    ['Develop', '13:00', 780],
    ['Stop', '0:30', 30],
    ['Fix', '5:00', 300],
    ['Wash', '10:00', 600],
  ] as const) {
    await expect(
      page.getByRole('heading', { name: step, exact: true }),
    ).toBeVisible();
    await expect(page.getByRole('timer')).toHaveText(time);
    await phone.advanceClock(seconds * 1000);
  }

  await expect(page.getByRole('heading', { name: 'Done' })).toBeVisible();
  await expect(page.getByText('28:30', { exact: true }).last()).toBeVisible();
});

async function countPixels(page: Page) {
  await waitForAnimations(page);
  const { data } = PNG.sync.read(await page.screenshot({ caret: 'initial' }));
  const counts = { red: 0, greenOrBlue: 0 };
  for (let offset = 0; offset < data.length; offset += 4) {
    counts.red += data[offset] ? 1 : 0;
    counts.greenOrBlue += data[offset + 1] || data[offset + 2] ? 1 : 0;
  }
  return counts;
}

const RED_STATES: Record<string, (phone: Phone) => Promise<void>> = {
  'the banner': phone =>
    phone.page.getByRole('button', { name: 'Alerts only' }).waitFor(),
  'a dialog': phone => phone.press('End run'),
  Undo: phone => phone.press('Next step'),
  async 'a toast'(phone) {
    await phone.press('Lock the controls');
    await phone.press('Hold to unlock');
    await phone.page.getByText('Hold the lock').waitFor();
  },
  async Done(phone) {
    await phone.advanceClock(3_600_000);
    await phone.enterText('Note', 'Fresh developer');
  },
};

for (const [name, showState] of Object.entries(RED_STATES)) {
  test(`red Run has no green or blue in any pixel with ${name}`, async ({
    phone,
    page,
  }) => {
    await launchRun(phone, buildRunPlan(), 5, { permission: 'denied' });
    await showState(phone);

    const counts = await countPixels(page);

    expect(counts.greenOrBlue).toBe(0);
    expect(counts.red).toBeGreaterThan(0);
  });
}

test('the digits and controls of Run do not move between states', async ({
  phone,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await launchRun(phone, buildRunPlan({ betweenSteps: 'pour' }), 5, {
    preferences: { fontScale: 2 },
  });
  const getBoxes = () =>
    Promise.all([
      page.getByRole('timer').boundingBox(),
      page.getByRole('button', { name: '+10 s' }).boundingBox(),
      page.getByRole('button', { name: 'Next step' }).boundingBox(),
    ]);
  await waitForAnimations(page);
  const boxes = await getBoxes();

  for (const control of [
    'Next step',
    'Start now',
    'Pause',
    'Lock the controls',
  ]) {
    await phone.press(control);
    expect(await getBoxes()).toEqual(boxes);
  }
});

for (const name of ['Hold to unlock', 'Unlock the controls']) {
  test(`releasing "${name}" unlocks and presses nothing else`, async ({
    phone,
    page,
  }) => {
    await launchRun(phone, buildRunPlan(), 5);
    await phone.press('Lock the controls');

    await page.getByRole('button', { name }).click({ delay: 1500 });

    await expect(page.getByRole('button', { name: 'Pause' })).toBeEnabled();
  });
}

test('Undo is 64 high on the smallest phone', async ({ phone, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await launchRun(phone, buildRunPlan(), 5);
  await phone.press('Next step');

  await expect(page.getByRole('button', { name: 'Undo' })).toHaveCSS(
    'height',
    '64px',
  );
});
