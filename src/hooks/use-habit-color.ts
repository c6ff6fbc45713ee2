import { GOLD_ACCENT } from '@/constants/theme';
import { adjustColorForDisplay } from '@/formatting/color';
import type { HabitOverview } from '@/store/habit-selectors';

import { useTheme } from './use-theme';

/** Returns the tint for a habit's card, bar and dial. It is never used for text. */
export function useHabitColor({ habit, summary }: HabitOverview): string {
  const { scheme } = useTheme();
  return summary.isConquered ? GOLD_ACCENT : adjustColorForDisplay(habit.color, scheme);
}
