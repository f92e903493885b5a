import { searchCatalogue, SNAPSHOT_URL_PATTERN } from '../support/catalogue';
import type { Scene } from './scene';

export const catalogueScenes: Scene[] = [
  {
    name: 'catalogue',
    async open(phone) {
      await phone.launch();
      await searchCatalogue(phone, '');
      await phone.page.getByText('D-76 stock').first().waitFor();
    },
  },
  {
    name: 'catalogue-results',
    async open(phone) {
      await phone.launch();
      await searchCatalogue(phone, 'trix 1600');
      await phone.page.getByText('9:30').first().waitFor();
    },
  },
  {
    name: 'catalogue-filter-sheet',
    async open(phone) {
      await phone.launch();
      await searchCatalogue(phone, '');
      await phone.press(phone.t('catalogue.filters.film'));
      await phone.page.getByRole('radio', { name: 'HP5 Plus' }).waitFor();
    },
  },
  {
    name: 'catalogue-filtered',
    async open(phone) {
      await phone.launch();
      await searchCatalogue(phone, '');
      await phone.press(phone.t('catalogue.filters.film'));
      await phone.search('portra');
      await phone.press(/Portra 400/, 'radio');
      await phone.page.getByText('CineStill Cs41').first().waitFor();
    },
  },
  {
    name: 'catalogue-no-results',
    async open(phone) {
      await phone.launch();
      await searchCatalogue(phone, 'hp5 caffenol');
      await phone.page
        .getByText(phone.t('catalogue.noResults.title'))
        .waitFor();
    },
  },
  {
    name: 'catalogue-loading',
    async open(phone) {
      await phone.page.route(SNAPSHOT_URL_PATTERN, () => {});
      await phone.launch();
      await phone.press(phone.t('catalogue.title'));
      await phone.page.getByRole('progressbar').last().waitFor();
    },
  },
  {
    name: 'catalogue-failed',
    async open(phone) {
      await phone.page.route(SNAPSHOT_URL_PATTERN, route => route.abort());
      await phone.launch();
      await phone.press(phone.t('catalogue.title'));
      await phone.page.getByText(phone.t('catalogue.failed.title')).waitFor();
    },
  },
];
