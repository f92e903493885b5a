import { buildBatchEntry } from '../../src/services/storage/batchRecord';
import { buildBatch } from '../../src/testing/setupBuilders';
import type { Phone } from '../support/Phone';
import type { Scene } from './scene';

const BATCHES = [
  buildBatch({ developedRollCount: 8 }),
  buildBatch({
    name: 'ID-11 stock',
    developer: 'ID-11',
    mixedOn: '2026-12-12',
    developedRollCount: 3,
  }),
  buildBatch({
    name: 'The brown bottle under the sink, mixed with distilled water',
    developer: 'Perceptol',
    mixedOn: '2026-10-03',
    developedRollCount: 4,
  }),
];

async function openBatches(phone: Phone, batches = BATCHES): Promise<void> {
  await phone.launch({ entries: batches.map(buildBatchEntry) });
  await phone.openTab('Timer');
  await phone.press(phone.t('chemistry.title'));
}

export const batchesScenes: Scene[] = [
  { name: 'batches-empty', open: phone => openBatches(phone, []) },
  { name: 'batches-list', open: phone => openBatches(phone) },
  {
    name: 'batches-new',
    async open(phone) {
      await openBatches(phone);
      await phone.press(phone.t('chemistry.newBatch'));
    },
  },
  {
    name: 'batches-edit',
    async open(phone) {
      await openBatches(phone);
      await phone.pressRow('January kit');
    },
  },
  {
    name: 'batches-own-rule',
    async open(phone) {
      await openBatches(phone);
      await phone.pressRow('January kit');
      await phone.press(phone.t('chemistry.rule.enterOwn'));
      await phone.enterText(phone.t('chemistry.rule.rollsPerStage'), '0');
    },
  },
];
