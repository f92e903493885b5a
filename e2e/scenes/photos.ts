import {
  buildSession,
  FIXED_USER,
  OTHER_USER,
} from '../../dev/fakeServer/users';
import type { Combination } from '../../src/domain/combination';
import {
  buildPhoto,
  buildRecordWithPhotos,
} from '../../src/testing/photoBuilders';
import { setFaults } from '../support/fakeServer';
import type { Phone } from '../support/Phone';
import { choosePhoto, PHOTO_URL_PATTERN, servePhotos } from '../support/photos';
import type { Scene } from './scene';

async function scrollToPhotos({ page, t }: Phone): Promise<void> {
  await page
    .getByRole('heading', { name: t('photos.title') })
    .evaluate(heading => heading.scrollIntoView());
  await page.waitForLoadState('networkidle');
}

async function openRecord(
  phone: Phone,
  record: Combination,
  isStoreDown = false,
): Promise<void> {
  await (isStoreDown
    ? phone.page.route(PHOTO_URL_PATTERN, route => route.abort())
    : servePhotos(phone));
  await phone.launch({
    fakeServer: { combinations: [record] },
    session: buildSession(),
    link: `wetside://combinations/${record.id}`,
  });
  await scrollToPhotos(phone);
}

const openOwnRecord = (phone: Phone, photoCount: number) =>
  openRecord(phone, buildRecordWithPhotos(FIXED_USER.id, photoCount));

async function openViewer(phone: Phone, total: number): Promise<void> {
  await phone.press(phone.t('photos.position', { number: 2, total }));
  await phone.page.getByRole('dialog').waitFor();
}

export const photosScenes: Scene[] = [
  { name: 'photos-empty', open: phone => openOwnRecord(phone, 0) },
  { name: 'photos-full', open: phone => openOwnRecord(phone, 4) },
  {
    name: 'photos-gallery',
    open: phone => openRecord(phone, buildRecordWithPhotos(OTHER_USER.id, 3)),
  },
  {
    name: 'photos-uploads',
    async open(phone) {
      await openRecord(phone, {
        ...buildRecordWithPhotos(FIXED_USER.id, 0),
        photos: [
          buildPhoto({ status: 'processing' }),
          buildPhoto({ status: 'failed' }),
        ],
      });
      const fault = { request: 'PUT /combinations', lose: 'request' } as const;
      await setFaults(phone, [
        { ...fault, count: 1 },
        { ...fault, delayMs: 120_000 },
      ]);
      await choosePhoto(phone);
      await phone.page.getByText(phone.t('photos.uploadFailed')).waitFor();
      await choosePhoto(phone);
      await phone.page.getByRole('progressbar').waitFor();
      await scrollToPhotos(phone);
    },
  },
  {
    name: 'photos-too-large',
    async open(phone) {
      await openOwnRecord(phone, 0);
      await choosePhoto(phone, Buffer.alloc(12_000_001));
      await phone.page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'photos-offline',
    async open(phone) {
      await openRecord(phone, buildRecordWithPhotos(OTHER_USER.id, 3), true);
      await phone.setConnected(false);
      await phone.page.getByText(phone.t('common.offline')).last().waitFor();
    },
  },
  {
    name: 'photos-viewer',
    async open(phone) {
      await openRecord(phone, buildRecordWithPhotos(OTHER_USER.id, 3));
      await openViewer(phone, 3);
      await phone.page
        .getByRole('dialog')
        .locator('img')
        .nth(1)
        .waitFor({ state: 'attached' });
    },
  },
  {
    name: 'photos-viewer-failed',
    async open(phone) {
      await openRecord(phone, buildRecordWithPhotos(OTHER_USER.id, 2), true);
      await openViewer(phone, 2);
      await phone.page.getByText(phone.t('common.retry')).last().waitFor();
    },
  },
  {
    name: 'photos-delete-record',
    async open(phone) {
      await openOwnRecord(phone, 2);
      await phone.press(phone.t('common.delete'));
    },
  },
  {
    name: 'photos-remove',
    async open(phone) {
      await openOwnRecord(phone, 2);
      await openViewer(phone, 2);
      await phone.press(phone.t('photos.remove.action'));
      await phone.page.getByText(phone.t('photos.remove.title')).waitFor();
    },
  },
];
