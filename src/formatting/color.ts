import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import { THEME_COLORS, type ColorScheme } from '@/constants/theme';

extend([a11yPlugin]);

const MIN_CONTRAST: Record<ColorScheme, number> = { dark: 4, light: 2 };
const LIGHTNESS_STEP = 0.04;

export function applyAlpha(color: string, alpha: number): string {
  return colord(color).alpha(alpha).toRgbString();
}

/** Shifts the lightness of a user's colour until it is visible on a card: black on dark, white on light. */
export function adjustColorForDisplay(color: string, scheme: ColorScheme): string {
  const lightnessStep = scheme === 'dark' ? LIGHTNESS_STEP : -LIGHTNESS_STEP;
  let adjustedColor = colord(color);
  while (adjustedColor.contrast(THEME_COLORS[scheme].card) < MIN_CONTRAST[scheme]) {
    adjustedColor = adjustedColor.lighten(lightnessStep);
  }
  return adjustedColor.toHex();
}

/** Returns `r g b`, the format of the CSS variables in tailwind.config.ts. */
export function formatRgbChannels(color: string): string {
  const { r, g, b } = colord(color).toRgb();
  return `${r} ${g} ${b}`;
}
