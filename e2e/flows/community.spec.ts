import type { ApiSchemas } from '../../src/services/api/types';
import {
  createEmail,
  createMember,
  expect,
  launchSignedIn,
  signInThroughSheet,
  test,
} from '../support/backend';
import {
  buildUniqueRecord,
  locateRow,
  openSharedRecord,
  shareRecord,
} from '../support/sharedRecords';
import { submitProfile } from '../support/signIn';

test('acceptance check 9: Share signs the user in, and another account sees the record', async ({
  phone,
  secondPhone,
  backend,
}) => {
  const record = buildUniqueRecord();
  await phone.launch({ apiUrl: backend.apiUrl, combinations: [record] });
  await phone.pressRow(record.film);

  await phone.press('Share');
  await signInThroughSheet(phone, backend, createEmail());
  await submitProfile(phone, 'Ada');

  await expect(phone.page.getByText('Shared in Community')).toBeVisible();
  await launchSignedIn(
    secondPhone,
    backend,
    await createMember(backend, 'Ben'),
  );
  await secondPhone.openTab('Community');
  await expect(locateRow(secondPhone, record.film)).toContainText('by Ada');
});

test('acceptance check 10: rating 4 and then 2 leaves one rating with an average of 2.0', async ({
  phone,
  backend,
}) => {
  const author = await createMember(backend);
  const record = await shareRecord(author);
  await launchSignedIn(phone, backend, await createMember(backend, 'Ben'));
  await openSharedRecord(phone, record.film);
  const locateText = (text: string) =>
    phone.page.getByText(text, { exact: true }).filter({ visible: true });

  await phone.press('Rate 4 stars', 'radio');
  await expect(locateText('4.0')).toBeVisible();
  await phone.press('Rate 2 stars', 'radio');

  await expect(locateText('2.0')).toBeVisible();
  await expect(locateText('1 rating')).toBeVisible();
  const { data } = await author.client.get<ApiSchemas['CombinationDetail']>(
    `/combinations/${record.id}`,
  );
  expect(data.combination).toMatchObject({ ratingAvg: 2, ratingCount: 1 });
});

test('an open Community list follows a share, a rating and a withdrawal', async ({
  phone,
  backend,
}) => {
  const author = await createMember(backend);
  const voter = await createMember(backend, 'Ben');
  const first = await shareRecord(author);
  await phone.launch({ apiUrl: backend.apiUrl });
  await phone.openTab('Community');
  await locateRow(phone, first.film).waitFor();

  const second = await shareRecord(author);
  await phone.press('Show new combinations');
  const row = locateRow(phone, second.film);
  await expect(row).toContainText('No ratings');

  await voter.client.put(`/combinations/${second.id}/rating`, { stars: 5 });
  await expect(row).toContainText('5.0');

  await author.client.delete(`/combinations/${second.id}/share`);
  await expect(row).toContainText('No longer in Community');
});

test("Timer setup keeps a saved time until the member accepts its author's edit", async ({
  phone,
  backend,
}) => {
  const author = await createMember(backend);
  const record = await shareRecord(author);
  await phone.launch({ apiUrl: backend.apiUrl });
  await openSharedRecord(phone, record.film);
  await phone.press('Start timer');

  await author.client.put(`/combinations/${record.id}`, {
    ...record,
    baseSeconds: 600,
    updatedAt: new Date().toISOString(),
  });

  await expect(phone.page.getByText(/was 13:00, now 10:00/)).toBeVisible();
  await expect(phone.page.getByText('Start · 28:30 in all')).toBeVisible();
  await phone.press('Use the new version');
  await expect(phone.page.getByText('Start · 25:30 in all')).toBeVisible();
});
