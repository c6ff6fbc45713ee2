import type { AppData } from '@/domain/schemas';
import type { NumberFormatter } from '@/formatting/number-formatter';

const NO_BREAK_SPACE = '\u00A0';

/** `2 habits, 5 resets, 1 note`. It names no habit, because the load-error screen has no lock screen. */
export function describeContents(appData: AppData, { formatCount }: NumberFormatter): string {
  const counts: [number, string][] = [
    [appData.habits.length, 'habit'],
    [appData.resets.length, 'reset'],
    [appData.useLogs.length, 'logged use'],
    [appData.dayOverrides.length, 'marked day'],
    [appData.urges.length, 'urge'],
    [appData.journalEntries.length, 'note'],
  ];
  const parts = counts
    .filter(([count]) => count > 0)
    .map(([count, noun]) => formatCount(count, noun).replace(' ', NO_BREAK_SPACE));
  return parts.join(', ') || 'no habits';
}
