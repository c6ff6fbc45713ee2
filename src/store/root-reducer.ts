import { combineSlices, type ThunkAction, type ThunkDispatch, type UnknownAction } from '@reduxjs/toolkit';

import type { Services } from '@/services/services';
import type { AppDataRepository } from '@/storage/app-data-repository';
import type { SerialQueue } from '@/storage/serial-queue';

import { dataSlice } from './data-slice';
import { deviceSlice } from './device-slice';
import { lockSlice } from './lock-slice';
import { persistenceSlice } from './persistence-slice';
import { surfacesSlice } from './surfaces-slice';
import { uiSlice } from './ui-slice';

export const rootReducer = combineSlices(dataSlice, deviceSlice, lockSlice, persistenceSlice, surfacesSlice, uiSlice);

export interface StoreDependencies {
  services: Services;
  repository: AppDataRepository;
  saveQueue: SerialQueue;
  surfaceQueue: SerialQueue;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreDependencies, UnknownAction>;
