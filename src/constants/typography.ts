import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = {
  monoMedium: 'IBMPlexMono_500Medium',
  monoSemiBold: 'IBMPlexMono_600SemiBold',
  monoBold: 'IBMPlexMono_700Bold',
  sans: 'IBMPlexSans_400Regular',
  sansSemiBold: 'IBMPlexSans_600SemiBold',
} as const;

/** The advance width of every IBM Plex Mono glyph, as a fraction of the font size. */
export const MONO_GLYPH_WIDTH = 0.6;

const { monoMedium, monoSemiBold, monoBold, sans, sansSemiBold } = FONT_FAMILIES;

export const TEXT_VARIANTS = {
  dial: { fontFamily: monoBold, fontSize: 76, lineHeight: 88, letterSpacing: -2 },
  counter: { fontFamily: monoBold, fontSize: 32, lineHeight: 42, letterSpacing: 0 },
  counterUnit: { fontFamily: monoMedium, fontSize: 15, letterSpacing: 0 },
  title: { fontFamily: monoBold, fontSize: 28, lineHeight: 36, letterSpacing: -0.8 },
  subtitle: { fontFamily: monoBold, fontSize: 23, lineHeight: 31, letterSpacing: -0.5 },
  statistic: { fontFamily: monoBold, fontSize: 20, lineHeight: 27, letterSpacing: -0.4 },
  heading: { fontFamily: monoSemiBold, fontSize: 18, lineHeight: 25, letterSpacing: -0.3 },
  button: { fontFamily: monoSemiBold, fontSize: 15, lineHeight: 21, letterSpacing: -0.2 },
  body: { fontFamily: sans, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: sansSemiBold, fontSize: 16, lineHeight: 23 },
  caption: { fontFamily: sans, fontSize: 13, lineHeight: 19 },
  captionStrong: { fontFamily: sansSemiBold, fontSize: 14, lineHeight: 19 },
  data: { fontFamily: monoMedium, fontSize: 12.5, lineHeight: 18, letterSpacing: -0.2 },
  dataStrong: { fontFamily: monoSemiBold, fontSize: 13, lineHeight: 18, letterSpacing: -0.2 },
  label: { fontFamily: monoSemiBold, fontSize: 11, lineHeight: 16, letterSpacing: 1.1, textTransform: 'uppercase' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

const MAX_FONT_SCALE = 2;
const MAX_SCALED_FONT_SIZE = 40;

/** Body text follows the system text size up to 200%. Display text, which is already large, grows less. */
export function getMaxFontScale(variant: TextVariant): number {
  return Math.max(1, Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / TEXT_VARIANTS[variant].fontSize));
}
