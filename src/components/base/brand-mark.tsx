import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { BRAND_GRADIENT } from '@/constants/theme';

// The same geometry as assets/mark.svg.
const SUN_PATH = 'M20 32a12 12 0 0 1 24 0z';
const RAYS_AND_HORIZON_PATH =
  'M32 12V5M44.9 16.7l4.5-5.4M19.1 16.7l-4.5-5.4M51.3 26.8l6.8-1.8M12.7 26.8L5.9 25M4 40h56';

export function BrandMark({ width }: { width: number }): ReactElement {
  const gradientId = useId();
  const paint = `url(#${gradientId})`;
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * 45) / 64} viewBox="0 0 64 45">
        <Defs>
          <LinearGradient id={gradientId} gradientUnits="userSpaceOnUse" x1={4} y1={0} x2={60} y2={0}>
            {BRAND_GRADIENT.map((color, index) => (
              <Stop key={color} offset={index / (BRAND_GRADIENT.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Path d={SUN_PATH} fill={paint} />
        <Path d={RAYS_AND_HORIZON_PATH} stroke={paint} strokeWidth={5} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
