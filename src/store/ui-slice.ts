import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ToastContent {
  title: string;
  message?: string;
  /** An `undo` toast offers to reverse the latest undoable action. */
  kind: 'undo' | 'success' | 'error';
}

interface UiState {
  toast: ToastContent | null;
  /** False while the toast waits behind the lock screen. */
  hasToastAppeared: boolean;
  /** The number of open forms, sheets and SOS sessions. */
  activeTaskCount: number;
  /** A deep link that has not been opened yet, for example because the app is locked. */
  pendingUrl: string | null;
}

const initialState: UiState = { toast: null, hasToastAppeared: false, activeTaskCount: 0, pendingUrl: null };

export const uiSlice = createSlice({
  name: 'ui',
  initialState,
  reducers: {
    showToast(state, { payload }: PayloadAction<ToastContent>) {
      state.toast = payload;
      state.hasToastAppeared = false;
    },
    markToastAppeared(state) {
      state.hasToastAppeared = true;
    },
    dismissToast(state) {
      state.toast = null;
    },
    beginTask(state) {
      state.activeTaskCount++;
    },
    endTask(state) {
      state.activeTaskCount--;
    },
    setPendingUrl(state, { payload }: PayloadAction<string | null>) {
      state.pendingUrl = payload;
    },
  },
});

export const { showToast, markToastAppeared, dismissToast, beginTask, endTask, setPendingUrl } = uiSlice.actions;
