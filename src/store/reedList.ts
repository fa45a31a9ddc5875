import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ReedSort } from '../helpers/ordering';
import type { ReedStatus } from '../types/records';

export type ReedFilter = ReedStatus | 'in_play';

const initialState: { filter: ReedFilter; sort: ReedSort } = { filter: 'in_play', sort: 'name' };

export const reedListSlice = createSlice({
  name: 'reedList',
  initialState,
  reducers: {
    filterChosen(state, { payload }: PayloadAction<ReedFilter>) {
      state.filter = payload;
    },
    sortChosen(state, { payload }: PayloadAction<ReedSort>) {
      state.sort = payload;
    },
  },
});

export const { filterChosen, sortChosen } = reedListSlice.actions;
