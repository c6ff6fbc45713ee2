import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const TICK_COUNT = 60;
const OUTER_RADIUS = 97;
const INNER_RADIUS = 86;
const LEADING_INNER_RADIUS = 79;
const TICK_STYLE = { strokeWidth: 3.6, strokeLinecap: 'round' } as const;
const SWEEP_DURATION_MS = 900;

function createTickPath(index: number, innerRadius: number): string {
  const angle = (index / TICK_COUNT) * 2 * Math.PI;
  const formatPoint = (radius: number): string =>
    `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
  return `M${formatPoint(innerRadius)}L${formatPoint(OUTER_RADIUS)}`;
}

const TICK_PATHS = Array.from({ length: TICK_COUNT }, (_, index) => createTickPath(index, INNER_RADIUS));

interface DialProps {
  size: number;
  /** 0 to 1. */
  progress: number;
  color: string;
  /** False for a dial that is captured as an image. */
  shouldSweep?: boolean;
  children?: ReactNode;
}

/** The 60-tick ring. It is decorative: `children` carry the meaning. */
export function Dial({ size, progress, color, shouldSweep = true, children }: DialProps): ReactElement {
  const { colors } = useTheme();
  const glowId = useId();
  const activeTickCount = Math.ceil(progress * TICK_COUNT);

  // The inactive track is drawn over the active ticks and retreats clockwise, so the sweep animates one path.
  const sweepProgress = useSharedValue(shouldSweep ? 0 : 1);
  useEffect(() => {
    sweepProgress.set(withTiming(1, { duration: SWEEP_DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [sweepProgress]);
  const trackProps = useAnimatedProps(() => ({
    d: `M0 0${TICK_PATHS.slice(Math.round(sweepProgress.get() * activeTickCount)).join('')}`,
  }));

  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View aria-hidden className="absolute inset-0">
        <Svg width={size} height={size} viewBox="-100 -100 200 200">
          <Defs>
            <RadialGradient id={glowId}>
              <Stop offset={0} stopColor={color} stopOpacity={0.26} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle r={INNER_RADIUS} fill={`url(#${glowId})`} />
          {TICK_PATHS.slice(0, activeTickCount).map((path, index) => (
            <Path
              key={path}
              d={index === activeTickCount - 1 && progress < 1 ? createTickPath(index, LEADING_INNER_RADIUS) : path}
              stroke={color}
              strokeOpacity={0.5 + (0.5 * (index + 1)) / activeTickCount}
              {...TICK_STYLE}
            />
          ))}
          <AnimatedPath animatedProps={trackProps} stroke={colors.inactiveTrack} {...TICK_STYLE} />
        </Svg>
      </View>
      {children}
    </View>
  );
}
