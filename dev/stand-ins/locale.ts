import type { DeviceLocale } from '@/services/services';

const CURRENCY_BY_REGION: Record<string, string> = {
  AU: 'AUD',
  CA: 'CAD',
  DE: 'EUR',
  FR: 'EUR',
  GB: 'GBP',
  IE: 'EUR',
  IN: 'INR',
  NZ: 'NZD',
};
const SUNDAY_FIRST_REGIONS = ['US', 'CA', 'IN', 'ZA'];

export function getBrowserLocale(): DeviceLocale {
  const { locale, hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
  const regionCode = new Intl.Locale(locale).maximize().region ?? 'US';
  return {
    languageTag: locale,
    regionCode,
    currencyCode: CURRENCY_BY_REGION[regionCode] ?? 'USD',
    firstWeekdayIndex: SUNDAY_FIRST_REGIONS.includes(regionCode) ? 0 : 1,
    is24HourClock: !hour12,
  };
}
