import createEmojiRegex from 'emoji-regex';

const EMOJI_REGEX = createEmojiRegex();

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns every emoji in `text`. A flag, skin tone, keycap or joined sequence is one element. */
export function findEmoji(text: string): string[] {
  return text.match(EMOJI_REGEX) ?? [];
}

export function isSingleEmoji(text: string): boolean {
  return findEmoji(text)[0] === text;
}

/** Returns the key by which trigger labels are compared: "stress " and "Stress" are the same label. */
export function normalizeLabel(label: string): string {
  return label.trim().normalize().toLowerCase();
}

// The code points of zero in the Arabic, Persian, Devanagari, Bengali and full-width digit sets.
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0xff10];
const ARABIC_DECIMAL_SEPARATOR = '\u066B';

/** Converts what a localized number keypad types to ASCII digits and a decimal point. */
export function normalizeDigits(text: string): string {
  return text.replace(ARABIC_DECIMAL_SEPARATOR, '.').replace(/[\u0660-\uFF19]/g, (character) => {
    const digit = ZERO_CODE_POINTS.map((zero) => character.charCodeAt(0) - zero).find(
      (value) => value >= 0 && value <= 9,
    );
    return digit === undefined ? character : String(digit);
  });
}
