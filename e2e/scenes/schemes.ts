import { SEMI_STAND_PATTERN } from '../../src/domain/editing/schemeForm';
import {
  buildCombination,
  buildScheme,
  type StoredData,
} from '../../src/testing/builders';
import type { Phone } from '../support/Phone';
import type { Scene } from './scene';

const SCHEME = buildScheme();
const STORED_DATA = {
  schemes: [
    SCHEME,
    buildScheme({
      id: 'semi-stand',
      name: 'One hour of semi-stand development in a steel tank, 2 reels',
      ...SEMI_STAND_PATTERN,
    }),
  ],
  combinations: [
    buildCombination(),
    buildCombination({ film: 'FP4 Plus', ei: 125 }),
  ],
};

async function openSchemes(phone: Phone, data: StoredData = {}) {
  await phone.launch(data);
  await phone.openTab('Settings');
  await phone.pressRow(phone.t('settings.developing.schemes'));
  await phone.page.getByText(phone.t('schemes.templates')).waitFor();
}

async function openNewScheme(phone: Phone) {
  await openSchemes(phone);
  await phone.press(phone.t('schemes.new'));
}

async function openUsedScheme(phone: Phone) {
  await openSchemes(phone, STORED_DATA);
  await phone.pressRow(SCHEME.name);
}

export const schemesScenes: Scene[] = [
  { name: 'schemes-empty', open: openSchemes },
  { name: 'schemes-list', open: phone => openSchemes(phone, STORED_DATA) },
  { name: 'schemes-interval', open: openUsedScheme },
  {
    name: 'schemes-long-interval',
    async open(phone) {
      await openNewScheme(phone);
      await phone.enterText(phone.t('schemes.intervalSeconds'), '900');
    },
  },
  {
    name: 'schemes-continuous',
    async open(phone) {
      await openNewScheme(phone);
      await phone.press(phone.t('schemes.modes.continuous'), 'radio');
    },
  },
  {
    name: 'schemes-custom',
    async open(phone) {
      await openNewScheme(phone);
      await phone.press(phone.t('schemes.semiStand'));
    },
  },
  {
    name: 'schemes-save-in-use',
    async open(phone) {
      await openUsedScheme(phone);
      await phone.enterText(phone.t('schemes.agitateSeconds'), '5');
      await phone.press(phone.t('common.save'));
    },
  },
  {
    name: 'schemes-delete',
    async open(phone) {
      await openUsedScheme(phone);
      await phone.press(phone.t('schemes.delete.action'));
    },
  },
];
