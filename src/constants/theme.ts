export type ColorScheme = 'light' | 'dark';

const DARK_COLORS = {
  backgroundGradientStart: '#0C2A5C',
  background: '#060A16',
  card: '#111A2E',
  cardRaised: '#1A2540',
  outline: '#26324F',
  inactiveTrack: '#2A3655',
  foreground: '#F4F7FF',
  foregroundMuted: '#A9B7D4',
  primary: '#1468EE',
  onPrimary: '#FFFFFF',
  link: '#66B8FF',
  highlight: '#22D3FF',
  clean: '#4BE8A5',
  relapse: '#FF7586',
  overLimit: '#FFB04A',
  cleanFill: '#3FC990',
  relapseFill: '#FF7586',
  overLimitFill: '#FFB04A',
  conquered: '#F5C451',
  onGold: '#2B1D00',
  tabBar: '#080C19',
};

export type ColorToken = keyof typeof DARK_COLORS;
export type ThemeColors = Record<ColorToken, string>;

const LIGHT_COLORS: ThemeColors = {
  backgroundGradientStart: '#D9E8FF',
  background: '#F3F6FC',
  card: '#FFFFFF',
  cardRaised: '#EBF0F9',
  outline: '#D8E0EF',
  inactiveTrack: '#D5DDEC',
  foreground: '#0B1630',
  foregroundMuted: '#4D5D80',
  primary: '#0B5FDB',
  onPrimary: '#FFFFFF',
  link: '#0A56C7',
  highlight: '#006B90',
  clean: '#067348',
  relapse: '#BE2039',
  overLimit: '#8F5000',
  cleanFill: '#3DC48F',
  relapseFill: '#E8506A',
  overLimitFill: '#F0921F',
  conquered: '#805C00',
  onGold: '#2B1D00',
  tabBar: '#FFFFFF',
};

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = { dark: DARK_COLORS, light: LIGHT_COLORS };

export const HABIT_SWATCHES = [
  { color: '#19B9F0', name: 'Cyan' },
  { color: '#3D7BFF', name: 'Blue' },
  { color: '#B377FF', name: 'Violet' },
  { color: '#F472B6', name: 'Pink' },
  { color: '#FF7A59', name: 'Orange' },
  { color: '#2FCB8E', name: 'Green' },
] as const;

/** Tints a dial that belongs to no habit. */
export const BRAND_ACCENT = '#19B9F0';
export const GOLD_GRADIENT = ['#FFE9A6', '#F5C451', '#D99A1E'] as const;
export const GOLD_ACCENT = '#F0B429';
export const GOLD_BACKGROUND_START: Record<ColorScheme, string> = { dark: '#42300A', light: '#FFF0C7' };
export const BRAND_GRADIENT = ['#1F7BFF', '#22D3FF', '#4BE8A5'] as const;

export const SCREEN_MARGIN = 16;
export const CONTENT_GAP = 12;
export const TAB_BAR_HEIGHT = 56;
export const RADII = { control: 14, card: 18, sheet: 26 } as const;
