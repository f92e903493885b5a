import type { Phone } from './Phone';

/** Matches the request for the bundled catalogue in any preview build. */
export const SNAPSHOT_URL_PATTERN = /snapshot[^/]*\.js/;

/** Opens the Catalogue browser from Library. */
export async function searchCatalogue(phone: Phone, query: string) {
  await phone.press(phone.t('catalogue.title'));
  await phone.search(query);
}

/** Opens the first result of `query` whose row contains `rowText`. */
export async function openCatalogueRecord(
  phone: Phone,
  query: string,
  rowText: string,
) {
  await searchCatalogue(phone, query);
  await phone.pressRow(rowText);
  await phone.page.getByText(phone.t('detail.startTimer')).waitFor();
}
