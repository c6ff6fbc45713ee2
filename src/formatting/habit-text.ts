import type { Grade } from '@/domain/grade';
import type { HabitMode } from '@/domain/schemas';
import { countCodePoints } from '@/domain/text';

/** Follows a duration. Time spent cutting back is never called clean time. */
export function getStreakLabel(mode: HabitMode): string {
  return mode === 'quit' ? 'clean' : 'cutting back';
}

/** Replaces the ASCII hyphen with a minus sign. */
export function formatGrade(grade: Grade): string {
  return grade.replace('-', '−');
}

export function formatSpokenGrade(grade: Grade): string {
  return `Grade ${grade.replace('-', ' minus').replace('+', ' plus')}`;
}

/** `1 of 2 glasses`. The unit follows the limit, so the user's own label needs no singular form. */
export function formatAmountOfLimit(amount: number, dailyLimit: number | null, unitLabel: string | null): string {
  return `${amount} of ${dailyLimit} ${unitLabel}`;
}

/** Explains what moving the start earlier does to the relapse days that it passes. */
export function formatConvertedResets(resetCount: number): string {
  return resetCount === 1
    ? 'A day that you marked as a relapse becomes a reset, and your streak counts from your latest reset.'
    : `${resetCount} days that you marked as relapses become resets, and your streak counts from your latest reset.`;
}

/** Follows "days". A cut-back habit's clean days can include use. */
export function getCleanDayLabel(mode: HabitMode): string {
  return mode === 'quit' ? 'clean' : 'within your limit';
}

/** Accompanies the F of a habit without a tracked day, so that it does not read as failure. */
export const FIRST_DAY_GRADE_CAPTION = 'Your grade rises after your first day.';

const MAX_REGULAR_NAME_LENGTH = 22;

/** A long name is set in a smaller text variant, so that it wraps to fewer lines. */
export function isLongName(name: string): boolean {
  return countCodePoints(name) > MAX_REGULAR_NAME_LENGTH;
}
