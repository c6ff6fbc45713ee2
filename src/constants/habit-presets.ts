import type { HabitCategory } from '@/domain/schemas';

export interface HabitPreset {
  name: string;
  emoji: string;
  color: string;
  category: HabitCategory;
  /** Used when the user chooses to cut back. */
  unitLabel: string;
}

export const HABIT_PRESETS: readonly HabitPreset[] = [
  { name: 'Vaping', emoji: '💨', color: '#19B9F0', category: 'nicotine', unitLabel: 'sessions' },
  { name: 'Drinking', emoji: '🍺', color: '#B377FF', category: 'alcohol', unitLabel: 'drinks' },
  { name: 'Smoking', emoji: '🚬', color: '#FF7A59', category: 'nicotine', unitLabel: 'cigarettes' },
  { name: 'Weed', emoji: '🌿', color: '#2FCB8E', category: 'cannabis', unitLabel: 'sessions' },
  { name: 'Sugar', emoji: '🍩', color: '#F472B6', category: 'other', unitLabel: 'treats' },
  { name: 'Porn', emoji: '🙈', color: '#3D7BFF', category: 'other', unitLabel: 'times' },
  { name: 'Scrolling', emoji: '📱', color: '#3D7BFF', category: 'other', unitLabel: 'minutes' },
];

export const DEFAULT_EMOJI = '🌱';

// prettier-ignore
export const COMMON_EMOJI = [
  '🌱', '💨', '🚬', '🍺', '🍷', '🥃',
  '🌿', '💊', '☕', '🥤', '🍩', '🍫',
  '🍔', '📱', '🎮', '📺', '🙈', '🎰',
  '🛍️', '💅', '💔', '🌙', '💪', '⭐',
];
