import { getCalendars, getLocales } from 'expo-localization';

import { getDeviceLocale } from '../locale';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
}));

function readLocale(localeFields, calendarFields = {}) {
  const locale = { languageTag: 'de-DE', regionCode: 'DE', currencyCode: 'EUR', ...localeFields };
  jest.mocked(getLocales).mockReturnValue([locale, { languageTag: 'en-US' }]);
  jest.mocked(getCalendars).mockReturnValue([{ firstWeekday: 2, uses24hourClock: true, ...calendarFields }]);
  return getDeviceLocale();
}

it('describes the most preferred locale', () => {
  expect(readLocale({})).toEqual({
    languageTag: 'de-DE',
    regionCode: 'DE',
    currencyCode: 'EUR',
    firstWeekdayIndex: 1,
    is24HourClock: true,
  });
});

it.each([
  [1, 0],
  [7, 6],
  [null, 1],
])('converts firstWeekday %s to index %i', (firstWeekday, expectedIndex) => {
  expect(readLocale({}, { firstWeekday }).firstWeekdayIndex).toBe(expectedIndex);
});

it.each([null, 'XXX'])('returns USD when currencyCode is %s', (currencyCode) => {
  expect(readLocale({ currencyCode }).currencyCode).toBe('USD');
});
