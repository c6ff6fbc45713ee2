import { createSelector } from '@reduxjs/toolkit';

import { getHealthStartAt } from '@/domain/health-timeline';
import { calculateUrgePassRate } from '@/domain/urge-pass-rate';

import { selectHabitHistory } from './habit-selectors';
import { selectUrges, selectUseLogs } from './record-selectors';

export const selectUrgePassRate = createSelector([selectUrges], (urges) => calculateUrgePassRate(urges));

/** Returns null when the habit does not exist. */
export const selectHealthStartAt = createSelector(
  [selectHabitHistory, selectUseLogs],
  (history, useLogs) => history && getHealthStartAt(history, useLogs),
);
