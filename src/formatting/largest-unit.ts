import { splitDuration } from '@/domain/time/duration';

import { selectNoun } from './number-formatter';

/** Returns `durationMs` in its largest whole unit, for a figure whose number and noun are styled separately. */
export function getLargestUnit(durationMs: number): { count: number; noun: string } {
  const { dayCount, hourCount, minuteCount } = splitDuration(durationMs);
  if (dayCount > 0) return { count: dayCount, noun: selectNoun(dayCount, 'day') };
  if (hourCount > 0) return { count: hourCount, noun: selectNoun(hourCount, 'hour') };
  return { count: minuteCount, noun: selectNoun(minuteCount, 'minute') };
}
