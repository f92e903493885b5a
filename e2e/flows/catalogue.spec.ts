import {
  openCatalogueRecord,
  searchCatalogue,
  SNAPSHOT_URL_PATTERN,
} from '../support/catalogue';
import { expect, test } from '../support/fixtures';

test('Library shows a saved record while the catalogue has not loaded', async ({
  phone,
  page,
}) => {
  await phone.launch();
  await openCatalogueRecord(phone, 'hp5 id11 1:1', 'ID-11 1+1');
  await phone.press('Save to Library');
  await expect(page.getByText('Saved to Library')).toBeVisible();

  await page.route(SNAPSHOT_URL_PATTERN, () => {});
  await page.reload();

  await expect(page.getByRole('button', { name: 'ID-11 1+1' })).toBeVisible();
});

test('a new search shows its first result after scrolling', async ({
  phone,
  page,
}) => {
  await phone.launch();
  await searchCatalogue(phone, '');
  const firstRow = page.getByRole('button', { name: 'HP5 Plus, D-76 stock' });
  await firstRow.hover();
  await page.mouse.wheel(0, 6000);
  await expect(firstRow).not.toBeInViewport();

  await phone.search('trix');

  await expect(
    page.getByRole('button', { name: 'Tri-X 400, D-76 stock, EI 400' }).first(),
  ).toBeInViewport();
});

test('fast typing through results and no results ends on the right list', async ({
  phone,
  page,
}) => {
  await phone.launch();
  await searchCatalogue(phone, '');
  for (const query of ['hp5 caffenol', 'ilford', 'zz', 'kentmere 400']) {
    await phone.search('');
    await page.getByRole('searchbox').last().pressSequentially(query);
  }
  await expect(page.getByRole('heading', { name: 'Pan 400' })).toBeInViewport();
});

test('the search field keeps every key that is typed after scrolling', async ({
  phone,
  page,
}) => {
  await phone.launch();
  await phone.press('Catalogue');
  const firstRow = page.getByRole('button', { name: 'HP5 Plus, D-76 stock' });
  await firstRow.hover();
  await page.mouse.wheel(0, 6000);
  await expect(firstRow).not.toBeInViewport();
  const searchField = page.getByRole('searchbox').last();

  await searchField.click();
  await expect(firstRow).toBeInViewport();
  await page.keyboard.type('trix');

  await expect(searchField).toHaveValue('trix');
});
