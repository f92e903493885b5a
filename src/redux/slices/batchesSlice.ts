import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import type { Batch } from '../../domain/chemistry/batch';

const adapter = createEntityAdapter<Batch>({
  sortComparer: (a, b) => b.mixedOn.localeCompare(a.mixedOn),
});

export const batchesSlice = createSlice({
  name: 'batches',
  initialState: adapter.getInitialState(),
  reducers: {
    batchesStored: adapter.setMany,
    batchRemoved: adapter.removeOne,
  },
});

export const { batchesStored, batchRemoved } = batchesSlice.actions;

/** `selectBatches` lists the most recently mixed batch first. */
export const { selectAll: selectBatches, selectEntities: selectBatchesById } =
  adapter.getSelectors(batchesSlice.selectSlice);
