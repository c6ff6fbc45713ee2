import type { ViewStyle } from 'react-native';

import { applyAlpha } from '@/formatting/color';

import { useTheme } from './use-theme';

export function usePrimaryGlow(): ViewStyle {
  const { colors } = useTheme();
  return { boxShadow: `0 6px 18px ${applyAlpha(colors.primary, 0.35)}` };
}
