import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const positionsKept = 300;

type Saved = [key: string, position: number];

export const viewingSlice = createSlice({
  name: 'viewing',
  initialState: { positions: [] as Saved[] },
  reducers: {
    positionSaved(state, { payload }: PayloadAction<{ key: string; position: number | null }>) {
      const { key, position } = payload;
      const others = state.positions.filter(([other]) => other !== key);
      const latestFirst: Saved[] = position === null ? others : [[key, position], ...others];
      state.positions = latestFirst.slice(0, positionsKept);
    },
  },
  selectors: {
    selectPosition: (state, key: string) =>
      state.positions.find(([other]) => other === key)?.[1] ?? null,
  },
});

export const { positionSaved } = viewingSlice.actions;
export const { selectPosition } = viewingSlice.selectors;
