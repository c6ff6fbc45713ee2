import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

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
    <View aria-hidden className="h-2 flex-row gap-[3px] px-0.5">
      {Array.from({ length: notchCount }, (_, index) => (
        <View
          key={index}
          style={{
            flex: 1,
            borderRadius: 2.5,
            transform: [{ skewX: '-20deg' }],
            backgroundColor: index < filledCount ? color : colors.inactiveTrack,
            opacity: index < filledCount ? 0.55 + (0.45 * (index + 1)) / filledCount : 1,
          }}
        />
      ))}
    </View>
  );
}
