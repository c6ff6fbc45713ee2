import { buildHabit } from '../../../test/fixtures/builders';
import { applyHabitDetails } from '../habit-details';

const habit = buildHabit({ mode: 'cutback', dailyLimit: 5 });

function changeLimit(currentHabit, dailyLimit, isLimitCorrection = false) {
  return applyHabitDetails(currentHabit, { ...currentHabit, dailyLimit }, { today: '2027-01-10', isLimitCorrection });
}

it('keeps the old limit until yesterday', () => {
  expect(changeLimit(habit, 3).previousLimits).toEqual([{ untilDate: '2027-01-09', dailyLimit: 5 }]);
});

it('keeps the first old limit when the limit changes twice on one date', () => {
  expect(changeLimit(changeLimit(habit, 3), 2).previousLimits).toEqual([{ untilDate: '2027-01-09', dailyLimit: 5 }]);
});

it('appends nothing for a correction', () => {
  expect(changeLimit(habit, 3, true).previousLimits).toEqual([]);
});

it('appends nothing when the limit is unchanged', () => {
  expect(changeLimit(habit, 5).previousLimits).toEqual([]);
});

it('appends nothing when a quit habit gets its first limit', () => {
  const details = { ...habit, dailyLimit: 2 };

  expect(
    applyHabitDetails(buildHabit(), details, { today: '2027-01-10', isLimitCorrection: false }).previousLimits,
  ).toEqual([]);
});

it('ends an entry from before the clock was set back, so that the new limit applies today', () => {
  const habitWithFutureEntry = {
    ...habit,
    dailyLimit: 4,
    previousLimits: [{ untilDate: '2028-01-09', dailyLimit: 5 }],
  };

  expect(changeLimit(habitWithFutureEntry, 2).previousLimits).toEqual([{ untilDate: '2027-01-09', dailyLimit: 5 }]);
});

it('keeps an earlier limit when a newer one is corrected after travel west', () => {
  const habitChangedTomorrow = {
    ...habit,
    dailyLimit: 3,
    previousLimits: [{ untilDate: '2027-01-10', dailyLimit: 5 }],
  };

  expect(changeLimit(habitChangedTomorrow, 2, true).previousLimits).toEqual([
    { untilDate: '2027-01-09', dailyLimit: 5 },
  ]);
});
