import type { ReactElement } from 'react';
import { View } from 'react-native';

/** A decorative bar. `fraction` is 0 to 1. Text beside it must state the value. */
export function ProportionBar({ fraction, color }: { fraction: number; color: string }): ReactElement {
  return (
    <View aria-hidden className="h-2 rounded-full bg-inactiveTrack/60">
      <View className="h-2 min-w-2 rounded-full" style={{ width: `${fraction * 100}%`, backgroundColor: color }} />
    </View>
  );
}
