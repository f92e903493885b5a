import {
  createSelector,
  createSlice,
  isAnyOf,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { AgitationScheme } from '../../domain/agitationScheme';
import type { Combination } from '../../domain/combination';
import { ratingEventReceived, runCounted } from '../sync/syncActions';

export interface PersonalRecords {
  combinations?: Combination[];
  schemes?: AgitationScheme[];
}

/** The user's own records by id, soft-deleted ones included. */
interface PersonalState {
  combinations: Record<string, Combination>;
  schemes: Record<string, AgitationScheme>;
}

const initialState: PersonalState = { combinations: {}, schemes: {} };

function listUndeleted<T extends { deleted: boolean }>(
  recordsById: Record<string, T>,
): T[] {
  return Object.values(recordsById).filter(record => !record.deleted);
}

export const personalSlice = createSlice({
  name: 'personal',
  initialState,
  reducers: {
    personalRecordsStored(state, action: PayloadAction<PersonalRecords>) {
      for (const combination of action.payload.combinations ?? []) {
        state.combinations[combination.id] = combination;
      }
      for (const scheme of action.payload.schemes ?? []) {
        state.schemes[scheme.id] = scheme;
      }
    },
  },
  extraReducers: builder =>
    builder.addMatcher(
      isAnyOf(ratingEventReceived, runCounted),
      (state, { payload: { combinationId, ...statistics } }) => {
        const combination = state.combinations[combinationId];
        if (combination) {
          Object.assign(combination, statistics);
        }
      },
    ),
  selectors: {
    selectPersonalCombinations: createSelector(
      (state: PersonalState) => state.combinations,
      listUndeleted<Combination>,
    ),
    selectPersonalSchemes: createSelector(
      (state: PersonalState) => state.schemes,
      listUndeleted<AgitationScheme>,
    ),
  },
});

export const { personalRecordsStored } = personalSlice.actions;

export const { selectPersonalCombinations, selectPersonalSchemes } =
  personalSlice.selectors;
