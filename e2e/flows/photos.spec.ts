import { randomUUID } from 'node:crypto';
import type { Backend } from '../../dev/backend/startBackend';
import { DEFAULT_SCHEME_ID } from '../../src/domain/editing/createCombination';
import { buildCombination } from '../../src/testing/builders';
import { createMember, expect, launchSignedIn, test } from '../support/backend';
import type { Phone } from '../support/Phone';
import { choosePhoto } from '../support/photos';

/** Covers the worker's polling interval on a busy machine. */
const PROCESSING = { timeout: 30_000 };

/** Shares a record of a new member, and opens it on that member's `phone`. */
async function openSharedRecord(phone: Phone, backend: Backend) {
  const author = await createMember(backend);
  const record = buildCombination({
    film: `Film ${randomUUID().slice(0, 8)}`,
    agitationSchemeId: DEFAULT_SCHEME_ID,
  });
  await author.client.put(`/combinations/${record.id}`, {
    ...record,
    mutationId: randomUUID(),
  });
  await author.client.post(`/combinations/${record.id}/share`);
  await launchSignedIn(phone, backend, author);
  await phone.pressRow(record.film);
  return record;
}

test('a photo that one account uploads appears in Community for another', async ({
  phone,
  secondPhone,
  backend,
}) => {
  const { film } = await openSharedRecord(phone, backend);

  await choosePhoto(phone);
  await expect(phone.page.getByLabel('Photo 1 of 1')).toBeVisible(PROCESSING);
  await launchSignedIn(
    secondPhone,
    backend,
    await createMember(backend, 'Ben'),
  );
  await secondPhone.openTab('Community');

  const row = secondPhone.page.getByRole('button', { name: film });
  await expect(row.locator('img')).toHaveJSProperty('naturalWidth', 400);
});

test('a text file named as a photo gets a clear refusal', async ({
  phone,
  backend,
}) => {
  await openSharedRecord(phone, backend);

  await choosePhoto(phone, Buffer.from('not an image'));

  await expect(
    phone.page.getByText('This file is not a JPEG or PNG photo.'),
  ).toBeVisible();
});

test('a sent link opens the record on a signed-out phone', async ({
  phone,
  secondPhone,
  backend,
}) => {
  const { film } = await openSharedRecord(phone, backend);
  await phone.pressRow('Send a link');
  const [text = ''] = await phone.page.evaluate(
    () => window.previewServices.sharedTexts,
  );

  await secondPhone.launch({
    apiUrl: backend.apiUrl,
    link: text.split('\n').at(-1),
  });

  await expect(
    secondPhone.page.getByRole('heading', { name: film }),
  ).toBeVisible();
});
