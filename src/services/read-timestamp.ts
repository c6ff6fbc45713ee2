import { createZonedTimestamp, type Timestamp } from '@/domain/time/timestamp';

import type { Clock } from './services';

/** Returns the current instant with the device's current UTC offset. */
export function readTimestamp(clock: Clock): Timestamp {
  return createZonedTimestamp(clock.getEpochMs(), clock);
}
