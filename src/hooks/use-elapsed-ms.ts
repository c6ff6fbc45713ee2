import { getElapsedMs, type Timestamp } from '@/domain/time/timestamp';
import { MS_PER_DAY, MS_PER_MINUTE, MS_PER_SECOND } from '@/domain/time/units';
import { useAppSelector } from '@/store/hooks';
import { selectNow } from '@/store/selectors';

/**
 * Returns the time since `startAt` in whole seconds under one day and whole minutes after that. The calling component
 * renders again at that rate, so call it in the smallest component that shows the value.
 */
export function useElapsedMs(startAt: Timestamp): number {
  return useAppSelector((state) => {
    const elapsedMs = getElapsedMs(startAt, selectNow(state));
    return elapsedMs - (elapsedMs % (elapsedMs < MS_PER_DAY ? MS_PER_SECOND : MS_PER_MINUTE));
  });
}
