import { enterText, press } from './renderApp';

export const SEARCH_LABEL = 'Film, developer or dilution';

/** Opens the Catalogue browser from Library and enters `query`. */
export async function searchCatalogue(query: string) {
  await press('Catalogue');
  await enterText(SEARCH_LABEL, query);
}

/** Opens the one result of `query` whose accessible name matches `rowName`. */
export async function openCatalogueRecord(query: string, rowName: RegExp) {
  await searchCatalogue(query);
  await press(rowName);
}
