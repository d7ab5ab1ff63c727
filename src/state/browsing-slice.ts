import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Sorting } from '../container/types';

export const smartViews = ['recent', 'favourites', 'shared', 'offline', 'new'] as const;
export type SmartView = (typeof smartViews)[number];

const initialState: { sorting: Sorting; smartView: SmartView } = {
  sorting: { field: 'name', descending: false },
  smartView: 'recent',
};

export const browsingSlice = createSlice({
  name: 'browsing',
  initialState,
  reducers: {
    sortingChosen(state, { payload }: PayloadAction<Sorting>) {
      state.sorting = payload;
    },
    smartViewChosen(state, { payload }: PayloadAction<SmartView>) {
      state.smartView = payload;
    },
  },
  selectors: {
    selectSorting: (state) => state.sorting,
    selectSmartView: (state) => state.smartView,
  },
});

export const { sortingChosen, smartViewChosen } = browsingSlice.actions;
export const { selectSorting, selectSmartView } = browsingSlice.selectors;
