import type { Fault } from '../../dev/fakeServer/faults';
import {
  buildSession,
  FIXED_USER,
  OTHER_USER,
} from '../../dev/fakeServer/users';
import { buildRecordWithPhotos } from '../../src/testing/photoBuilders';
import { setFaults } from '../support/fakeServer';
import type { Phone } from '../support/Phone';
import { servePhotos } from '../support/photos';
import type { Scene } from './scene';

const CURATOR = { ...FIXED_USER, isCurator: true };
const PHOTO_RECORD = buildRecordWithPhotos(OTHER_USER.id, 3);
const TEXT_RECORD = {
  ...buildRecordWithPhotos(OTHER_USER.id, 0),
  film: 'Tri-X 400',
  manufacturer: 'Kodak',
  baseTempC: 68,
  notes: 'My everyday recipe.',
};
const REPORTS = [
  {
    id: 'temperature',
    combinationId: TEXT_RECORD.id,
    reason: 'dangerous' as const,
    comment: 'That must be 68 °F. At 68 °C the emulsion comes off.',
    createdAt: '2027-01-08T12:00:00.000Z',
  },
  {
    id: 'photo',
    combinationId: PHOTO_RECORD.id,
    photoId: PHOTO_RECORD.photos[1]?.id,
    reason: 'copyright' as const,
    comment: '',
    createdAt: '2027-01-09T12:00:00.000Z',
  },
];

async function openSettings(phone: Phone, faults: Fault[] = []) {
  await servePhotos(phone);
  await phone.launch({
    fakeServer: {
      users: [CURATOR],
      combinations: [PHOTO_RECORD, TEXT_RECORD],
      faults,
    },
    session: buildSession(CURATOR),
  });
  await phone.openTab('Settings');
}

async function openAdmin(phone: Phone) {
  await openSettings(phone);
  await phone.pressRow(phone.t('account.catalogueAdmin'));
  await phone.page.getByText(phone.t('curation.admin.hint')).waitFor();
}

async function openEditor(phone: Phone) {
  await openAdmin(phone);
  await phone.search('hp5 id-11 400');
  await phone.pressRow('ID-11 1+1');
  await phone.enterText(phone.t('editor.fields.notes'), 'Checked');
  await phone.page
    .getByText(phone.t('curation.retire.action'))
    .scrollIntoViewIfNeeded();
}

async function openReports(
  phone: Phone,
  reports: typeof REPORTS,
  faults?: Fault[],
) {
  await openSettings(phone, faults);
  await phone.page.evaluate(
    values =>
      values.forEach(report =>
        window.previewServices.fakeServer?.state.reports.set(report.id, report),
      ),
    reports,
  );
  await phone.pressRow(phone.t('account.reports'));
  await phone.page
    .getByRole('heading', { name: phone.t('curation.reports.title') })
    .first()
    .waitFor();
}

export const curationScenes: Scene[] = [
  { name: 'curation-admin', open: openAdmin },
  {
    name: 'curation-admin-offline',
    async open(phone) {
      await openAdmin(phone);
      await phone.setConnected(false);
      await phone.page.getByText(phone.t('curation.admin.offline')).waitFor();
    },
  },
  { name: 'curation-editor', open: openEditor },
  {
    name: 'curation-editor-refused',
    async open(phone) {
      await openEditor(phone);
      await setFaults(phone, [
        {
          request: 'PUT /catalogue',
          error: { status: 403, code: 'forbidden' },
        },
      ]);
      await phone.press(phone.t('curation.editor.save'));
      await phone.page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'curation-retire',
    async open(phone) {
      await openEditor(phone);
      await phone.press(phone.t('curation.retire.action'));
      await phone.page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'curation-reports',
    async open(phone) {
      await openReports(phone, REPORTS);
      await phone.page.locator('img').nth(2).waitFor({ state: 'attached' });
    },
  },
  {
    name: 'curation-reports-hide',
    async open(phone) {
      await openReports(phone, REPORTS.slice(0, 1));
      await phone.press(phone.t('curation.reports.hide.action'));
      await phone.page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'curation-reports-empty',
    async open(phone) {
      await openReports(phone, []);
      await phone.page
        .getByText(phone.t('curation.reports.empty.title'))
        .waitFor();
    },
  },
  {
    name: 'curation-reports-loading',
    open: phone =>
      openReports(phone, [], [{ request: 'GET /reports', delayMs: 9000 }]),
  },
  {
    name: 'curation-reports-failed',
    async open(phone) {
      await openReports(
        phone,
        [],
        [{ request: 'GET /reports', lose: 'request' }],
      );
      await phone.page
        .getByText(phone.t('curation.reports.loadFailed'))
        .waitFor();
    },
  },
];
