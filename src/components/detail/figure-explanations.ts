import type { DialogContent } from '@/components/overlay/dialog';
import {
  calculateScorePercent,
  findNextGradeRise,
  GRADE_THRESHOLDS,
  GRADE_WINDOW_DAY_COUNT,
  MAX_BONUS_DAY_COUNT,
} from '@/domain/grade';
import { convertToCents } from '@/domain/money';
import type { Timestamp } from '@/domain/time/timestamp';
import type { Formatter } from '@/formatting/formatter';
import { formatGrade, getCleanDayLabel } from '@/formatting/habit-text';
import type { HabitOverview } from '@/store/habit-selectors';

export function explainGrade(
  { habit, history, summary }: HabitOverview,
  now: Timestamp,
  { formatCount }: Formatter,
): DialogContent {
  const { gradeInputs, grade } = summary;
  const { trackedDayCount, cleanTrackedDayCount, bonusDayCount } = gradeInputs;
  const cleanDayLabel = getCleanDayLabel(habit.mode);
  const title = `Your grade: ${formatGrade(grade)}`;
  const method = `It's the share of your days that were ${cleanDayLabel}, up to the last ${GRADE_WINDOW_DAY_COUNT}, plus a bonus for the first ${MAX_BONUS_DAY_COUNT} days of your streak.`;
  if (trackedDayCount === 0)
    return { title, message: `Everyone starts here. It rises after your first day. ${method}` };

  const rise = findNextGradeRise(history, now);
  const outlook = rise
    ? `It rises to ${formatGrade(rise.grade)} after ${formatCount(rise.dayCount, 'more day')} ${cleanDayLabel}.`
    : "That's the top grade.";
  const ratioPercent = calculateScorePercent({ ...gradeInputs, bonusDayCount: 0 });
  const scorePercent = calculateScorePercent(gradeInputs);
  return {
    title,
    message: `${outlook} ${method}`,
    details: [
      `${cleanTrackedDayCount} of ${formatCount(trackedDayCount, 'day')} ${cleanDayLabel}: ${ratioPercent}%`,
      `Bonus for ${formatCount(bonusDayCount, 'day')}: +${scorePercent - ratioPercent}%`,
      `Score: ${scorePercent}% (A+ from ${GRADE_THRESHOLDS[0].minimumPercent}%)`,
    ],
  };
}

export function explainMoney(
  { habit, summary }: HabitOverview,
  { formatCount, formatMoney, formatNumber }: Formatter,
): DialogContent {
  const title = 'Money saved';
  if (habit.dailyCost === null)
    return { title, message: 'Add what this habit cost you a day, and Daymark counts what you save.' };

  const { usage, cleanDayCount, moneySavedCents } = summary;
  const costText = `${formatCount(cleanDayCount, 'day')} × ${formatMoney(convertToCents(habit.dailyCost))}`;
  const totalText = `Saved: ${formatMoney(moneySavedCents)}`;
  if (!usage) {
    return {
      title,
      message: 'Each clean day counts once it is over. A reset never takes away what earlier days saved.',
      details: [costText, totalText],
    };
  }
  return {
    title,
    message:
      'Each day within your limit counts once it is over, less the share of your limits that you used. Using the whole limit saves nothing, and the figure falls when your average rises.',
    details: [
      costText,
      `Used ${formatNumber(usage.amountSum)} of ${formatNumber(usage.limitSum)} ${habit.unitLabel}`,
      totalText,
    ],
  };
}
