import { buildStoredLog } from '../../src/testing/logBuilders';
import type { LaunchOptions, Phone } from '../support/Phone';
import { LONG_NAMED_ENTRY, SAMPLE_DATA } from '../support/sampleLog';
import type { Scene } from './scene';

const LONG_NAMED_DATA = { entries: buildStoredLog([LONG_NAMED_ENTRY]) };

async function openLog(phone: Phone, data: LaunchOptions = SAMPLE_DATA) {
  await phone.launch(data);
  await phone.press(phone.t('library.log'));
}

/** Opens the log on a phone whose reads of log entries never succeed. */
async function openUnreadLog(phone: Phone, readState: 'pending' | 'rejected') {
  await phone.launch();
  await phone.page.addInitScript(isRejected => {
    window.preparePreview = async ({ storage }) => {
      const { getMany } = storage;
      await storage.setMany({ 'log/unread': '' });
      storage.getMany = keys =>
        keys.includes('log/unread')
          ? new Promise(
              (_resolve, reject) =>
                isRejected && reject(new Error('Read failed')),
            )
          : getMany(keys);
    };
  }, readState === 'rejected');
  await phone.page.getByRole('tablist').waitFor();
  await phone.page.reload();
  await phone.press(phone.t('library.log'));
}

async function openEntry(phone: Phone) {
  await openLog(phone);
  await phone.pressRow('Harbour at dusk');
}

export const logScenes: Scene[] = [
  { name: 'log', open: phone => openLog(phone) },
  { name: 'log-empty', open: phone => openLog(phone, {}) },
  { name: 'log-long-names', open: phone => openLog(phone, LONG_NAMED_DATA) },
  {
    name: 'log-no-results',
    async open(phone) {
      await openLog(phone);
      await phone.search('Velvia');
    },
  },
  { name: 'log-loading', open: phone => openUnreadLog(phone, 'pending') },
  { name: 'log-failed', open: phone => openUnreadLog(phone, 'rejected') },
  { name: 'log-entry', open: openEntry },
  {
    name: 'log-entry-invalid',
    async open(phone) {
      await openEntry(phone);
      await phone.enterText(phone.t('log.entry.temperature'), '200');
    },
  },
  {
    name: 'log-entry-calendar',
    async open(phone) {
      await openEntry(phone);
      await phone.pressRow(`${phone.t('log.entry.date')},`);
    },
  },
  {
    name: 'log-entry-deleted',
    async open(phone) {
      await openEntry(phone);
      await phone.press(phone.t('common.delete'));
      await phone.page.getByText(phone.t('log.entry.deleted')).waitFor();
    },
  },
  {
    name: 'log-entry-without-combination',
    async open(phone) {
      await openLog(phone, LONG_NAMED_DATA);
      await phone.pressRow('Thin in the shadows');
      await phone.page
        .getByText(phone.t('log.entry.combinationMissing'))
        .waitFor();
    },
  },
  {
    name: 'log-develop-again',
    async open(phone) {
      await phone.launch(SAMPLE_DATA);
      await phone.page.getByText(phone.t('log.developAgain')).waitFor();
    },
  },
  {
    name: 'log-on-detail',
    async open(phone) {
      await phone.launch(SAMPLE_DATA);
      await phone.pressRow('HP5 Plus, ID-11');
      await phone.page
        .getByText(phone.t('log.showEarlier'))
        .scrollIntoViewIfNeeded();
    },
  },
];
