import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@/domain/time/units';

import { createFormatter } from '../formatter';

function createTestFormatter(locale = {}, currency = 'USD') {
  return createFormatter({ languageTag: 'en-GB', is24HourClock: true, ...locale }, currency, '2027-01-10');
}

const formatter = createTestFormatter();

describe('money', () => {
  it("uses the device's number format", () => {
    expect(createTestFormatter({ languageTag: 'de-DE' }, 'EUR').formatMoney(123_450)).toBe('1.234,50\u00a0€');
  });

  it('has two decimals in a currency without minor units', () => {
    expect(createTestFormatter({ languageTag: 'en-US' }, 'JPY').formatMoney(50_000)).toBe('¥500.00');
  });
});

describe('dates', () => {
  it('omits the current year', () => {
    expect(formatter.formatDate('2027-01-02')).toBe('2 Jan');
  });

  it('includes another year', () => {
    expect(formatter.formatDate('2026-11-24')).toBe('24 Nov 2026');
  });

  it('shows the wall clock of a timestamp from another time zone', () => {
    expect(formatter.formatTimestamp('2027-01-09T23:30:00.000+13:00')).toBe('Yesterday, 23:30');
  });

  it("follows the device's 12-hour setting", () => {
    expect(createTestFormatter({ is24HourClock: false }).formatTime('00:05')).toMatch(/^12:05\sam$/);
  });
});

describe('durations', () => {
  it.each([
    [0, 'less than a minute'],
    [MS_PER_MINUTE, '1 minute'],
    [2 * MS_PER_HOUR + 5 * MS_PER_MINUTE, '2 hours 5 minutes'],
    [MS_PER_DAY + 5 * MS_PER_MINUTE, '1 day'],
  ])('speaks %i ms as "%s"', (durationMs, expectedText) => {
    expect(formatter.formatSpokenDuration(durationMs)).toBe(expectedText);
  });

  it.each([
    [1000, '1m'],
    [MS_PER_HOUR - 1000, '1h'],
    [MS_PER_HOUR + 1000, '2h'],
    [MS_PER_DAY, '24h'],
    [42.5 * MS_PER_DAY, '43d'],
  ])('rounds a remaining %i ms up to %s', (durationMs, expectedText) => {
    expect(formatter.formatRemainingDuration(durationMs)).toBe(expectedText);
  });

  it('omits the zero parts of a calendar duration', () => {
    expect(formatter.formatCalendarDuration({ yearCount: 1, monthCount: 0, dayCount: 4 })).toBe('1 year 4 days');
  });
});
