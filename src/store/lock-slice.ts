import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { INITIAL_LOCK_STATE, reduceLockState, type LockEvent } from '@/domain/lock-state';

export const lockSlice = createSlice({
  name: 'lock',
  initialState: INITIAL_LOCK_STATE,
  reducers: {
    applyLockEvent: (state, { payload }: PayloadAction<LockEvent>) => reduceLockState(state, payload),
  },
});

export const { applyLockEvent } = lockSlice.actions;
