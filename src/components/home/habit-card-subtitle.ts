import { getStreakCalendarDuration } from '@/domain/streaks';
import { getLocalDate, getLocalTime } from '@/domain/time/timestamp';
import type { Formatter } from '@/formatting/formatter';
import { formatAmountOfLimit } from '@/formatting/habit-text';
import type { HabitOverview } from '@/store/habit-selectors';

export function formatCardSubtitle({ habit, summary, today }: HabitOverview, formatter: Formatter): string {
  const { usage, streakStartAt, streakDayCount, isConquered } = summary;
  if (usage) return `Cutting back · ${formatAmountOfLimit(usage.todayAmount, usage.todayLimit, habit.unitLabel)} today`;

  const duration = getStreakCalendarDuration(streakStartAt, streakDayCount);
  if (duration.yearCount > 0) {
    const durationText = formatter.formatCalendarDuration({ ...duration, dayCount: 0 });
    return isConquered ? durationText : `Clean for ${durationText}`;
  }
  if (duration.monthCount > 0) return `Clean for ${formatter.formatCalendarDuration(duration)}`;

  const startDate = getLocalDate(streakStartAt);
  return `Clean since ${startDate === today ? formatter.formatTime(getLocalTime(streakStartAt)) : formatter.formatDate(startDate)}`;
}
