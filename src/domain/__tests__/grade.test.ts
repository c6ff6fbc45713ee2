import fc from 'fast-check';

import { buildReset, getTimestampBefore, NOW } from '../../../test/fixtures/builders';
import { buildHistory } from '../../../test/fixtures/history-builder';
import { calculateReferenceSummary, GRADES_ASCENDING } from '../../../test/reference/reference-summary';
import { pastSummaryInputArbitrary, PROPERTY_OPTIONS } from '../../../test/reference/summary-arbitraries';
import { calculateGrade, calculateScorePercent, findNextGradeRise, getGradeInputs } from '../grade';
import { buildHabitHistory } from '../habit-history';
import { addMilliseconds } from '../time/timestamp';
import { MS_PER_DAY, MS_PER_HOUR } from '../time/units';

describe('calculateGrade', () => {
  it.each([
    [97, 'A+', 'A'],
    [93, 'A', 'A-'],
    [90, 'A-', 'B+'],
    [87, 'B+', 'B'],
    [83, 'B', 'B-'],
    [80, 'B-', 'C+'],
    [77, 'C+', 'C'],
    [73, 'C', 'C-'],
    [70, 'C-', 'D'],
    [60, 'D', 'F'],
  ])('changes at exactly %i percent to %s from %s', (percent, expectedGrade, expectedLowerGrade) => {
    const inputs = { trackedDayCount: 100, cleanTrackedDayCount: percent - 1 };
    const grades = [3, 2].map((bonusDayCount) => calculateGrade({ ...inputs, bonusDayCount }));
    expect(grades).toEqual([expectedGrade, expectedLowerGrade]);
  });

  it('returns F when trackedDayCount is 0', () => {
    expect(calculateGrade({ trackedDayCount: 0, cleanTrackedDayCount: 0, bonusDayCount: 0 })).toBe('F');
  });

  it('never falls as time passes without new or future-dated records', () => {
    const hourCountsArbitrary = fc.array(fc.oneof(fc.nat(30), fc.nat(24 * 20)), { minLength: 5, maxLength: 20 });
    const property = fc.property(pastSummaryInputArbitrary, hourCountsArbitrary, (input, hourCounts) => {
      const history = buildHabitHistory(input.habit, input.records);
      let { now } = input;
      const ranks = [0, ...hourCounts].map((hourCount) => {
        now = addMilliseconds(now, hourCount * MS_PER_HOUR);
        return GRADES_ASCENDING.indexOf(calculateGrade(getGradeInputs(history, now)));
      });
      expect(ranks).toEqual([...ranks].sort((first, second) => first - second));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('calculateScorePercent', () => {
  it('rounds down, so that it never shows a threshold that the grade has not reached', () => {
    expect(calculateScorePercent({ trackedDayCount: 90, cleanTrackedDayCount: 87, bonusDayCount: 0 })).toBe(96);
  });
});

describe('getGradeInputs', () => {
  it.each([
    [91, { trackedDayCount: 90, cleanTrackedDayCount: 90, bonusDayCount: 30 }],
    [90, { trackedDayCount: 90, cleanTrackedDayCount: 89, bonusDayCount: 30 }],
    [29, { trackedDayCount: 90, cleanTrackedDayCount: 89, bonusDayCount: 29 }],
    [0, { trackedDayCount: 90, cleanTrackedDayCount: 89, bonusDayCount: 0 }],
  ])('with a reset %i days ago returns %j', (days, expectedInputs) => {
    const resets = [buildReset({ at: getTimestampBefore({ days }) })];
    const history = buildHistory({ startAt: getTimestampBefore({ days: 200 }) }, { resets });
    expect(getGradeInputs(history, NOW)).toEqual(expectedInputs);
  });
});

describe('findNextGradeRise', () => {
  it('returns A+ in 1 day for a habit that started today', () => {
    expect(findNextGradeRise(buildHistory({ startAt: NOW }), NOW)).toEqual({ grade: 'A+', dayCount: 1 });
  });

  it('returns the first day on which the reference grade is higher, and null only at A+', () => {
    const property = fc.property(pastSummaryInputArbitrary, (input) => {
      const getGradeAfter = (dayCount) =>
        calculateReferenceSummary({ ...input, now: addMilliseconds(input.now, dayCount * MS_PER_DAY) }).grade;
      const currentGrade = getGradeAfter(0);
      let dayCount = 1;
      while (currentGrade !== 'A+' && getGradeAfter(dayCount) === currentGrade) dayCount++;
      const expectedRise = currentGrade === 'A+' ? null : { grade: getGradeAfter(dayCount), dayCount };
      expect(findNextGradeRise(buildHabitHistory(input.habit, input.records), input.now)).toEqual(expectedRise);
    });
    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 150 });
  });
});
