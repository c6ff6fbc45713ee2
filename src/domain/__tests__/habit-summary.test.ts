import fc from 'fast-check';

import { buildReset, buildUseLog } from '../../../test/fixtures/builders';
import { buildHistory } from '../../../test/fixtures/history-builder';
import summaryCases from '../../../test/fixtures/summary-cases.json';
import { calculateReferenceSummary } from '../../../test/reference/reference-summary';
import { PROPERTY_OPTIONS, summaryInputArbitrary } from '../../../test/reference/summary-arbitraries';
import { summarizeHabit, summarizeHistory } from '../habit-summary';
import { addMilliseconds, getLocalDate } from '../time/timestamp';
import { MS_PER_DAY } from '../time/units';

function shuffleItems(items) {
  return fc.shuffledSubarray(items, { minLength: items.length });
}

it.each(summaryCases)('$name', ({ habit, records, now, expected }) => {
  expect(summarizeHabit(habit, records, now)).toMatchObject(expected);
});

it.each(summaryCases)('the reference implementation $name', ({ expected, ...input }) => {
  expect(calculateReferenceSummary(input)).toMatchObject(expected);
});

it('reaches no milestone across midnight within 24 hours', () => {
  const history = buildHistory({ startAt: '2027-01-09T23:20:00.000-05:00' });
  expect(summarizeHistory(history, '2027-01-10T09:00:00.000-05:00').reachedMilestones).toEqual([]);
});

it("adds a clean day and clears today's amount overnight", () => {
  const history = buildHistory(
    { mode: 'cutback' },
    { useLogs: [buildUseLog({ at: '2027-01-10T20:00:00.000-05:00' })] },
  );
  const summaries = ['2027-01-10T23:58:00.000-05:00', '2027-01-11T07:00:00.000-05:00'].map((now) =>
    summarizeHistory(history, now),
  );
  expect(summaries).toMatchObject([
    { cleanDayCount: 10, usage: { todayAmount: 1 } },
    { cleanDayCount: 11, usage: { todayAmount: 0 } },
  ]);
});

it('keeps the streak when the same instant is viewed in another time zone', () => {
  const history = buildHistory({}, { resets: [buildReset({ at: '2027-04-12T09:00:00.000+08:00' })] });
  const streakDayCounts = ['2027-04-15T09:00:00.000+08:00', '2027-04-14T18:00:00.000-07:00'].map(
    (now) => summarizeHistory(history, now).streakDayCount,
  );
  expect(streakDayCounts).toEqual([3, 3]);
});

describe('for any history', () => {
  it('equals the day-by-day reference', () => {
    const property = fc.property(summaryInputArbitrary, (input) => {
      expect(summarizeHabit(input.habit, input.records, input.now)).toMatchObject(calculateReferenceSummary(input));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('does not depend on the order of records', () => {
    const shuffledInputArbitrary = summaryInputArbitrary.chain((input) => {
      const entries = Object.entries(input.records).map(([name, records]) => [name, shuffleItems(records)]);
      return fc.tuple(fc.constant(input), fc.record(Object.fromEntries(entries)));
    });
    const property = fc.property(shuffledInputArbitrary, ([{ habit, records, now }, shuffledRecords]) => {
      expect(summarizeHabit(habit, shuffledRecords, now)).toEqual(summarizeHabit(habit, records, now));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('changes only with the local date or streakDayCount', () => {
    const property = fc.property(summaryInputArbitrary, fc.nat(MS_PER_DAY), ({ habit, records, now }, durationMs) => {
      const laterNow = addMilliseconds(now, durationMs);
      const [summary, laterSummary] = [now, laterNow].map((timestamp) => summarizeHabit(habit, records, timestamp));
      fc.pre(getLocalDate(laterNow) === getLocalDate(now) && laterSummary.streakDayCount === summary.streakDayCount);
      expect(laterSummary).toEqual(summary);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
