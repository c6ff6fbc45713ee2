import { createContext, use } from 'react';

import { THEME_COLORS, type ColorScheme, type ThemeColors } from '@/constants/theme';

export const ColorSchemeContext = createContext<ColorScheme>('dark');

/** For SVG, gradients and computed styles. Prefer a class such as `bg-card` elsewhere. */
export function useTheme(): { scheme: ColorScheme; colors: ThemeColors } {
  const scheme = use(ColorSchemeContext);
  return { scheme, colors: THEME_COLORS[scheme] };
}
