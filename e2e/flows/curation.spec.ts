import type { ApiSchemas } from '../../src/services/api/types';
import { createMember, expect, launchSignedIn, test } from '../support/backend';
import { openCatalogueRecord, searchCatalogue } from '../support/catalogue';

const HP5_IN_ID_11 = 'e80cae1c-3637-5b92-9c5c-5072d5a7d80d';

test("a curator's edit of a catalogue time reaches a member's phone", async ({
  phone,
  secondPhone,
  backend,
}) => {
  const curator = await createMember(backend, 'Cleo', true);
  const fetchRecord = async () =>
    (
      await curator.client.get<ApiSchemas['CombinationDetail']>(
        `/combinations/${HP5_IN_ID_11}`,
      )
    ).data.combination;
  const original = await fetchRecord();
  await launchSignedIn(secondPhone, backend, await createMember(backend));
  await openCatalogueRecord(secondPhone, 'hp5 id-11 1+1 400', '13:00');
  await launchSignedIn(phone, backend, curator);
  await phone.openTab('Settings');
  await phone.pressRow('Catalogue admin');
  await phone.search('hp5 id-11 1+1 400');
  await phone.pressRow('13:00');

  try {
    await phone.enterText('Base time, seconds', '20');
    await phone.press('Publish');

    await expect(
      secondPhone.page.getByText('13:20').filter({ visible: true }).first(),
    ).toBeVisible();
    expect(await fetchRecord()).toMatchObject({
      baseSeconds: 800,
      steps: [],
      variations: original.variations,
      publication: original.publication,
    });
  } finally {
    // Later tests of this worker use the same catalogue.
    await curator.client.put(`/catalogue/${HP5_IN_ID_11}`, original);
  }
});

test('a record that a curator adds and then retires follows on another phone', async ({
  phone,
  secondPhone,
  backend,
}) => {
  const film = 'Clubpan 100';
  await secondPhone.launch({ apiUrl: backend.apiUrl });
  await searchCatalogue(secondPhone, film);
  await launchSignedIn(
    phone,
    backend,
    await createMember(backend, 'Cleo', true),
  );
  await phone.openTab('Settings');
  await phone.pressRow('Catalogue admin');
  await phone.press('Add a record');
  await phone.enterText('Film', film);
  await phone.enterText('EI', '100');
  await phone.enterText('Developer', 'Rodinal');
  await phone.enterText('Base time, minutes', '9');

  await phone.press('Publish');
  const row = secondPhone.page.getByRole('button', { name: /Clubpan.*9:00/ });
  await expect(row).toBeVisible();

  await phone.search(film);
  await phone.pressRow('9:00');
  await phone.press('Retire this record');
  await phone.press('Retire');
  await expect(row).toBeHidden();
});
