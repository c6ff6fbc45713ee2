import { getCalendars } from 'expo-localization';

import { deviceClock } from '../clock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

function getOffsetIn(timeZone, instant) {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone }]);
  return deviceClock.getUtcOffsetMinutes(Date.parse(instant));
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['UTC', '2027-01-10T00:00:00Z', 0],
  ['America/New_York', '2027-01-10T05:00:30.500Z', -300],
  ['Pacific/Kiritimati', '2026-12-31T10:00:00Z', 840],
  ['Asia/Kathmandu', '2027-01-10T12:00:00Z', 345],
  ['America/St_Johns', '2027-01-10T12:00:00Z', -210],
  ['Europe/Berlin', '2025-10-26T00:59:59.999Z', 120],
  ['Europe/Berlin', '2025-10-26T01:00:00Z', 60],
  ['America/Chicago', '1900-01-01T00:00:30Z', -360],
  // The offset was +00:09:21.
  ['Europe/Paris', '1900-01-01T12:00:00Z', 9],
])('returns the offset of %s at %s as %i minutes', (timeZone, instant, expectedOffset) => {
  expect(getOffsetIn(timeZone, instant)).toBe(expectedOffset);
});

it('follows a change of time zone within one minute', () => {
  const instant = '2027-04-12T01:00:00Z';
  expect([getOffsetIn('Asia/Singapore', instant), getOffsetIn('America/Los_Angeles', instant)]).toEqual([480, -420]);
});

it.each([null, 'Unknown/Zone'])('uses the default zone of the engine when the device reports %s', (timeZone) => {
  const instant = '2027-01-10T12:00:00Z';
  expect(getOffsetIn(timeZone, instant) + new Date(instant).getTimezoneOffset()).toBe(0);
});

it('formats once for all the seconds of a minute', () => {
  const formatSpy = jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts');
  for (const second of ['00', '01', '59']) getOffsetIn('Asia/Tokyo', `2027-03-01T08:15:${second}Z`);
  expect(formatSpy).toHaveBeenCalledTimes(1);
});

it('reads the system time', () => {
  jest.spyOn(Date, 'now').mockReturnValue(1234);
  expect(deviceClock.getEpochMs()).toBe(1234);
});
