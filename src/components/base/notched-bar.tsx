import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';

// The notches are SVG paths because Android ignores skew transforms. The drawing stretches to the available width.
const WIDTH = 320;
const HEIGHT = 8;
const SLANT = 2;
const GAP = 3;
const CORNER_RADIUS = 1.5;

function createNotchPath(index: number, notchCount: number): string {
  const pitch = (WIDTH - SLANT + GAP) / notchCount;
  const length = pitch - GAP - 2 * CORNER_RADIUS;
  const left = index * pitch + CORNER_RADIUS;
  return `M${left + SLANT} ${CORNER_RADIUS}h${length}l${-SLANT} ${HEIGHT - 2 * CORNER_RADIUS}H${left}z`;
}

interface NotchedBarProps {
  /** 0 to 1. */
  progress: number;
  color: string;
  notchCount?: number;
}

/** A decorative progress bar. Text beside it must state the same progress. */
export function NotchedBar({ progress, color, notchCount = 14 }: NotchedBarProps): ReactElement {
  const { colors } = useTheme();
  const filledCount = progress > 0 ? Math.max(1, Math.min(notchCount, Math.round(progress * notchCount))) : 0;

  return (
    <View aria-hidden>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
        {Array.from({ length: notchCount }, (_, index) => {
          const notchColor = index < filledCount ? color : colors.inactiveTrack;
          return (
            <G key={index} opacity={index < filledCount ? 0.55 + (0.45 * (index + 1)) / filledCount : 1}>
              <Path
                d={createNotchPath(index, notchCount)}
                fill={notchColor}
                stroke={notchColor}
                strokeWidth={2 * CORNER_RADIUS}
                strokeLinejoin="round"
              />
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
