import { applyLanguage } from '../../i18n';
import { preferencesRecord } from '../../services/storage/preferencesRecord';
import { persistDocument } from '../persistDocument';
import {
  preferencesChanged,
  selectPreferences,
} from '../slices/preferencesSlice';
import type { AppThunk, Feature } from '../types';

function applyPreferredLanguage(): AppThunk {
  return (_dispatch, getState, { services }) =>
    applyLanguage(
      getState().preferences.language,
      services.locale.getLanguageCodes(),
    );
}

function restorePreferences(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    try {
      const preferences = await database.readDocument(preferencesRecord);
      if (preferences) {
        dispatch(preferencesChanged(preferences));
      }
    } finally {
      // The error screen of a failed read is translated too.
      dispatch(applyPreferredLanguage());
    }
  };
}

export const preferencesFeature: Feature = {
  restore: restorePreferences,
  start(context) {
    persistDocument(context, preferencesRecord, selectPreferences);
    context.startListening({
      predicate: (_action, state, previousState) =>
        state.preferences.language !== previousState.preferences.language,
      effect: () => context.dispatch(applyPreferredLanguage()),
    });
  },
};
