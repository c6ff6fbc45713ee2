import { getHabit } from '@/domain/habit-lookup';
import type { AppData, Reset } from '@/domain/schemas';

import type { Formatter } from './formatter';

function formatSources(resets: readonly Reset[]): string {
  const sources = resets.map(({ source }) => (source === 'watch' ? 'on your watch' : 'by voice'));
  return [...new Set(sources)].sort().join(' and ');
}

/** Describes the resets merged from the event queue: the habit and time of a single one, or the habits of several. */
export function formatMergedResets(
  resets: readonly Reset[],
  appData: AppData,
  formatter: Formatter,
): { title: string; message: string } {
  const habitNames = [...new Set(resets.map(({ habitId }) => getHabit(appData, habitId).name))].join(', ');
  const [onlyReset] = resets.length === 1 ? resets : [];
  return {
    title: `${onlyReset ? 'Reset' : formatter.formatCount(resets.length, 'reset')} logged ${formatSources(resets)}`,
    message: onlyReset ? `${habitNames} · ${formatter.formatTimestamp(onlyReset.at)}` : habitNames,
  };
}
