import type { PickedImage } from '../device/types';
import type { ApiClient } from './client';
import type { ApiSchemas } from './types';

/** Covers the largest photo on a slow mobile connection. */
const UPLOAD_TIMEOUT_MS = 180_000;

export interface PhotoReference {
  combinationId: string;
  photoId: string;
}

function buildPhotoPath({ combinationId, photoId }: PhotoReference): string {
  return `/combinations/${combinationId}/photos/${photoId}`;
}

/** A repeated `photoId` adds no second photo. `onProgress` receives 0 to 1. */
export async function putPhoto(
  api: ApiClient,
  reference: PhotoReference,
  image: PickedImage,
  onProgress: (fraction: number) => void,
): Promise<ApiSchemas['Photo']> {
  const form = new FormData();
  form.append('file', image.formPart as Blob);
  const { data } = await api.put<ApiSchemas['Photo']>(
    buildPhotoPath(reference),
    form,
    {
      // Android refuses a multipart body under axios's default content type.
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    },
  );
  return data;
}

export async function deletePhoto(
  api: ApiClient,
  reference: PhotoReference,
): Promise<void> {
  await api.delete(buildPhotoPath(reference));
}
