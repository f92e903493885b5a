import type { Combination } from '../domain/combination';
import { DEFAULT_SCHEME_ID } from '../domain/editing/createCombination';
import type { Photo } from '../domain/photo';
import { createId } from '../services/ids';
import { buildCombination } from './builders';

export function buildPhoto({
  id = createId(),
  status = 'ready',
}: Partial<Photo> = {}): Photo {
  return {
    id,
    status,
    width: 900,
    height: 600,
    thumbnailPath: `/photos/${id}/thumbnail`,
    displayPath: `/photos/${id}/display`,
  };
}

/** Returns a shared record of `ownerId` with `photoCount` ready photos. */
export function buildRecordWithPhotos(
  ownerId: string,
  photoCount: number,
): Combination & { photos: Photo[] } {
  return {
    ...buildCombination({
      ownerId,
      shared: true,
      agitationSchemeId: DEFAULT_SCHEME_ID,
    }),
    photos: Array.from({ length: photoCount }, () => buildPhoto()),
  };
}
