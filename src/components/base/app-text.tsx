import { createContext, use, type ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorToken } from '@/constants/theme';
import { getMaxFontScale, TEXT_VARIANTS, type TextVariant } from '@/constants/typography';
import { useTheme } from '@/hooks/use-theme';

/** False inside content that must not follow the system text size, such as a captured image. */
export const ShouldScaleTextContext = createContext(true);

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

/** The only text component. Use `className` for layout, and `variant` and `color` for appearance. */
export function AppText({ variant = 'body', color = 'foreground', style, ...textProps }: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const shouldScaleText = use(ShouldScaleTextContext);
  return (
    <Text
      allowFontScaling={shouldScaleText}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[TEXT_VARIANTS[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
