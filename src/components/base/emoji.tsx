import type { ReactElement } from 'react';
import { Text } from 'react-native';

/** A decorative emoji of a fixed size, in the system font. */
export function Emoji({ emoji, size }: { emoji: string; size: number }): ReactElement {
  return (
    <Text aria-hidden allowFontScaling={false} style={{ fontSize: size, lineHeight: size * 1.3, color: 'black' }}>
      {emoji}
    </Text>
  );
}
