import { z } from 'zod';
import { BYTES_PER_MEGABYTE } from './backup/fileLimits';

export const MAX_PHOTO_COUNT = 4;
/** The API's body limit is 12 MiB, which leaves room for the multipart framing. */
export const MAX_PHOTO_MEGABYTES = 12;

export const photoSchema = z.object({
  id: z.string(),
  /** Only the author receives photos that are not `ready`. */
  status: z.enum(['processing', 'ready', 'failed']),
  width: z.number(),
  height: z.number(),
  /** The paths are relative to the API's address. */
  thumbnailPath: z.string(),
  displayPath: z.string(),
});

export type Photo = z.infer<typeof photoSchema>;

export function listReadyPhotos(photos: Photo[] = []): Photo[] {
  return photos.filter(photo => photo.status === 'ready');
}

export function isPhotoTooLarge(byteCount: number): boolean {
  return byteCount > MAX_PHOTO_MEGABYTES * BYTES_PER_MEGABYTE;
}
