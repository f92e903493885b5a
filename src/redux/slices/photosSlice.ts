import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PhotoReference } from '../../services/api/photoApi';
import type { PickedImage } from '../../services/device/types';
import { sessionEnded } from './accountSlice';

export interface PhotoUpload extends PhotoReference {
  image: PickedImage;
  /** From 0 to 1. */
  progress: number;
  failure?: { message: string; isRetryable: boolean };
}

interface PhotosState {
  /** Not persisted: the system may delete a picked file at any time. */
  uploadsByPhotoId: Record<string, PhotoUpload>;
}

const initialState: PhotosState = { uploadsByPhotoId: {} };

type UploadChanges = Pick<PhotoUpload, 'photoId'> & Partial<PhotoUpload>;

export const photosSlice = createSlice({
  name: 'photos',
  initialState,
  reducers: {
    uploadStarted(state, { payload }: PayloadAction<PhotoUpload>) {
      state.uploadsByPhotoId[payload.photoId] = payload;
    },
    uploadChanged(state, { payload }: PayloadAction<UploadChanges>) {
      const upload = state.uploadsByPhotoId[payload.photoId];
      if (upload) {
        Object.assign(upload, payload);
      }
    },
    uploadRemoved(state, { payload: photoId }: PayloadAction<string>) {
      delete state.uploadsByPhotoId[photoId];
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
  selectors: { selectUploadsByPhotoId: state => state.uploadsByPhotoId },
});

export const { uploadStarted, uploadChanged, uploadRemoved } =
  photosSlice.actions;

export const { selectUploadsByPhotoId } = photosSlice.selectors;
