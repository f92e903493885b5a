import { draftsRecord } from '../../src/services/storage/draftsRecord';
import { buildEntry } from '../../src/services/storage/recordType';
import { buildCombination, buildScheme } from '../../src/testing/builders';
import {
  openCatalogueRecord,
  SNAPSHOT_URL_PATTERN,
} from '../support/catalogue';
import { expect } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { interceptRenderQueue } from '../support/renderQueue';
import type { Scene } from './scene';

const RECORD = buildCombination({
  notes: 'Even negatives with good shadow detail.',
  variations: [
    { id: 'computed', tempC: 22, seconds: 665, computed: true },
    { id: 'warm', tempC: 28, seconds: 410, computed: true },
  ],
});

const DRAFT_ENTRY = buildEntry(draftsRecord, {
  'personal/new': { changes: { film: 'Fomapan 100', ei: 100 } },
});

async function openNewEditor(phone: Phone) {
  await phone.launch();
  await phone.press(phone.t('library.newCombination'));
}

async function openOwnDetail(phone: Phone) {
  await phone.launch({ combinations: [RECORD], schemes: [buildScheme()] });
  await phone.pressRow(RECORD.film);
}

async function openOwnEditor(phone: Phone) {
  await openOwnDetail(phone);
  await phone.press(phone.t('common.edit'));
}

async function chooseColourFilm(phone: Phone) {
  await openNewEditor(phone);
  await phone.enterText(phone.t('editor.fields.film'), 'portra');
  await phone.press(
    phone.t('editor.useSuggestion', { name: 'Kodak Portra 400' }),
  );
}

async function scrollToDone(phone: Phone) {
  await phone.page
    .getByRole('button', { name: phone.t('common.done') })
    .scrollIntoViewIfNeeded();
}

function readAllStoredValues({ page }: Phone): Promise<string> {
  return page.evaluate(async () => {
    const { storage } = window.previewServices;
    const values = await storage.getMany(await storage.getAllKeys());
    return Object.values(values).join();
  });
}

export const editorScenes: Scene[] = [
  { name: 'editor-new', open: openNewEditor },
  { name: 'editor-existing', open: openOwnEditor },
  {
    name: 'editor-loading',
    async open(phone) {
      await phone.page.route(SNAPSHOT_URL_PATTERN, () => {});
      await phone.launch({ combinations: [RECORD] });
      await phone.search('delta xtol');
      await phone.pressRow(phone.t('catalogue.noResults.create'));
      await phone.page.getByRole('progressbar').last().waitFor();
    },
  },
  {
    // The record is deleted before the editor's first render.
    name: 'editor-not-found',
    async open(phone) {
      const renderQueue = await interceptRenderQueue(phone.page);
      await openOwnDetail(phone);
      await phone.page.getByText(phone.t('common.delete')).hover();
      await renderQueue.pause();
      await phone.press(phone.t('common.delete'));
      await expect
        .poll(() => readAllStoredValues(phone))
        .toContain('"deleted":true');
      await phone.press(phone.t('common.edit'));
      await renderQueue.resume();
      await phone.page.getByText(phone.t('editor.notFoundTitle')).waitFor();
      await phone.page
        .getByText(phone.t('common.undo'))
        .waitFor({ state: 'hidden' });
    },
  },
  {
    name: 'editor-suggestions',
    async open(phone) {
      await openNewEditor(phone);
      await phone.enterText(phone.t('editor.fields.film'), 'delta');
      await phone.page.getByText('Ilford Delta 100').waitFor();
    },
  },
  {
    name: 'editor-errors',
    async open(phone) {
      await openOwnEditor(phone);
      await phone.enterText(phone.t('editor.fields.film'), '');
      await phone.enterText(phone.t('editor.fields.ei'), '25600');
      await phone.enterText(phone.t('editor.fields.baseTempC'), '22');
      await phone.enterText(phone.t('editor.fields.dilution'), 'x'.repeat(21));
    },
  },
  {
    name: 'editor-variation',
    async open(phone) {
      await openOwnEditor(phone);
      await phone.pressRow(phone.t('common.outsideReliableRange'));
      await scrollToDone(phone);
    },
  },
  {
    name: 'editor-colour',
    async open(phone) {
      await chooseColourFilm(phone);
      await phone.press(phone.t('editor.variations.add'));
      await scrollToDone(phone);
    },
  },
  {
    name: 'editor-kits',
    async open(phone) {
      await chooseColourFilm(phone);
      await phone.press(phone.t('editor.kit.choose'));
    },
  },
  {
    name: 'editor-step',
    async open(phone) {
      await openOwnEditor(phone);
      await phone.pressRow(`3. ${phone.t('common.stepNames.Fix')}`);
      await scrollToDone(phone);
    },
  },
  {
    name: 'editor-scheme-picker',
    async open(phone) {
      await openOwnEditor(phone);
      await phone.pressRow(buildScheme().name);
      await phone.page.getByText(phone.t('schemes.makers')).waitFor();
    },
  },
  {
    name: 'editor-discard',
    async open(phone) {
      await openOwnEditor(phone);
      await phone.enterText(phone.t('editor.fields.ei'), '800');
      await phone.press(phone.t('common.cancel'));
    },
  },
  {
    name: 'editor-save-failed',
    async open(phone) {
      await openOwnEditor(phone);
      await phone.failStorageWrites();
      await phone.press(phone.t('common.save'));
      await phone.page
        .getByText(phone.t('common.storage.saveFailed'))
        .waitFor();
    },
  },
  {
    name: 'editor-draft-offer',
    async open(phone) {
      await phone.launch({ entries: [DRAFT_ENTRY] });
      await phone.page.getByText(phone.t('editor.draft.title')).waitFor();
    },
  },
  {
    name: 'editor-draft-restored',
    async open(phone) {
      await phone.launch({ entries: [DRAFT_ENTRY] });
      await phone.press(phone.t('editor.draft.resume'));
    },
  },
  {
    name: 'editor-duplicate-prompt',
    async open(phone) {
      await phone.launch();
      await openCatalogueRecord(phone, 'hp5 id11 1:1', 'ID-11 1+1');
      await phone.press(phone.t('common.edit'));
    },
  },
  {
    name: 'editor-deleted',
    async open(phone) {
      await openOwnDetail(phone);
      await phone.press(phone.t('common.delete'));
      await phone.page.getByText(phone.t('common.undo')).waitFor();
    },
  },
];
