import type { HabitHistory } from './habit-history';
import { clampTimestamp, getNoonTimestamp } from './record-time';
import type { DayOverride, Reset } from './schemas';
import { getLocalDate, type Timestamp, type TimeZone } from './time/timestamp';

interface StartChange {
  history: HabitHistory;
  dayOverrides: readonly DayOverride[];
  newStartAt: Timestamp;
  now: Timestamp;
}

/** Returns a `calendar` reset for each `relapse` override that lies between the new start date and the current one. */
export function convertPassedRelapses(
  { history, dayOverrides, newStartAt, now }: StartChange,
  timeZone: TimeZone,
  createId: () => string,
): Reset[] {
  return dayOverrides
    .filter(({ status, date }) => status === 'relapse' && date >= getLocalDate(newStartAt) && date < history.startDate)
    .map(({ habitId, date }) => ({
      id: createId(),
      habitId,
      at: clampTimestamp(getNoonTimestamp(date, timeZone), newStartAt, now),
      triggers: [],
      note: null,
      source: 'calendar',
    }));
}
