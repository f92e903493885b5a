import { combineSlices } from '@reduxjs/toolkit';
import { appSlice } from './slices/appSlice';
import { personalSlice } from './slices/personalSlice';
import { preferencesSlice } from './slices/preferencesSlice';

export const rootReducer = combineSlices(
  appSlice,
  personalSlice,
  preferencesSlice,
);
