import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { ColorToken } from '@/constants/theme';
import { getMaxFontScale, MONO_GLYPH_WIDTH, TEXT_VARIANTS } from '@/constants/typography';

import { AppText } from './app-text';

interface FittedTextProps {
  text: string;
  variant: 'counter' | 'title' | 'subtitle' | 'statistic' | 'heading';
  color?: ColorToken;
}

/** One centred line of monospaced text that shrinks to its container's width instead of being truncated. */
export function FittedText({ text, variant, color }: FittedTextProps): ReactElement {
  const [width, setWidth] = useState(Infinity);
  const fontScale = Math.min(useWindowDimensions().fontScale, getMaxFontScale(variant));
  const { fontSize, lineHeight } = TEXT_VARIANTS[variant];
  const fittedFontSize = Math.min(fontSize * fontScale, width / (text.length * MONO_GLYPH_WIDTH));

  return (
    <View className="self-stretch" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || Infinity)}>
      <AppText
        variant={variant}
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
        style={{ fontSize: fittedFontSize, lineHeight: lineHeight * fontScale, textAlign: 'center' }}
      >
        {text}
      </AppText>
    </View>
  );
}
