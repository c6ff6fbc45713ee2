import { colord } from 'colord';

import { HABIT_SWATCHES, THEME_COLORS } from '@/constants/theme';

import { adjustColorForDisplay } from '../color';

const TEXT_TOKENS = [
  'foreground',
  'foregroundMuted',
  'link',
  'highlight',
  'clean',
  'relapse',
  'overLimit',
  'conquered',
];
const SURFACE_TOKENS = ['background', 'backgroundGradientStart', 'card', 'cardRaised'];

describe.each(['dark', 'light'])('the %s scheme', (scheme) => {
  const colors = THEME_COLORS[scheme];

  it.each(TEXT_TOKENS)('has a contrast of 4.5 for %s on every surface', (token) => {
    const contrasts = SURFACE_TOKENS.map((surface) => colord(colors[token]).contrast(colors[surface]));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });

  it.each(['#000000', '#FFFFFF', '#FFFF00', '#00008B'])('makes %s visible on a card', (color) => {
    expect(colord(adjustColorForDisplay(color, scheme)).contrast(colors.card)).toBeGreaterThanOrEqual(2);
  });

  it('leaves the swatches unchanged', () => {
    const swatchColors = HABIT_SWATCHES.map(({ color }) => color);

    expect(swatchColors.map((color) => adjustColorForDisplay(color, scheme).toUpperCase())).toEqual(swatchColors);
  });
});
