import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';

import type { AppData } from '@/domain/schemas';

interface PersistenceState {
  /** The data that a reload would return. Null before the first save. */
  committedAppData: AppData | null;
  hasSaveFailed: boolean;
}

const initialState: PersistenceState = { committedAppData: null, hasSaveFailed: false };

export const persistenceSlice = createSlice({
  name: 'persistence',
  initialState,
  reducers: {
    // The shallow freeze stops Immer from traversing the records.
    confirmCommit: (_, { payload }: PayloadAction<AppData>) =>
      freeze({ committedAppData: payload, hasSaveFailed: false }),
    reportSaveFailure(state) {
      state.hasSaveFailed = true;
    },
  },
});

export const { confirmCommit, reportSaveFailure } = persistenceSlice.actions;
