import { extractHabitHistory } from '@/domain/habit-lookup';
import { summarizeHistory, type HabitSummary } from '@/domain/habit-summary';
import type { AppData } from '@/domain/schemas';
import type { Timestamp } from '@/domain/time/timestamp';
import type { Formatter } from '@/formatting/formatter';
import { formatGrade } from '@/formatting/habit-text';
import type { HabitOverview } from '@/store/habit-selectors';

/** Returns a line for each figure that differs in `editedAppData`, such as `Streak: 47d → 62d`. */
export function formatEditEffects(
  { habit, history }: HabitOverview,
  { editedAppData, now }: { editedAppData: AppData; now: Timestamp },
  { formatDayCount, formatMoney }: Formatter,
): string[] {
  const before = summarizeHistory(history, now);
  const after = summarizeHistory(extractHabitHistory(editedAppData, habit.id), now);
  const figures: Record<string, (summary: HabitSummary) => string> = {
    Streak: ({ streakDayCount }) => formatDayCount(streakDayCount),
    Grade: ({ grade }) => formatGrade(grade),
    Saved: ({ moneySavedCents }) => formatMoney(moneySavedCents),
  };

  const lines = Object.entries(figures)
    .filter(([, formatFigure]) => formatFigure(before) !== formatFigure(after))
    .map(([label, formatFigure]) => `${label}: ${formatFigure(before)} → ${formatFigure(after)}`);
  return lines.length > 0 ? lines : [`Streak stays at ${formatDayCount(before.streakDayCount)}`];
}
