import { drawDemoPhoto } from '../../dev/backend/demoPhoto';
import type { Phone } from './Phone';

export const PHOTO_URL_PATTERN = /\/photos\/[^/]+\/(thumbnail|display)$/;

/** Answers the image requests, which do not pass through the fake server. */
export async function servePhotos({ page }: Phone): Promise<void> {
  await page.route(PHOTO_URL_PATTERN, route => {
    const photoId = route.request().url().split('/').at(-2) ?? '';
    const seed = parseInt(photoId.slice(0, 2), 16);
    return route.fulfill({
      contentType: 'image/png',
      body: drawDemoPhoto(seed),
    });
  });
}

/** Picks a file with this `content` from the library, on Detail. */
export async function choosePhoto(
  phone: Phone,
  content = drawDemoPhoto(1),
): Promise<void> {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.press(phone.t('photos.library.action'));
  await (
    await chooser
  ).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer: content });
}
