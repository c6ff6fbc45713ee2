import { shouldHideContent, shouldPrompt, type LockState } from '@/domain/lock-state';

import type { RootState } from './root-reducer';
import { selectSettings } from './selectors';

export const selectLockState = (state: RootState): LockState => state.lock;
export const selectIsLockEnabled = (state: RootState): boolean => selectSettings(state).lockEnabled;
export const selectIsLocked = (state: RootState): boolean => selectIsLockEnabled(state) && state.lock.isLocked;
export const selectShouldPrompt = (state: RootState): boolean => selectIsLockEnabled(state) && shouldPrompt(state.lock);
export const selectIsContentHidden = (state: RootState): boolean =>
  selectIsLockEnabled(state) && shouldHideContent(state.lock);
