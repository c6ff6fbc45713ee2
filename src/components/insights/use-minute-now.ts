import { getElapsedMs, getLocalDate, type Timestamp } from '@/domain/time/timestamp';
import { MS_PER_MINUTE } from '@/domain/time/units';
import { useAppSelector } from '@/store/hooks';
import { selectNow } from '@/store/selectors';

/** Returns the current time, updated at midnight and on each whole minute since `startAt`, as the counter is. */
export function useMinuteNow(startAt: Timestamp): Timestamp {
  const countMinutes = (now: Timestamp): number => Math.floor(getElapsedMs(startAt, now) / MS_PER_MINUTE);
  return useAppSelector(
    selectNow,
    (first, second) => countMinutes(first) === countMinutes(second) && getLocalDate(first) === getLocalDate(second),
  );
}
