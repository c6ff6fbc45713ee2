import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useReducedMotion, type SharedValue } from 'react-native-reanimated';

import { BRAND_ACCENT } from '@/constants/theme';
import type { BreathingState } from '@/domain/breathing';
import { applyAlpha } from '@/formatting/color';

import { useBreathExpansion } from './use-breath-expansion';

const CORE_GRADIENT = ['#0A7FD0', '#1250D8'] as const;
const CORE = { exhaledScale: 0.5, inhaledScale: 0.6 };
const RINGS = [
  { exhaledScale: 0.68, inhaledScale: 1, alpha: 0.07 },
  { exhaledScale: 0.62, inhaledScale: 0.87, alpha: 0.11 },
  { exhaledScale: 0.56, inhaledScale: 0.73, alpha: 0.17 },
];

interface LayerProps {
  expansion: SharedValue<number>;
  exhaledScale: number;
  inhaledScale: number;
  /** The opacity when exhaled under Reduce Motion, where the size is constant. */
  dimmedOpacity: number;
  children: ReactNode;
}

function Layer({ expansion, exhaledScale, inhaledScale, dimmedOpacity, children }: LayerProps): ReactElement {
  const shouldReduceMotion = useReducedMotion();
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: shouldReduceMotion ? interpolate(expansion.get(), [0, 1], [dimmedOpacity, 1]) : 1,
    transform: [
      { scale: shouldReduceMotion ? inhaledScale : interpolate(expansion.get(), [0, 1], [exhaledScale, inhaledScale]) },
    ],
  }));
  return <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>{children}</Animated.View>;
}

export function BreathingCircle({
  size,
  state,
  children,
}: {
  size: number;
  state: BreathingState;
  children: ReactNode;
}): ReactElement {
  const expansion = useBreathExpansion(state);
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      {RINGS.map(({ alpha, ...scales }) => (
        <Layer key={alpha} expansion={expansion} dimmedOpacity={0.15} {...scales}>
          <View
            className="flex-1 rounded-full border"
            style={{
              backgroundColor: applyAlpha(BRAND_ACCENT, alpha),
              borderColor: applyAlpha(BRAND_ACCENT, alpha + 0.2),
            }}
          />
        </Layer>
      ))}
      <Layer expansion={expansion} dimmedOpacity={1} {...CORE}>
        <LinearGradient
          colors={CORE_GRADIENT}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={{ flex: 1, borderRadius: size / 2 }}
        />
      </Layer>
      {children}
    </View>
  );
}
