import { combineSlices } from '@reduxjs/toolkit';
import { appSlice } from './slices/appSlice';
import { catalogueSlice } from './slices/catalogueSlice';
import { librarySlice } from './slices/librarySlice';
import { personalSlice } from './slices/personalSlice';
import { preferencesSlice } from './slices/preferencesSlice';

export const rootReducer = combineSlices(
  appSlice,
  catalogueSlice,
  librarySlice,
  personalSlice,
  preferencesSlice,
);
