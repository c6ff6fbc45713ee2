import { createInitialAppData } from '@/domain/initial-app-data';
import type { AppData, Habit, JournalEntry, Reset, Urge, UseLog } from '@/domain/schemas';
import { addDaysToDate } from '@/domain/time/local-date';
import {
  addMilliseconds,
  getElapsedMs,
  getLocalDate,
  parseUtcOffsetMinutes,
  resolveWallClock,
  sortByInstant,
  type LocalTime,
  type Timestamp,
} from '@/domain/time/timestamp';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@/domain/time/units';

import { SMOKING_DETAILS, VAPING_DETAILS, WINE_DETAILS } from './demo-habits';
import { JOURNAL_ROWS, RESET_ROWS, URGE_ROWS, USE_LOG_ROWS } from './demo-rows';
import { createIdGenerator, createScenarioHabit, listSeenMilestones, SCENARIO_HABIT_IDS } from './scenario-records';

const VAPING_START_DAYS_AGO = 132;
const VAPING_STREAK_MS = 47 * MS_PER_DAY + 13 * MS_PER_HOUR + 22 * MS_PER_MINUTE;
const WINE_STREAK_MS = 11 * MS_PER_DAY + 2 * MS_PER_HOUR + 5 * MS_PER_MINUTE;
const SMOKING_STREAK_MS = 2104 * MS_PER_DAY + 6 * MS_PER_HOUR + 41 * MS_PER_MINUTE;
const TODAY_USE_AGE_MS = 25 * MS_PER_MINUTE;

function getPastTimestamp(now: Timestamp, daysAgo: number, time: LocalTime): Timestamp {
  const date = addDaysToDate(getLocalDate(now), -daysAgo);
  return resolveWallClock({ date, time }, { getUtcOffsetMinutes: () => parseUtcOffsetMinutes(now) });
}

function createHabits(now: Timestamp): Habit[] {
  return [
    createScenarioHabit(VAPING_DETAILS, getPastTimestamp(now, VAPING_START_DAYS_AGO, '08:00')),
    createScenarioHabit(WINE_DETAILS, addMilliseconds(now, -WINE_STREAK_MS)),
    createScenarioHabit(SMOKING_DETAILS, addMilliseconds(now, -SMOKING_STREAK_MS)),
  ];
}

function createResets(now: Timestamp, createId: () => string): Reset[] {
  const earlierResets = RESET_ROWS.map(([habitId, daysAgo, time, triggers, note]) => ({
    habitId,
    at: getPastTimestamp(now, daysAgo, time),
    triggers,
    note,
  }));
  const latestReset = {
    habitId: SCENARIO_HABIT_IDS.vaping,
    at: addMilliseconds(now, -VAPING_STREAK_MS),
    triggers: ['Stress', 'Tired'],
    note: 'Long day, and I still had a spare in the drawer.',
  };
  return [...earlierResets, latestReset].map((fields) => ({ id: createId(), ...fields, source: 'app' }));
}

function createUseLogs(now: Timestamp, createId: () => string): UseLog[] {
  const pastUseLogs = USE_LOG_ROWS.map(([habitId, daysAgo, time, amount]) => ({
    habitId,
    at: getPastTimestamp(now, daysAgo, time),
    amount,
  }));
  const elapsedTodayMs = getElapsedMs(getPastTimestamp(now, 0, '00:00'), now);
  const todayUseLog = {
    habitId: SCENARIO_HABIT_IDS.wine,
    at: addMilliseconds(now, -Math.min(TODAY_USE_AGE_MS, elapsedTodayMs)),
    amount: 1,
  };
  return [...pastUseLogs, todayUseLog].map((fields) => ({ id: createId(), ...fields }));
}

function createUrges(now: Timestamp, createId: () => string): Urge[] {
  return URGE_ROWS.map(([habitId, daysAgo, time, intensity, passed, viaSos, note]) => ({
    id: createId(),
    habitId,
    at: getPastTimestamp(now, daysAgo, time),
    intensity,
    passed,
    note,
    viaSos,
  }));
}

function createJournalEntries(now: Timestamp, createId: () => string): JournalEntry[] {
  return JOURNAL_ROWS.map(([habitId, daysAgo, time, text]) => ({
    id: createId(),
    habitId,
    at: getPastTimestamp(now, daysAgo, time),
    text,
  }));
}

/** Returns three habits dated relative to `now`: one with resets, one cut-back and one Conquered. */
export function createDemoAppData(now: Timestamp): AppData {
  const createId = createIdGenerator();
  const habits = createHabits(now);
  const resets = createResets(now, createId);
  return {
    ...createInitialAppData('USD', createId),
    habits,
    resets,
    useLogs: createUseLogs(now, createId),
    urges: sortByInstant(createUrges(now, createId)),
    journalEntries: sortByInstant(createJournalEntries(now, createId)),
    milestonesSeen: listSeenMilestones(habits, resets, now),
  };
}
