// A slow, literal implementation of docs/counting-rules.md that visits every date. It imports no logic from src/.
import type { HabitRecords } from '@/domain/habit-history';
import type { Habit } from '@/domain/schemas';

interface SummaryInput {
  habit: Habit;
  records: HabitRecords;
  now: string;
}

const MS_PER_DAY = 86_400_000;
const GRADE_SCALE = Object.entries({
  'A+': 97,
  A: 93,
  'A-': 90,
  'B+': 87,
  B: 83,
  'B-': 80,
  'C+': 77,
  C: 73,
  'C-': 70,
  D: 60,
  F: 0,
});

export const GRADES_ASCENDING = GRADE_SCALE.map(([grade]) => grade).reverse();

const sumNumbers = (numbers: number[]) => numbers.reduce((sum, number) => sum + number, 0);
const countElapsedDays = (from: string, to: string) =>
  Math.floor(Math.max(0, Date.parse(to) - Date.parse(from)) / MS_PER_DAY);

function getToday({ now }: SummaryInput) {
  return now.slice(0, 10);
}

function getCountedDate(input: SummaryInput, timestamp: string) {
  const date = timestamp.slice(0, 10);
  return date > getToday(input) ? getToday(input) : date;
}

/** Returns every date from the earliest record or the start to today. */
export function listReferenceDates(input: SummaryInput) {
  const { resets, useLogs, dayOverrides } = input.records;
  const timestamps = [input.now, input.habit.startAt, ...[...resets, ...useLogs].map(({ at }) => at)];
  const [firstDate] = [...timestamps, ...dayOverrides.map(({ date }) => date)].map((text) => text.slice(0, 10)).sort();
  const dates = [];
  for (let epochMs = Date.parse(firstDate); epochMs <= Date.parse(getToday(input)); epochMs += MS_PER_DAY) {
    dates.push(new Date(epochMs).toISOString().slice(0, 10));
  }
  return dates;
}

function getAmount(input: SummaryInput, date: string) {
  const useLogs = input.records.useLogs.filter(({ at }) => getCountedDate(input, at) === date);
  return sumNumbers(useLogs.map(({ amount }) => amount));
}

function getLimit({ habit }: SummaryInput, date: string) {
  for (const entry of habit.previousLimits) {
    if (entry.untilDate >= date) return entry.dailyLimit;
  }
  return habit.dailyLimit;
}

export function getReferenceDayStatus(input: SummaryInput, date: string) {
  const { habit, records } = input;
  const override = records.dayOverrides.find((candidate) => candidate.date === date);
  if (override && date < getToday(input)) return override.status;
  if (records.resets.some(({ at }) => getCountedDate(input, at) === date)) return 'relapse';
  if (habit.mode === 'cutback' && getAmount(input, date) > getLimit(input, date)) return 'overLimit';
  if (date === getToday(input)) return 'inProgress';
  return date >= getCountedDate(input, habit.startAt) ? 'clean' : 'unknown';
}

function listDays(input: SummaryInput) {
  return listReferenceDates(input).map((date) => ({
    status: getReferenceDayStatus(input, date),
    amount: getAmount(input, date),
    limit: getLimit(input, date),
    isPast: date < getToday(input),
    isStarted: date >= getCountedDate(input, input.habit.startAt),
  }));
}

type Day = ReturnType<typeof listDays>[number];

function calculateGrade(days: Day[], streakDayCount: number) {
  const trackedDays = days.filter(({ isStarted, status }) => isStarted && status !== 'inProgress').slice(-90);
  const trackedCount = trackedDays.length;
  if (trackedCount === 0) return 'F';
  const cleanCount = trackedDays.filter(({ status }) => status === 'clean').length;
  // cleanCount / trackedCount + bonus / 300 >= percent / 100, multiplied by 300 × trackedCount.
  const score = 300 * cleanCount + Math.min(streakDayCount, 30) * trackedCount;
  return GRADE_SCALE.find(([, percent]) => score >= 3 * percent * trackedCount)?.[0];
}

function calculateUsage(days: Day[]) {
  const knownDays = days.filter(({ isPast, status }) => isPast && status !== 'unknown');
  const amountSum = sumNumbers(knownDays.map(({ amount }) => amount));
  let withinLimitDayCount = 0;
  for (const { status } of days.filter(({ isStarted }) => isStarted)) {
    if (status !== 'inProgress') withinLimitDayCount = status === 'clean' ? withinLimitDayCount + 1 : 0;
  }
  return {
    todayAmount: days[days.length - 1].amount,
    todayLimit: days[days.length - 1].limit,
    amountSum,
    limitSum: sumNumbers(knownDays.map(({ limit }) => limit)),
    averageDailyAmount: knownDays.length === 0 ? null : amountSum / knownDays.length,
    withinLimitDayCount,
  };
}

function calculateMoney(habit: Habit, cleanDayCount: number, usage: ReturnType<typeof calculateUsage> | null) {
  const fullCents = cleanDayCount * Number((habit.dailyCost ?? 0).toFixed(2).replace('.', ''));
  if (!usage?.limitSum) return fullCents;
  return Math.round((fullCents * Math.max(0, usage.limitSum - usage.amountSum)) / usage.limitSum);
}

export function calculateReferenceSummary(input: SummaryInput) {
  const { habit, records, now } = input;
  // Sorted by text first, so that equal instants have a defined order.
  const resetTimestamps = records.resets.map(({ at }) => at).sort();
  const starts = [habit.startAt, ...resetTimestamps.sort((first, second) => Date.parse(first) - Date.parse(second))];
  const streakDayCounts = starts.map((startAt, index) => countElapsedDays(startAt, starts[index + 1] ?? now));
  const streakDayCount = streakDayCounts[starts.length - 1];
  const days = listDays(input);
  const cleanDayCount = days.filter(({ status }) => status === 'clean').length;
  const usage = habit.mode === 'cutback' ? calculateUsage(days) : null;
  return {
    streakStartAt: starts.at(-1),
    streakDayCount,
    bestStreakDayCount: Math.max(...streakDayCounts),
    cleanDayCount,
    grade: calculateGrade(days, streakDayCount),
    moneySavedCents: calculateMoney(habit, cleanDayCount, usage),
    isConquered: streakDayCount >= 1825,
    usage,
  };
}
