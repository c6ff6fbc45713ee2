import { useState } from 'react';

import { DEFAULT_SESSION_MINUTES } from '@/domain/breathing';
import { getEpochMs } from '@/domain/time/timestamp';
import { MS_PER_SECOND } from '@/domain/time/units';
import { useAppSelector } from '@/store/hooks';
import { selectNow } from '@/store/selectors';

export interface BreathingSession {
  elapsedSecondCount: number;
  remainingSecondCount: number;
  minuteCount: number;
  isFinished: boolean;
  setMinuteCount: (minuteCount: number) => void;
  finish: () => void;
  restart: () => void;
}

/** A session that starts on mount. It counts the clock's own seconds, so it is right after returning from the background. */
export function useBreathingSession(): BreathingSession {
  const currentSecond = useAppSelector((state) => Math.floor(getEpochMs(selectNow(state)) / MS_PER_SECOND));
  const [startSecond, setStartSecond] = useState(currentSecond);
  const [minuteCount, setMinuteCount] = useState(DEFAULT_SESSION_MINUTES);
  const [hasFinishedEarly, setHasFinishedEarly] = useState(false);
  const elapsedSecondCount = Math.max(0, currentSecond - startSecond);
  const remainingSecondCount = minuteCount * 60 - elapsedSecondCount;

  return {
    elapsedSecondCount,
    remainingSecondCount,
    minuteCount,
    isFinished: hasFinishedEarly || remainingSecondCount <= 0,
    setMinuteCount,
    finish: () => setHasFinishedEarly(true),
    restart() {
      setStartSecond(currentSecond);
      setHasFinishedEarly(false);
    },
  };
}
