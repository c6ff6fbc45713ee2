import { readFileSync } from 'node:fs';

import { GOLD_ACCENT, THEME_COLORS } from '@/constants/theme';

const RESOURCE_DIRECTORY = 'modules/native-surfaces/android/src/main/res';

function parseColors(source, pattern) {
  const entries = [...source.matchAll(pattern)].map(([, name, color]) => [
    name.replace(/_(\w)/g, (_, letter) => letter.toUpperCase()),
    color,
  ]);
  expect(entries).not.toEqual([]);
  return Object.fromEntries(entries);
}

describe.each([
  ['light', 'values'],
  ['dark', 'values-night'],
])('the %s theme', (scheme, valuesDirectory) => {
  const themeColors = { ...THEME_COLORS[scheme], goldAccent: GOLD_ACCENT };

  it('matches Palette.swift', () => {
    const source = readFileSync('targets/_shared/Palette.swift', 'utf8');
    const [paletteSource] = source.split(`static let ${scheme} = `)[1].split('\n\n');
    expect(themeColors).toMatchObject(parseColors(paletteSource, /(\w+): Color\(hex: "(#\w+)"\)/g));
    expect(source).toContain(`goldAccent = Color(hex: "${GOLD_ACCENT}")`);
  });

  it("matches the Android widget's resources", () => {
    const source = readFileSync(`${RESOURCE_DIRECTORY}/${valuesDirectory}/colors.xml`, 'utf8');
    expect(themeColors).toMatchObject(parseColors(source, /name="widget_(\w+)">(#\w+)</g));
  });
});
