import type { AppData } from '@/domain/schemas';
import type { NumberFormatter } from '@/formatting/number-formatter';
import { formatRecordCounts } from '@/formatting/record-counts';

const NO_BREAK_SPACE = '\u00A0';

/** `2 habits, 5 resets, 1 note`. It names no habit, because the load-error screen has no lock screen. */
export function describeContents(appData: AppData, formatter: NumberFormatter): string {
  const parts = formatRecordCounts(appData, formatter).map((part) => part.replace(' ', NO_BREAK_SPACE));
  return parts.join(', ') || 'no habits';
}
