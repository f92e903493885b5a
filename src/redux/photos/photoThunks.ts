import type { Photo } from '../../domain/photo';
import { i18n } from '../../i18n';
import { findRecord } from '../../domain/recordTable';
import { hasErrorCode } from '../../services/api/apiError';
import { describeError } from '../../services/api/describeError';
import {
  deletePhoto,
  type PhotoReference,
  putPhoto,
} from '../../services/api/photoApi';
import type { PickedImage } from '../../services/device/types';
import {
  uploadChanged,
  uploadRemoved,
  uploadStarted,
} from '../slices/photosSlice';
import { commitChanges } from '../sync/commitChanges';
import type { AppThunk } from '../types';

/** Refusals of the file itself, which a retry would only repeat. */
const FILE_REFUSAL_CODES = [
  'body_too_large',
  'unsupported_image',
  'corrupt_image',
  'image_too_large',
] as const;

/** Applies a change that the server has made, ahead of the next sync. */
function updateStoredPhotos(
  combinationId: string,
  updatePhotos: (photos: Photo[]) => Photo[],
): AppThunk<Promise<void>> {
  return commitChanges(({ personal }) => {
    const record = findRecord(personal.combinations, combinationId);
    return {
      combinations: record
        ? [{ ...record, photos: updatePhotos(record.photos ?? []) }]
        : [],
    };
  });
}

/** Starts or retries an upload. Never rejects: the upload holds its failure. */
export function uploadPhoto(
  { combinationId, photoId }: PhotoReference,
  image: PickedImage,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    dispatch(uploadStarted({ combinationId, photoId, image, progress: 0 }));
    try {
      const photo = await putPhoto(
        api,
        { combinationId, photoId },
        image,
        progress => dispatch(uploadChanged({ photoId, progress })),
      );
      await dispatch(
        updateStoredPhotos(combinationId, photos =>
          // Sync may have delivered the processed photo before this response.
          photos.some(({ id }) => id === photoId) ? photos : [...photos, photo],
        ),
      );
      dispatch(uploadRemoved(photoId));
    } catch (error) {
      const failure = {
        message: describeError(error, i18n.t),
        isRetryable: !FILE_REFUSAL_CODES.some(code =>
          hasErrorCode(error, code),
        ),
      };
      dispatch(uploadChanged({ photoId, failure }));
    }
  };
}

export function removePhoto(
  reference: PhotoReference,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    await deletePhoto(api, reference);
    dispatch(uploadRemoved(reference.photoId));
    await dispatch(
      updateStoredPhotos(reference.combinationId, photos =>
        photos.filter(({ id }) => id !== reference.photoId),
      ),
    );
  };
}
