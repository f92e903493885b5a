import { expect, test } from '../support/fixtures';
import { Phone } from '../support/Phone';
import { SAMPLE_DATA } from '../support/sampleLog';

/** Replaces a field's text one key at a time. */
async function typeKeys({ page }: Phone, label: string, text: string) {
  const field = page.getByRole('textbox', { name: label, exact: true }).last();
  await field.clear();
  await field.pressSequentially(text);
}

async function typeRecipe(phone: Phone) {
  await phone.launch();
  await phone.press('New combination');
  await typeKeys(phone, 'Film', 'hp5');
  await phone.press('Use Ilford HP5 Plus');
  await typeKeys(phone, 'Developer', 'Caffenol <C> ☕');
  await typeKeys(phone, 'Dilution', '1+1');
  await typeKeys(phone, 'Base time, minutes', '13');
  await typeKeys(phone, 'Base time, seconds', '05');
  await typeKeys(phone, 'Base temperature', '23,5');
}

const RECIPE_ROW = /HP5 Plus, Caffenol <C> ☕ 1\+1, EI 400, 13:05, 23.5\s°C/;

test('a recipe typed key by key is stored as typed', async ({
  phone,
  page,
}) => {
  await typeRecipe(phone);

  await phone.press('Save');
  await page.getByText('Start timer').waitFor();
  await page.reload();

  await expect(page.getByRole('button', { name: RECIPE_ROW })).toBeVisible();
});

test('a scheme created in the editor becomes the recipe’s', async ({
  phone,
  page,
}) => {
  await typeRecipe(phone);

  await phone.press(/^Ilford/);
  await phone.press('New scheme');
  await typeKeys(phone, 'Name', 'Lazy');
  await typeKeys(phone, 'Then every', '180');
  await phone.press('Save');
  await page.getByRole('button', { name: 'Lazy' }).waitFor();
  await phone.press('Save');

  await page.getByText('Start timer').waitFor();
  await expect(page.getByText('30 s, then 10 s every 3:00')).toBeVisible();
});

test('a saved backup restores on another phone', async ({
  phone,
  page,
  browser,
}) => {
  await phone.launch(SAMPLE_DATA);
  await phone.openTab('Settings');
  await phone.pressRow('Backup and import');
  const download = page.waitForEvent('download');
  await phone.press('Save a backup');
  const backupPath = await (await download).path();

  const otherPhone = new Phone(await browser.newPage());
  await otherPhone.launch();
  await otherPhone.openTab('Settings');
  await otherPhone.pressRow('Backup and import');
  const chooser = otherPhone.page.waitForEvent('filechooser');
  await otherPhone.pressRow('Restore a backup');
  await (await chooser).setFiles(backupPath);
  await otherPhone.press(/^Restore \d+ items/);
  await otherPhone.page.getByText('Backup restored').waitFor();
  await otherPhone.page.reload();
  await otherPhone.press('Development log');

  await expect(otherPhone.page.getByText('Harbour at dusk')).toBeVisible();
  await otherPhone.page.close();
});
