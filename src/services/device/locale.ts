import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { DeviceLocale } from '../services';

const DEFAULT_CURRENCY_CODE = 'USD';
/** ISO 4217 for "no currency", which a region such as 001 (World) has. */
const NO_CURRENCY_CODE = 'XXX';

export function getDeviceLocale(): DeviceLocale {
  const [{ languageTag, regionCode, currencyCode }] = getLocales();
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  return {
    languageTag,
    regionCode,
    currencyCode: currencyCode && currencyCode !== NO_CURRENCY_CODE ? currencyCode : DEFAULT_CURRENCY_CODE,
    firstWeekdayIndex: (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
    is24HourClock: uses24hourClock ?? false,
  };
}
