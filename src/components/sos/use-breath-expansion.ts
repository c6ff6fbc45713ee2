import { useEffect, useEffectEvent } from 'react';
import { Easing, ReduceMotion, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import type { BreathingPhase, BreathingState } from '@/domain/breathing';
import { MS_PER_SECOND } from '@/domain/time/units';

const EXPANSION_RANGES: Record<BreathingPhase['name'], { from: number; to: number }> = {
  inhale: { from: 0, to: 1 },
  hold: { from: 1, to: 1 },
  exhale: { from: 1, to: 0 },
};

/** Returns a value that runs on the UI thread from 0 (exhaled) to 1 (inhaled), realigned with the clock on each phase. */
export function useBreathExpansion({ cycleIndex, phase, remainingSecondCount }: BreathingState): SharedValue<number> {
  const expansion = useSharedValue(0);

  const animatePhase = useEffectEvent(() => {
    const { from, to } = EXPANSION_RANGES[phase.name];
    // After returning from the background, the phase may already be partly over.
    expansion.set(to + ((from - to) * remainingSecondCount) / phase.secondCount);
    expansion.set(
      withTiming(to, {
        duration: remainingSecondCount * MS_PER_SECOND,
        easing: Easing.inOut(Easing.sin),
        // Under Reduce Motion the value drives opacity instead of size.
        reduceMotion: ReduceMotion.Never,
      }),
    );
  });
  useEffect(() => animatePhase(), [cycleIndex, phase]);

  return expansion;
}
