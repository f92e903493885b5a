import { createMember, expect, launchSignedIn, test } from '../support/backend';
import {
  locateRow,
  openSharedRecord,
  shareRecord,
} from '../support/sharedRecords';

test('a curator hides a reported record, and its author cannot share it again', async ({
  phone,
  secondPhone,
  backend,
}) => {
  const author = await createMember(backend);
  const { film } = await shareRecord(author);
  const curator = await createMember(backend, 'Cleo', true);
  await launchSignedIn(secondPhone, backend, author);
  await secondPhone.pressRow(film);
  await launchSignedIn(phone, backend, curator);
  await openSharedRecord(phone, film);
  await phone.press('Report this combination');
  await phone.press('Spam or advertising', 'radio');
  await phone.press('Send report');
  await phone.press('Back');

  await phone.openTab('Settings');
  await phone.pressRow('Reports');
  await phone.press('Hide');
  await phone.press('Hide for everyone');

  await expect(phone.page.getByText('No open reports')).toBeVisible();
  await secondPhone.press('Share');
  await expect(secondPhone.page.getByText(/A curator hid/)).toBeVisible();
});

test("blocking hides a member's records until they are unblocked", async ({
  phone,
  backend,
}) => {
  const { film } = await shareRecord(await createMember(backend));
  await launchSignedIn(phone, backend, await createMember(backend, 'Ben'));
  await openSharedRecord(phone, film);

  await phone.press('Block this member');
  await phone.press('Block');
  await phone.press('Newest', 'radio');
  await expect(phone.page.getByText(/Nobody has shared/)).toBeVisible();

  await phone.openTab('Settings');
  await phone.pressRow('Blocked members');
  await phone.press('Unblock: Ada');
  await phone.page.getByText('Nobody is blocked').waitFor();
  await phone.press('Back');
  await phone.openTab('Community');
  await expect(locateRow(phone, film)).toBeVisible();
});
