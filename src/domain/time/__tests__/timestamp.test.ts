import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../../../test/reference/summary-arbitraries';
import {
  addMilliseconds,
  createTimestamp,
  getElapsedMs,
  getEpochMs,
  getWallClock,
  isBefore,
  parseUtcOffsetMinutes,
  resolveWallClock,
  sortByInstant,
} from '../timestamp';
import { MS_PER_HOUR } from '../units';

const BERLIN_IN_2025 = {
  getUtcOffsetMinutes: (epochMs) =>
    epochMs >= Date.parse('2025-03-30T01:00:00Z') && epochMs < Date.parse('2025-10-26T01:00:00Z') ? 120 : 60,
};

it.each([
  [0, '2027-01-10T10:30:00.000+00:00'],
  [840, '2027-01-11T00:30:00.000+14:00'],
  [345, '2027-01-10T16:15:00.000+05:45'],
  [-30, '2027-01-10T10:00:00.000-00:30'],
  [-720, '2027-01-09T22:30:00.000-12:00'],
])('formats 10:30 UTC at offset %i as %s', (utcOffsetMinutes, expectedTimestamp) => {
  expect(createTimestamp(Date.parse('2027-01-10T10:30:00Z'), utcOffsetMinutes)).toBe(expectedTimestamp);
});

it('preserves any instant and offset', () => {
  const epochMsArbitrary = fc.integer({ min: Date.UTC(1900, 0), max: Date.UTC(2200, 0) });
  const property = fc.property(epochMsArbitrary, fc.integer({ min: -720, max: 840 }), (epochMs, utcOffsetMinutes) => {
    const timestamp = createTimestamp(epochMs, utcOffsetMinutes);
    expect([getEpochMs(timestamp), parseUtcOffsetMinutes(timestamp)]).toEqual([epochMs, utcOffsetMinutes]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('reads the wall clock from the stored fields', () => {
  expect(getWallClock('2027-09-15T19:00:00.000-05:00')).toEqual({ date: '2027-09-15', time: '19:00' });
});

it.each([
  ['2027-01-10T23:30:00.000+13:00', '2027-01-11T00:30:00.000+13:00'],
  ['2027-01-10T23:30:00Z', '2027-01-11T00:30:00.000+00:00'],
])('adds an hour to %s in its own offset', (timestamp, expectedTimestamp) => {
  expect(addMilliseconds(timestamp, MS_PER_HOUR)).toBe(expectedTimestamp);
});

it.each([
  ['a winter time', '2025-01-10', '09:00', '+01:00'],
  ['the last time before the clocks advance', '2025-03-30', '01:59', '+01:00'],
  ['a skipped time', '2025-03-30', '02:30', '+01:00'],
  ['the first time after the clocks advance', '2025-03-30', '03:00', '+02:00'],
  ['a repeated time', '2025-10-26', '02:30', '+02:00'],
  ['the first time after the repeated hour', '2025-10-26', '03:00', '+01:00'],
])('resolves %s in Berlin', (_, date, time, expectedOffset) => {
  expect(resolveWallClock({ date, time }, BERLIN_IN_2025)).toBe(`${date}T${time}:00.000${expectedOffset}`);
});

describe('with timestamps whose text order differs from their order in time', () => {
  const earlier = '2027-01-11T08:00:00.000+13:00';
  const later = '2027-01-10T12:00:00.000-08:00';

  it('compares instants', () => {
    expect([isBefore(earlier, later), isBefore(later, earlier), isBefore(later, later)]).toEqual([true, false, false]);
  });

  it('never returns a negative elapsed time', () => {
    expect([getElapsedMs(earlier, later), getElapsedMs(later, earlier)]).toEqual([MS_PER_HOUR, 0]);
  });

  it('sorts by instant, then by text, without changing its input', () => {
    const laterInUtc = '2027-01-10T20:00:00.000Z';
    const items = Object.freeze([{ at: laterInUtc }, { at: later }, { at: earlier }]);
    expect(sortByInstant(items).map(({ at }) => at)).toEqual([earlier, later, laterInUtc]);
  });
});
