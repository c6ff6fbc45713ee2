import type { Config } from 'tailwindcss';

import { RADII, THEME_COLORS } from './src/constants/theme';

// ThemeProvider sets one CSS variable per colour token, so `bg-card` follows the current colour scheme.
const colors = Object.fromEntries(
  Object.keys(THEME_COLORS.dark).map((token) => [token, `rgb(var(--color-${token}) / <alpha-value>)`]),
);
const borderRadius = Object.fromEntries(Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`]));

export default {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: { extend: { colors, borderRadius } },
} satisfies Config;
