import type { Milestone } from '@/domain/milestones';
import { splitDuration, type CalendarDuration } from '@/domain/time/duration';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@/domain/time/units';

import type { NumberFormatter } from './number-formatter';

export interface CounterPart {
  value: string;
  unit: 'd' | 'h' | 'm' | 's';
}

export interface DurationFormatter {
  /** `2,104d 06h 41m`, or `9h 40m 12s` under one day. */
  formatCounterParts(durationMs: number): [CounterPart, CounterPart, CounterPart];
  /** `47d`. */
  formatDayCount(dayCount: number): string;
  /** The largest unit, rounded down: `47d`, `9h`, `5m`. */
  formatShortDuration(durationMs: number): string;
  /** The largest unit, rounded up, so that a pending event never reads as zero. */
  formatRemainingDuration(durationMs: number): string;
  /** For screen readers and sentences: `47 days 13 hours`, `less than a minute`. */
  formatSpokenDuration(durationMs: number): string;
  /** `5 years 9 months 2 days`, without zero parts. */
  formatCalendarDuration(duration: CalendarDuration): string;
  /** `3 months`. */
  formatMilestone(milestone: Milestone): string;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function createDurationFormatter({ formatNumber, formatCount }: NumberFormatter): DurationFormatter {
  const joinNonZeroCounts = (counts: [number, string][]): string =>
    counts
      .filter(([count]) => count > 0)
      .map(([count, noun]) => formatCount(count, noun))
      .join(' ');

  const formatLargestUnit = (durationMs: number, round: (value: number) => number): string => {
    if (durationMs >= MS_PER_DAY) return `${formatNumber(round(durationMs / MS_PER_DAY))}d`;
    if (durationMs >= MS_PER_HOUR) return `${round(durationMs / MS_PER_HOUR)}h`;
    return `${round(durationMs / MS_PER_MINUTE)}m`;
  };

  return {
    formatCounterParts(durationMs) {
      const { dayCount, hourCount, minuteCount, secondCount } = splitDuration(durationMs);
      const minutes: CounterPart = { value: padTwoDigits(minuteCount), unit: 'm' };
      return dayCount > 0
        ? [{ value: formatNumber(dayCount), unit: 'd' }, { value: padTwoDigits(hourCount), unit: 'h' }, minutes]
        : [{ value: String(hourCount), unit: 'h' }, minutes, { value: padTwoDigits(secondCount), unit: 's' }];
    },
    formatDayCount: (dayCount) => `${formatNumber(dayCount)}d`,
    formatShortDuration: (durationMs) => formatLargestUnit(durationMs, Math.floor),
    formatRemainingDuration: (durationMs) => formatLargestUnit(durationMs, Math.ceil),
    formatSpokenDuration(durationMs) {
      const { dayCount, hourCount, minuteCount } = splitDuration(durationMs);
      const text = joinNonZeroCounts([
        [dayCount, 'day'],
        [hourCount, 'hour'],
        [dayCount > 0 ? 0 : minuteCount, 'minute'],
      ]);
      return text || 'less than a minute';
    },
    formatCalendarDuration: ({ yearCount, monthCount, dayCount }) =>
      joinNonZeroCounts([
        [yearCount, 'year'],
        [monthCount, 'month'],
        [dayCount, 'day'],
      ]),
    formatMilestone: ({ quantity, unit }) => formatCount(quantity, unit),
  };
}
