import { combineSlices } from '@reduxjs/toolkit';
import { accountSlice } from './slices/accountSlice';
import { appSlice } from './slices/appSlice';
import { batchesSlice } from './slices/batchesSlice';
import { catalogueSlice } from './slices/catalogueSlice';
import { communitySlice } from './slices/communitySlice';
import { editorSlice } from './slices/editorSlice';
import { librarySlice } from './slices/librarySlice';
import { logSlice } from './slices/logSlice';
import { personalSlice } from './slices/personalSlice';
import { photosSlice } from './slices/photosSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { setupSlice } from './slices/setupSlice';
import { syncSlice } from './slices/syncSlice';
import { timerSlice } from './slices/timerSlice';

export const rootReducer = combineSlices(
  accountSlice,
  appSlice,
  batchesSlice,
  catalogueSlice,
  communitySlice,
  editorSlice,
  librarySlice,
  logSlice,
  personalSlice,
  photosSlice,
  preferencesSlice,
  setupSlice,
  syncSlice,
  timerSlice,
);
