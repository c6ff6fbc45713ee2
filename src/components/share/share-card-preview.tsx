import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { SCREEN_MARGIN } from '@/constants/theme';

import { SHARE_CARD_SIZE } from './share-card';

const MAX_WINDOW_HEIGHT_FRACTION = 0.62;

/** Scales a ShareCard to the window and rounds its corners. Neither affects the captured image. */
export function ShareCardPreview({ children }: { children: ReactNode }): ReactElement {
  const { width, height } = useWindowDimensions();
  const scale = Math.min(
    (width - 2 * SCREEN_MARGIN) / SHARE_CARD_SIZE.width,
    (height * MAX_WINDOW_HEIGHT_FRACTION) / SHARE_CARD_SIZE.height,
  );
  return (
    <View
      style={{ width: SHARE_CARD_SIZE.width * scale, height: SHARE_CARD_SIZE.height * scale }}
      className="items-center justify-center"
    >
      <View className="overflow-hidden rounded-sheet" style={{ ...SHARE_CARD_SIZE, transform: [{ scale }] }}>
        {children}
        <View className="absolute inset-0 rounded-sheet border border-foreground/10" />
      </View>
    </View>
  );
}
