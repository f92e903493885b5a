import { MAX_PHOTO_COUNT, type Photo } from '../../../src/domain/photo';
import { buildPhoto } from '../../../src/testing/photoBuilders';
import { type FakeRequest, Refusal, requireUser, type Routes } from '../route';
import { findVisibleCombination } from './sharing';

function findOwnCombination(request: FakeRequest) {
  const user = requireUser(request);
  const record = findVisibleCombination(request);
  if (record.ownerId !== user.id) {
    throw new Refusal(403, 'forbidden');
  }
  return record;
}

/** Processes at once and keeps no file, so the photo shows as a placeholder. */
function uploadPhoto(request: FakeRequest): Photo {
  const {
    state,
    pathValues: [, id],
  } = request;
  const record = findOwnCombination(request);
  const otherPhotos = record.photos?.filter(photo => photo.id !== id) ?? [];
  if (!record.shared) {
    throw new Refusal(409, 'not_shared');
  }
  if (otherPhotos.length >= MAX_PHOTO_COUNT) {
    throw new Refusal(409, 'limit_reached');
  }
  const photo = buildPhoto({ id });
  state.saveRecord(state.combinations, {
    ...record,
    photos: [...otherPhotos, photo],
  });
  return { ...photo, status: 'processing' };
}

function deletePhoto(request: FakeRequest): void {
  const {
    state,
    pathValues: [, id],
  } = request;
  const record = findOwnCombination(request);
  const photos = record.photos?.filter(photo => photo.id !== id);
  state.saveRecord(state.combinations, { ...record, photos });
}

export const photoRoutes: Routes = {
  'PUT /combinations/:id/photos/:photoId': uploadPhoto,
  'DELETE /combinations/:id/photos/:photoId': deletePhoto,
};
