import { createSelector } from '@reduxjs/toolkit';

import type { AppData, Habit, Settings, TriggerTag } from '@/domain/schemas';
import type { LocalDate } from '@/domain/time/local-date';
import { getLocalDate, type Timestamp } from '@/domain/time/timestamp';
import { createFormatter } from '@/formatting/formatter';
import type { DeviceLocale } from '@/services/services';

import type { RootState } from './root-reducer';
import type { ToastContent } from './ui-slice';

export const selectAppData = (state: RootState): AppData => state.data.appData;
export const selectSettings = (state: RootState): Settings => selectAppData(state).settings;
export const selectTriggerTags = (state: RootState): TriggerTag[] => selectAppData(state).triggerTags;
export const selectHabits = (state: RootState): Habit[] => selectAppData(state).habits;
export const selectActiveHabits = createSelector([selectHabits], (habits) =>
  habits.filter(({ archived }) => !archived),
);
export const selectArchivedHabits = createSelector([selectHabits], (habits) =>
  habits.filter(({ archived }) => archived),
);

export const selectNow = (state: RootState): Timestamp => state.device.now;
export const selectToday = (state: RootState): LocalDate => getLocalDate(selectNow(state));
export const selectLocale = (state: RootState): DeviceLocale => state.device.locale;
export const selectFormatter = createSelector(
  [selectLocale, (state: RootState) => selectSettings(state).currency, selectToday],
  createFormatter,
);

export const selectHasSaveFailed = (state: RootState): boolean => state.persistence.hasSaveFailed;
export const selectHasActiveTask = (state: RootState): boolean => state.ui.activeTaskCount > 0;
export const selectHasToastAppeared = (state: RootState): boolean => state.ui.hasToastAppeared;
export const selectPendingUrl = (state: RootState): string | null => state.ui.pendingUrl;

/** An `undo` toast disappears as soon as its action can no longer be undone. */
export function selectToast({ ui, data }: RootState): ToastContent | null {
  return ui.toast?.kind === 'undo' && data.undoAppData === null ? null : ui.toast;
}
