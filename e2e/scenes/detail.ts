import { buildCombination, buildScheme } from '../../src/testing/builders';
import { buildSavedEntry } from '../../src/testing/buildSavedEntry';
import { openCatalogueRecord } from '../support/catalogue';
import type { Phone } from '../support/Phone';
import { LONGEST_NAMES } from './library';
import type { Scene } from './scene';

export async function scrollToText(phone: Phone, text: string) {
  // The page cannot scroll until its deferred sections are mounted.
  await phone.page
    .getByText(phone.t('detail.steps.total'), { exact: true })
    .last()
    .waitFor();
  await phone.page
    .getByText(text, { exact: true })
    .last()
    .evaluate(element => element.scrollIntoView());
}

export const detailScenes: Scene[] = [
  {
    name: 'detail',
    async open(phone) {
      await phone.launch();
      await openCatalogueRecord(phone, 'hp5 id11 1:1', 'ID-11 1+1');
    },
  },
  {
    name: 'detail-caution',
    async open(phone) {
      await phone.launch({ preferences: { unit: 'F' } });
      await openCatalogueRecord(phone, 'trix 400 hc110', 'Tri-X 400, HC-110');
    },
  },
  {
    name: 'detail-ranges',
    async open(phone) {
      await phone.launch();
      await openCatalogueRecord(phone, 'foma 100 d76', 'Classic, D-76');
      await scrollToText(phone, phone.t('detail.times.title'));
    },
  },
  {
    name: 'detail-colour',
    async open(phone) {
      await phone.launch();
      await openCatalogueRecord(phone, 'portra 400 cs41', 'Portra 400, Cine');
      await scrollToText(phone, phone.t('detail.times.title'));
    },
  },
  {
    name: 'detail-source',
    async open(phone) {
      await phone.launch();
      await openCatalogueRecord(phone, 'chs 100 hrx', 'SPUR HRX');
      await scrollToText(phone, phone.t('detail.agitation.title'));
    },
  },
  {
    name: 'detail-longest-names',
    async open(phone) {
      await phone.launch({
        schemes: [buildScheme()],
        combinations: [
          buildCombination({
            ...LONGEST_NAMES,
            baseTempC: 20.5,
            ratingAvg: 4.6,
            ratingCount: 128,
          }),
        ],
      });
      await phone.pressRow(LONGEST_NAMES.film);
    },
  },
  {
    name: 'detail-retired',
    async open(phone) {
      const retired = buildCombination({ source: 'catalogue' });
      await phone.launch({ entries: [buildSavedEntry(retired)] });
      await phone.pressRow('HP5 Plus');
      await phone.page.getByText(phone.t('detail.retired.title')).waitFor();
    },
  },
  {
    name: 'detail-not-found',
    async open(phone) {
      const retired = buildCombination({ source: 'catalogue' });
      await phone.launch({
        entries: [buildSavedEntry(retired)],
        fakeServer: {},
      });
      await phone.pressRow('HP5 Plus');
      await phone.press(phone.t('detail.remove'));
      await phone.page.getByText(phone.t('detail.missing.title')).waitFor();
    },
  },
];
