import { buildCombination, buildScheme } from '../../src/testing/builders';
import { buildSavedEntry } from '../../src/testing/buildSavedEntry';
import type { LaunchOptions } from '../support/Phone';
import type { Scene } from './scene';

export const LONGEST_NAMES = {
  film: 'Orthochromatic Duplicating Microfilm, expired in August 1987',
  manufacturer: 'Filmotec Wolfen',
  developer: 'Caffenol-C-H with potassium bromide and Arabica instant, RSA',
  dilution: '1+1+100 two-step mix',
  ei: 12800,
  baseSeconds: 7200,
};

const LIBRARY: LaunchOptions = {
  schemes: [buildScheme()],
  combinations: [buildCombination()],
  entries: [
    buildCombination({
      id: '1a000000-0000-4000-8000-000000000001',
      source: 'catalogue',
      manufacturer: 'Kodak',
      film: 'Tri-X 400',
      developer: 'D-76',
      baseSeconds: 585,
    }),
    buildCombination({
      id: '1a000000-0000-4000-8000-000000000002',
      source: 'catalogue',
      ei: 1600,
      developer: 'Ilfotec DD-X',
      dilution: '1+4',
    }),
    buildCombination({
      id: '1a000000-0000-4000-8000-000000000003',
      source: 'community',
      manufacturer: 'Foma',
      film: 'Fomapan 100',
      ei: 100,
      format: '120',
      developer: 'Rodinal',
      dilution: '1+100',
      baseSeconds: 3600,
      temperatureCompensated: false,
    }),
  ].map(buildSavedEntry),
};

export const libraryScenes: Scene[] = [
  {
    name: 'library-empty',
    async open(phone) {
      await phone.launch();
      await phone.page.getByText(phone.t('library.empty.title')).waitFor();
    },
  },
  {
    name: 'library',
    async open(phone) {
      await phone.launch(LIBRARY);
      await phone.page.getByText('ID-11 1+1').waitFor();
    },
  },
  {
    name: 'library-longest-names',
    async open(phone) {
      await phone.launch({ combinations: [buildCombination(LONGEST_NAMES)] });
      await phone.page.getByText(LONGEST_NAMES.film).waitFor();
    },
  },
  {
    name: 'library-filter-sheet',
    async open(phone) {
      await phone.launch(LIBRARY);
      await phone.press(phone.t('catalogue.filters.source'));
      await phone.page.getByRole('radio').first().waitFor();
    },
  },
  {
    name: 'library-no-results',
    async open(phone) {
      await phone.launch(LIBRARY);
      await phone.search('delta xtol');
      await phone.page
        .getByText(phone.t('catalogue.noResults.title'))
        .waitFor();
    },
  },
];
