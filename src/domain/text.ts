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
