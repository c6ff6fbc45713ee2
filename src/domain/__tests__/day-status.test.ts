import fc from 'fast-check';

import { buildDayOverride, buildReset, buildUseLog } from '../../../test/fixtures/builders';
import { buildHistory } from '../../../test/fixtures/history-builder';
import { getReferenceDayStatus, listReferenceDates } from '../../../test/reference/reference-summary';
import { PROPERTY_OPTIONS, summaryInputArbitrary } from '../../../test/reference/summary-arbitraries';
import { getDayAmount, getDayStatus } from '../day-status';
import { buildHabitHistory } from '../habit-history';
import { getLocalDate } from '../time/timestamp';

const CUTBACK_HABIT = { mode: 'cutback', dailyLimit: 3, startAt: '2027-01-05T18:00:00.000-05:00' };
const TODAY = '2027-01-10';

function buildDayRecords(date, { hasReset, amount, override }) {
  const at = `${date}T20:00:00.000-05:00`;
  return {
    resets: hasReset ? [buildReset({ at })] : [],
    useLogs: amount ? [buildUseLog({ at, amount })] : [],
    dayOverrides: override ? [buildDayOverride({ date, status: override })] : [],
  };
}

describe('getDayStatus', () => {
  it.each([
    ['unknown', '2027-01-04', {}],
    ['unknown', '2027-01-04', { amount: 3 }],
    ['overLimit', '2027-01-04', { amount: 4 }],
    ['clean', '2027-01-04', { override: 'clean' }],
    ['relapse', '2027-01-04', { override: 'relapse' }],
    ['clean', '2027-01-05', {}],
    ['clean', '2027-01-09', { amount: 3 }],
    ['overLimit', '2027-01-09', { amount: 4 }],
    ['relapse', '2027-01-09', { amount: 4, hasReset: true }],
    ['clean', '2027-01-09', { amount: 4, hasReset: true, override: 'clean' }],
    ['inProgress', TODAY, { amount: 3 }],
    ['inProgress', TODAY, { override: 'relapse' }],
    ['overLimit', TODAY, { amount: 4 }],
    ['relapse', TODAY, { hasReset: true, override: 'clean' }],
    ['unknown', '2027-01-11', { hasReset: true }],
  ])('returns %s for %s with %j', (expectedStatus, date, day) => {
    expect(getDayStatus(buildHistory(CUTBACK_HABIT, buildDayRecords(date, day)), date, TODAY)).toBe(expectedStatus);
  });

  it.each([
    ['Chicago', '2027-09-15T19:00:00.000-05:00', ['2027-09-14', '2027-09-15', '2027-09-16']],
    ['Singapore', '2027-04-12T09:00:00.000+08:00', ['2027-04-11', '2027-04-12', '2027-04-13']],
  ])('marks only the local date of a reset in %s', (_, at, dates) => {
    const history = buildHistory({}, { resets: [buildReset({ at })] });
    expect(dates.map((date) => getDayStatus(history, date, '2027-12-01'))).toEqual(['clean', 'relapse', 'clean']);
  });

  it('equals the reference on every date of any history', () => {
    const property = fc.property(summaryInputArbitrary, (input) => {
      const history = buildHabitHistory(input.habit, input.records);
      const dates = listReferenceDates(input);
      expect(dates.map((date) => getDayStatus(history, date, getLocalDate(input.now)))).toEqual(
        dates.map((date) => getReferenceDayStatus(input, date)),
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('getDayAmount', () => {
  it('counts use logs dated after today as those of today', () => {
    const dates = ['2027-01-09', TODAY, '2027-01-11'];
    const useLogs = dates.flatMap((date) => buildDayRecords(date, { amount: 2 }).useLogs);
    const history = buildHistory(CUTBACK_HABIT, { useLogs });
    expect(dates.map((date) => getDayAmount(history, date, TODAY))).toEqual([2, 4, 0]);
  });
});
