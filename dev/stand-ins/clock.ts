import type { Clock } from '@/services/services';

const OFFSET_KEY = 'preview:clockOffsetMs';

export interface AdjustableClock extends Clock {
  advance(durationMs: number): void;
  restoreSystemTime(): void;
}

/** The offset from the system time is kept for the browser tab, so a reload does not move the clock back. */
export function createAdjustableClock(): AdjustableClock {
  const getOffsetMs = (): number => Number(sessionStorage.getItem(OFFSET_KEY));
  return {
    getEpochMs: () => Date.now() + getOffsetMs(),
    getUtcOffsetMinutes: (epochMs) => -Math.round(new Date(epochMs).getTimezoneOffset()),
    advance: (durationMs) => sessionStorage.setItem(OFFSET_KEY, String(getOffsetMs() + durationMs)),
    restoreSystemTime: () => sessionStorage.removeItem(OFFSET_KEY),
  };
}
