import {
  createSelector,
  createSlice,
  isAnyOf,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { AgitationScheme } from '../../domain/agitationScheme';
import type { Combination } from '../../domain/combination';
import {
  findRecord,
  listRecords,
  putRecord,
  type RecordTable,
} from '../../domain/recordTable';
import { ratingEventReceived, runCounted } from '../sync/syncActions';

export interface PersonalRecords {
  combinations?: Combination[];
  schemes?: AgitationScheme[];
}

/** The user's own records by id, soft-deleted ones included. */
interface PersonalState {
  combinations: RecordTable<Combination>;
  schemes: Record<string, AgitationScheme>;
}

const initialState: PersonalState = { combinations: {}, schemes: {} };

function listUndeleted<T extends { deleted: boolean }>(records: T[]): T[] {
  return records.filter(record => !record.deleted);
}

export const personalSlice = createSlice({
  name: 'personal',
  initialState,
  reducers: {
    personalRecordsStored(state, action: PayloadAction<PersonalRecords>) {
      for (const combination of action.payload.combinations ?? []) {
        putRecord(state.combinations, combination);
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
        const combination = findRecord(state.combinations, combinationId);
        if (combination) {
          Object.assign(combination, statistics);
        }
      },
    ),
  selectors: {
    selectPersonalCombinations: createSelector(
      (state: PersonalState) => state.combinations,
      table => listUndeleted(listRecords(table)),
    ),
    selectPersonalSchemes: createSelector(
      (state: PersonalState) => state.schemes,
      schemesById => listUndeleted(Object.values(schemesById)),
    ),
  },
});

export const { personalRecordsStored } = personalSlice.actions;

export const { selectPersonalCombinations, selectPersonalSchemes } =
  personalSlice.selectors;
