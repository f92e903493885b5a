import type { Account } from '../../dev/backend/accounts';
import { DEFAULT_SCHEME_ID } from '../../src/domain/editing/createCombination';
import { duplicateCombination } from '../../src/domain/editing/duplicateCombination';
import { DEFAULT_PREFERENCES } from '../../src/domain/preferences';
import type { ApiSchemas } from '../../src/services/api/types';
import { createId } from '../../src/services/ids';
import { buildCombination, buildScheme } from '../../src/testing/builders';
import {
  createEmail,
  createMember,
  expect,
  launchSignedIn,
  signInThroughSheet,
  test,
} from '../support/backend';
import type { Phone } from '../support/Phone';
import { submitProfile } from '../support/signIn';

/** Longer than the longest backoff. */
const RECOVERY_TIMEOUT_MS = 70_000;

const buildRecord = () =>
  buildCombination({ agitationSchemeId: DEFAULT_SCHEME_ID });

async function listServerRecords({ client }: Account) {
  const { data } = await client.get<ApiSchemas['SyncChanges']>('/combinations');
  return data.items;
}

async function countStoredCombinations({ page }: Phone): Promise<number> {
  const keys = await page.evaluate(() =>
    window.previewServices.storage.getAllKeys(),
  );
  return keys.filter(key => key.startsWith('combination/')).length;
}

async function editNotes(phone: Phone, notes: string): Promise<void> {
  await phone.pressRow('HP5 Plus');
  await phone.press('Edit');
  await phone.enterText('Notes', notes);
  await phone.press('Save');
  await phone.page
    .getByRole('button', { name: 'Save', exact: true })
    .waitFor({ state: 'detached' });
}

test('acceptance check 12: an edit in airplane mode reaches the server once after reconnecting', async ({
  phone,
  backend,
}) => {
  const member = await createMember(backend);
  const record = buildRecord();
  await launchSignedIn(phone, backend, member, { combinations: [record] });
  await expect.poll(() => listServerRecords(member)).toHaveLength(1);

  await phone.setConnected(false);
  await editNotes(phone, 'Fine grain');
  expect(await listServerRecords(member)).toMatchObject([{ notes: '' }]);
  await phone.setConnected(true);

  await expect
    .poll(() => listServerRecords(member))
    .toMatchObject([{ id: record.id, notes: 'Fine grain' }]);
});

test('a new member signs in with the mailed code, and gets the records on a second phone', async ({
  phone,
  secondPhone,
  backend,
}) => {
  const email = createEmail();
  const scheme = buildScheme({ id: createId() });
  await phone.launch({
    apiUrl: backend.apiUrl,
    schemes: [scheme],
    combinations: [buildCombination({ agitationSchemeId: scheme.id })],
  });
  await phone.openTab('Settings');
  await phone.press('Sign in');
  await signInThroughSheet(phone, backend, email);
  await submitProfile(phone, 'Grain');

  await secondPhone.launch({ apiUrl: backend.apiUrl });
  await secondPhone.openTab('Settings');
  await secondPhone.press('Sign in');
  await signInThroughSheet(secondPhone, backend, email);
  await secondPhone.openTab('Library');
  await secondPhone.pressRow('HP5 Plus');

  await expect(secondPhone.page.getByText(scheme.name)).toBeVisible();
});

test('an edit appears on the other phone without any action there', async ({
  phone,
  secondPhone,
  backend,
}) => {
  const member = await createMember(backend);
  await launchSignedIn(phone, backend, member, {
    combinations: [buildRecord()],
  });
  await launchSignedIn(secondPhone, backend, member);
  await secondPhone.pressRow('HP5 Plus');

  await editNotes(phone, 'Deep blacks');

  await expect(secondPhone.page.getByText('Deep blacks')).toBeVisible();
});

test('a sync recovers unaided from a server that is killed in its middle', async ({
  phone,
  secondPhone,
  backend,
}) => {
  test.slow();
  const member = await createMember(backend);
  const combinations = Array.from({ length: 40 }, buildRecord);
  await launchSignedIn(secondPhone, backend, member);
  let uploadCount = 0;
  await phone.page.route('**/combinations/*', async route => {
    const response = await route.fetch().catch(() => undefined);
    uploadCount += 1;
    if (uploadCount === 10) {
      // The server has committed this record, but its response never arrives.
      await backend.services.api.stop('SIGKILL');
    } else if (response) {
      return route.fulfill({ response });
    }
    return route.abort();
  });
  await launchSignedIn(phone, backend, member, { combinations });
  await phone.openTab('Settings');
  try {
    await expect(phone.page.getByText('Server not reached')).toBeVisible();
    await expect(phone.page.getByText('31 changes waiting')).toBeVisible();
  } finally {
    await backend.services.api.start();
  }

  const recovery = { timeout: RECOVERY_TIMEOUT_MS };
  await expect(phone.page.getByText('Up to date')).toBeVisible(recovery);
  expect(await listServerRecords(member)).toHaveLength(combinations.length);
  await expect
    .poll(() => countStoredCombinations(secondPhone), recovery)
    .toBe(combinations.length);
});

test('a revoked session reopens the sheet, and its pending edit is uploaded after sign-in', async ({
  phone,
  backend,
}) => {
  const member = await createMember(backend);
  await member.client.post('/auth/logout');
  await launchSignedIn(phone, backend, member, {
    combinations: [buildRecord()],
  });
  await expect(phone.page.getByText('You have been signed out')).toBeVisible();

  await signInThroughSheet(phone, backend, member.user.email);
  await phone.openTab('Settings');

  await expect(phone.page.getByText('Up to date')).toBeVisible();
  expect(
    await listServerRecords(await backend.createAccount(member.user)),
  ).toHaveLength(1);
});

test('deleting the account with "Erase local" returns the app to its first launch', async ({
  phone,
  backend,
}) => {
  const member = await createMember(backend);
  await launchSignedIn(phone, backend, member, {
    combinations: [buildRecord()],
  });
  await phone.openTab('Settings');

  await phone.press('Delete account');
  await phone.press(/^Erase local/, 'switch');
  await phone.press('Delete and erase');

  await expect(phone.page.getByText('Your account is deleted')).toBeVisible();
  await expect(phone.page.getByText('No combinations yet')).toBeVisible();
  await expect(member.client.get('/me')).rejects.toMatchObject({ status: 401 });
});

test('after the account is deleted elsewhere, the records of a phone join a new account', async ({
  phone,
  backend,
}) => {
  const [member, successor] = [
    await createMember(backend),
    await createMember(backend, 'Ben'),
  ];
  const record = buildRecord();
  await launchSignedIn(phone, backend, member, { combinations: [record] });
  await expect.poll(() => listServerRecords(member)).toHaveLength(1);

  await member.client.delete('/me');
  await phone.page.reload();
  await expect(phone.page.getByText('Your account was deleted')).toBeVisible();
  await signInThroughSheet(phone, backend, successor.user.email);

  await expect
    .poll(() => listServerRecords(successor))
    .toMatchObject([{ id: record.id }]);
});

test('the server stores a duplicate of each kind of catalogue record unchanged', async ({
  backend,
}) => {
  const { client, user } = await createMember(backend);
  const { data } =
    await client.get<ApiSchemas['CatalogueChanges']>('/catalogue');
  const originalsByKind = new Map(
    data.items.map(item => [`${item.developer} ${item.dilution}`, item]),
  );

  for (const original of originalsByKind.values()) {
    const { combination } = duplicateCombination(original, {
      createId,
      defaultSteps: DEFAULT_PREFERENCES.defaultSteps,
      foreignSchemes: [],
    });
    const { data: stored } = await client.put(
      `/combinations/${combination.id}`,
      combination,
    );
    expect(stored).toEqual({ ...combination, ownerId: user.id });
  }
});
