import type { Fault } from '../../dev/fakeServer/faults';
import { buildSharedRecord } from '../../dev/fakeServer/sharedRecords';
import { buildSession, OTHER_USER } from '../../dev/fakeServer/users';
import { buildCombination } from '../../src/testing/builders';
import { buildSavedEntry } from '../../src/testing/buildSavedEntry';
import { openCatalogueRecord } from '../support/catalogue';
import { setFaults } from '../support/fakeServer';
import type { LaunchOptions, Phone } from '../support/Phone';
import { scrollToText } from './detail';
import { LONGEST_NAMES } from './library';
import type { Scene } from './scene';

const HP5 = buildSharedRecord({
  baseSeconds: 900,
  notes: 'Two minutes over the data sheet, for a diffuser enlarger.',
  ratingAvg: 4.8,
  ratingCount: 31,
  useCount: 204,
});
const RECORDS = [
  HP5,
  buildSharedRecord({
    film: 'Tri-X 400',
    manufacturer: 'Kodak',
    ei: 1600,
    developer: 'HC-110',
    dilution: 'B',
    baseSeconds: 960,
    ratingAvg: 4.6,
    ratingCount: 18,
    useCount: 97,
  }),
  buildSharedRecord({
    film: 'Fomapan 100 Classic',
    manufacturer: 'Foma',
    format: '120',
    ei: 100,
    developer: 'Rodinal',
    dilution: '1+100',
    baseSeconds: 3600,
  }),
];
const OWN_RECORD = buildCombination({
  agitationSchemeId: HP5.agitationSchemeId,
});
const UNAVAILABLE: Fault['error'] = { status: 503, code: 'unavailable' };
const MEMBER: LaunchOptions = {
  fakeServer: { combinations: RECORDS },
  session: buildSession(),
};

const waitForText = ({ page }: Phone, text: string) =>
  page.getByText(text).last().waitFor();

async function openCommunity(phone: Phone, options = MEMBER) {
  await phone.launch(options);
  await phone.openTab('Community');
}

async function openList(phone: Phone, options = MEMBER) {
  await openCommunity(phone, options);
  await waitForText(phone, OTHER_USER.displayName);
}

async function openRecord(phone: Phone) {
  await openCommunity(phone);
  await phone.pressRow('HP5 Plus');
  await waitForText(
    phone,
    phone.t('detail.comparison.longer', { percent: 15 }),
  );
}

async function openOwnRecord(phone: Phone) {
  await phone.launch({ ...MEMBER, combinations: [OWN_RECORD] });
  await phone.pressRow('HP5 Plus');
}

async function openBlockedMembers(phone: Phone) {
  await phone.openTab('Settings');
  await phone.press(phone.t('account.blockedMembers'));
}

const SCENE_OPENERS: Record<string, Scene['open']> = {
  list: openList,
  'signed-out': phone => openList(phone, { ...MEMBER, session: undefined }),
  async 'longest-names'(phone) {
    const author = { ...OTHER_USER, displayName: 'Ben'.padEnd(30, 'w') };
    const record = { ...HP5, ...LONGEST_NAMES, ratingCount: 12345 };
    await openList(phone, {
      ...MEMBER,
      fakeServer: { users: [author], combinations: [record] },
    });
  },
  async filtered(phone) {
    await openList(phone);
    await phone.press(phone.t('community.filters'));
    await phone.press(phone.t('catalogue.filters.film'));
    await phone.press('Ilford HP5 Plus', 'radio');
    await phone.page.getByText('Tri-X').waitFor({ state: 'hidden' });
  },
  async loading(phone) {
    await openCommunity(phone, {
      ...MEMBER,
      isClockStopped: true,
      fakeServer: { faults: [{ request: 'GET /community', delayMs: 9000 }] },
    });
    await phone.page.getByRole('progressbar').waitFor();
  },
  async empty(phone) {
    await openCommunity(phone, { ...MEMBER, fakeServer: {} });
    await waitForText(phone, phone.t('community.empty.title'));
  },
  async 'no-results'(phone) {
    await openList(phone);
    await phone.search('velvia');
    await waitForText(phone, phone.t('catalogue.noResults.title'));
  },
  async error(phone) {
    await openCommunity(phone, {
      ...MEMBER,
      fakeServer: {
        faults: [{ request: 'GET /community', error: UNAVAILABLE }],
      },
    });
    await waitForText(phone, phone.t('community.loadFailed'));
  },
  async offline(phone) {
    await openList(phone);
    await phone.setConnected(false);
    await waitForText(phone, phone.t('common.offline'));
  },
  async 'offline-empty'(phone) {
    await openCommunity(phone, {});
    await waitForText(phone, phone.t('community.offline.title'));
  },
  async 'live-updates'(phone) {
    await openList(phone);
    await phone.page.evaluate(
      combinations => {
        const server = window.previewServices.fakeServer;
        server?.seedData({ combinations });
        for (const { id: combinationId } of combinations) {
          server?.state.publishEvent({ type: 'community', combinationId });
        }
      },
      [{ ...HP5, shared: false }, buildSharedRecord()],
    );
    await waitForText(phone, phone.t('community.showNew'));
  },
  detail: openRecord,
  async 'rating-pending'(phone) {
    await openRecord(phone);
    await phone.setConnected(false);
    await phone.press(phone.t('detail.rating.rate', { count: 4 }), 'radio');
    await waitForText(phone, phone.t('detail.queue.waiting'));
    await scrollToText(phone, phone.t('detail.rating.title'));
  },
  async 'catalogue-times'(phone) {
    await phone.launch(MEMBER);
    await openCatalogueRecord(phone, 'hp5 id11 1:1', 'ID-11 1+1');
    await scrollToText(phone, phone.t('detail.communityTimes'));
  },
  async shared(phone) {
    await openOwnRecord(phone);
    await phone.press(phone.t('detail.sharing.share'));
    await scrollToText(phone, phone.t('detail.sharing.shared.title'));
  },
  async 'share-rejected'(phone) {
    await openOwnRecord(phone);
    await setFaults(phone, [
      {
        request: 'POST /combinations',
        error: { status: 403, code: 'record_hidden' },
      },
    ]);
    await phone.press(phone.t('detail.sharing.share'));
    await scrollToText(phone, phone.t('detail.queue.rejected'));
  },
  async 'author-change'(phone) {
    const saved = { ...HP5, baseSeconds: 840 };
    await phone.launch({ ...MEMBER, entries: [buildSavedEntry(saved)] });
    await phone.pressRow('HP5 Plus');
    await phone.press(phone.t('detail.startTimer'));
    await waitForText(phone, phone.t('community.update.title'));
  },
  async withdrawn(phone) {
    await phone.launch({ fakeServer: {}, entries: [buildSavedEntry(HP5)] });
    await phone.pressRow('HP5 Plus');
    await waitForText(phone, phone.t('community.withdrawn.title'));
  },
  async 'detail-offline'(phone) {
    await phone.launch({ entries: [buildSavedEntry(HP5)] });
    await phone.pressRow('HP5 Plus');
    await phone.press(phone.t('detail.remove'));
    await waitForText(phone, phone.t('community.offline.detail'));
  },
  async report(phone) {
    await openRecord(phone);
    await phone.press(phone.t('community.report.open'));
    await phone.press(phone.t('community.report.reasons.spam'), 'radio');
  },
  async block(phone) {
    await openRecord(phone);
    await phone.press(phone.t('community.block.open'));
    await waitForText(phone, phone.t('community.block.message'));
  },
  async 'blocked-members'(phone) {
    await openRecord(phone);
    await phone.press(phone.t('community.block.open'));
    await phone.press(phone.t('community.block.confirm'));
    await openBlockedMembers(phone);
    await waitForText(phone, phone.t('community.blocked.message'));
  },
  async 'blocked-nobody'(phone) {
    await phone.launch(MEMBER);
    await openBlockedMembers(phone);
    await waitForText(phone, phone.t('community.blocked.emptyTitle'));
  },
};

export const communityScenes: Scene[] = Object.entries(SCENE_OPENERS).map(
  ([name, open]) => ({ name: `community-${name}`, open }),
);
