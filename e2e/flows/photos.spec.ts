import type { Backend } from '../../dev/backend/startBackend';
import { createMember, expect, launchSignedIn, test } from '../support/backend';
import type { Phone } from '../support/Phone';
import { choosePhoto } from '../support/photos';
import { locateRow, shareRecord } from '../support/sharedRecords';

/** Covers the worker's polling interval on a busy machine. */
const PROCESSING = { timeout: 30_000 };

/** Shares a record of a new member, and opens it on that member's `phone`. */
async function openOwnSharedRecord(phone: Phone, backend: Backend) {
  const author = await createMember(backend);
  const record = await shareRecord(author);
  await launchSignedIn(phone, backend, author);
  await phone.pressRow(record.film);
  return record;
}

test('a photo that one account uploads appears in Community for another', async ({
  phone,
  secondPhone,
  backend,
}) => {
  const { film } = await openOwnSharedRecord(phone, backend);

  await choosePhoto(phone);
  await expect(phone.page.getByLabel('Photo 1 of 1')).toBeVisible(PROCESSING);
  await launchSignedIn(
    secondPhone,
    backend,
    await createMember(backend, 'Ben'),
  );
  await secondPhone.openTab('Community');

  const row = locateRow(secondPhone, film);
  await expect(row.locator('img')).toHaveJSProperty('naturalWidth', 400);
});

test('a text file named as a photo gets a clear refusal', async ({
  phone,
  backend,
}) => {
  await openOwnSharedRecord(phone, backend);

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
  const { film } = await openOwnSharedRecord(phone, backend);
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
