import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Emoji } from '@/components/base/emoji';
import { applyAlpha } from '@/formatting/color';

export function EmojiTile({ emoji, color, size = 44 }: { emoji: string; color: string; size?: number }): ReactElement {
  return (
    <View
      className="items-center justify-center rounded-control"
      style={{ width: size, height: size, backgroundColor: applyAlpha(color, 0.22) }}
    >
      <Emoji emoji={emoji} size={size * 0.52} />
    </View>
  );
}
