import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';
import { useReducedMotion } from 'react-native-reanimated';

import { GOLD_ACCENT, GOLD_GRADIENT, HABIT_SWATCHES } from '@/constants/theme';

// The library restarts when `colors` changes identity.
const COLORS = [...HABIT_SWATCHES.map(({ color }) => color), GOLD_ACCENT];
const GOLD_COLORS = [...GOLD_GRADIENT];

export function Confetti({ isGold }: { isGold: boolean }): ReactElement | null {
  const { width } = useWindowDimensions();
  if (useReducedMotion()) return null;
  return (
    <View aria-hidden testID="confetti" className="pointer-events-none absolute inset-0">
      <ConfettiCannon
        count={80}
        origin={{ x: width / 2, y: -20 }}
        colors={isGold ? GOLD_COLORS : COLORS}
        fallSpeed={3200}
        fadeOut
      />
    </View>
  );
}
