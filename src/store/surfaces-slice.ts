import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SurfacesState {
  /** True while the queue may hold a reset that the figures do not include. No milestone is celebrated meanwhile. */
  isMergePending: boolean;
  /** The events applied since launch, committed or not, so that Undo holds while saves are failing. */
  appliedEventIds: string[];
}

const initialState: SurfacesState = { isMergePending: false, appliedEventIds: [] };

export const surfacesSlice = createSlice({
  name: 'surfaces',
  initialState,
  reducers: {
    setMergePending(state, { payload }: PayloadAction<boolean>) {
      state.isMergePending = payload;
    },
    markEventsApplied(state, { payload }: PayloadAction<string[]>) {
      state.appliedEventIds.push(...payload);
    },
  },
});

export const { setMergePending, markEventsApplied } = surfacesSlice.actions;
