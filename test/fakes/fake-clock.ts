import type { Clock } from '@/services/services';

export interface FakeClock extends Clock {
  setUtcOffsetMinutes(utcOffsetMinutes: number): void;
}

/** Reads Jest's fake system time, in a fixed UTC offset that is independent of the process time zone. */
export function createFakeClock(initialUtcOffsetMinutes: number): FakeClock {
  let utcOffsetMinutes = initialUtcOffsetMinutes;
  return {
    getEpochMs: () => Date.now(),
    getUtcOffsetMinutes: () => utcOffsetMinutes,
    setUtcOffsetMinutes(minutes) {
      utcOffsetMinutes = minutes;
    },
  };
}
