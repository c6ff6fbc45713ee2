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

  const formatDayCount = (dayCount: number): string => `${formatNumber(dayCount)}d`;

  return {
    formatCounterParts(durationMs) {
      const { dayCount, hourCount, minuteCount, secondCount } = splitDuration(durationMs);
      const minutes: CounterPart = { value: padTwoDigits(minuteCount), unit: 'm' };
      return dayCount > 0
        ? [{ value: formatNumber(dayCount), unit: 'd' }, { value: padTwoDigits(hourCount), unit: 'h' }, minutes]
        : [{ value: String(hourCount), unit: 'h' }, minutes, { value: padTwoDigits(secondCount), unit: 's' }];
    },
    formatDayCount,
    formatShortDuration(durationMs) {
      const { dayCount, hourCount, minuteCount } = splitDuration(durationMs);
      if (dayCount > 0) return formatDayCount(dayCount);
      return hourCount > 0 ? `${hourCount}h` : `${minuteCount}m`;
    },
    formatRemainingDuration(durationMs) {
      if (durationMs > MS_PER_DAY) return formatDayCount(Math.ceil(durationMs / MS_PER_DAY));
      const minuteCount = Math.ceil(durationMs / MS_PER_MINUTE);
      return minuteCount < 60 ? `${minuteCount}m` : `${Math.ceil(durationMs / MS_PER_HOUR)}h`;
    },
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
