import { countCodePoints, findEmoji, isSingleEmoji, normalizeLabel } from '../text';

const EMOJI = ['🍷', '🧑‍💻', '🇳🇿', '👍🏽', '1️⃣', '❤️', '👨‍👩‍👧‍👦'];

it.each(EMOJI)('accepts %s as a single emoji', (text) => {
  expect(isSingleEmoji(text)).toBe(true);
});

it.each(['', ' ', 'a', '1', '#', '🍷🍷', '🍷 ', 'a🍷', '🇳🇿🇳🇿'])('rejects "%s" as a single emoji', (text) => {
  expect(isSingleEmoji(text)).toBe(false);
});

it('finds each emoji of a text intact', () => {
  expect(findEmoji(`a${EMOJI.join('')}b`)).toEqual(EMOJI);
});

it('counts a surrogate pair as one code point', () => {
  expect(countCodePoints('a🍷')).toBe(2);
});

it.each([
  [' stress ', 'Stress'],
  ['CAFE\u0301', 'caf\u00e9'],
])('normalizes "%s" and "%s" to one label', (first, second) => {
  expect(normalizeLabel(first)).toBe(normalizeLabel(second));
});
