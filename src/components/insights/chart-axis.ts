import { addDaysToDate, countDaysBetween, type LocalDate } from '@/domain/time/local-date';
import type { Formatter } from '@/formatting/formatter';

const MAX_INTERVAL_COUNT = 5;
const STEP_MULTIPLIERS = [1, 2, 5];
const MIN_DAY_COUNT_FOR_MONTH_LABELS = 180;

/** Returns round whole numbers from 0 to at most `maxValue`. */
export function listTickValues(maxValue: number): number[] {
  const minStep = Math.max(1, maxValue / MAX_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * (STEP_MULTIPLIERS.find((multiplier) => multiplier * magnitude >= minStep) ?? 10);
  return Array.from({ length: Math.floor(maxValue / step) + 1 }, (_, index) => index * step);
}

/** Returns the labels of the first, middle and last date, without repeating a date. */
export function formatDateAxisLabels(firstDate: LocalDate, lastDate: LocalDate, formatter: Formatter): string[] {
  const dayCount = countDaysBetween(firstDate, lastDate);
  const dates = new Set([firstDate, addDaysToDate(firstDate, Math.round(dayCount / 2)), lastDate]);
  return [...dates].map((date) =>
    dayCount < MIN_DAY_COUNT_FOR_MONTH_LABELS
      ? formatter.formatRelativeDate(date)
      : formatter.formatDatePart(date, 'shortMonthAndYear'),
  );
}

export function formatDateRange(firstDate: LocalDate, lastDate: LocalDate, { formatDate }: Formatter): string {
  return firstDate === lastDate ? formatDate(firstDate) : `${formatDate(firstDate)} – ${formatDate(lastDate)}`;
}
