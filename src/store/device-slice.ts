import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Timestamp } from '@/domain/time/timestamp';
import type { DeviceLocale } from '@/services/services';

interface DeviceState {
  /** Updated every second while the app is not in the background. */
  now: Timestamp;
  locale: DeviceLocale;
}

export const deviceSlice = createSlice({
  name: 'device',
  // createAppStore always supplies the state.
  initialState: {} as DeviceState,
  reducers: {
    setNow(state, { payload }: PayloadAction<Timestamp>) {
      state.now = payload;
    },
    setLocale(state, { payload }: PayloadAction<DeviceLocale>) {
      // Assigning each field keeps the reference when nothing changed.
      Object.assign(state.locale, payload);
    },
  },
});

export const { setNow, setLocale } = deviceSlice.actions;
