import type { LocalDate } from '@/domain/time/local-date';
import type { DeviceLocale } from '@/services/services';

import { createDateFormatter, type DateFormatter } from './date-formatter';
import { createDurationFormatter, type DurationFormatter } from './duration-formatter';
import { createNumberFormatter, type NumberFormatter } from './number-formatter';

export type Formatter = NumberFormatter & DateFormatter & DurationFormatter;

export function createFormatter(locale: DeviceLocale, currency: string, today: LocalDate): Formatter {
  const numberFormatter = createNumberFormatter(locale.languageTag, currency);
  return { ...numberFormatter, ...createDateFormatter(locale, today), ...createDurationFormatter(numberFormatter) };
}
