import { createInitialAppData } from '@/domain/initial-app-data';
import type { AppData, Habit, JournalEntry, Reset, TriggerTag, Urge, UseLog } from '@/domain/schemas';
import {
  addMilliseconds,
  createTimestamp,
  getEpochMs,
  parseUtcOffsetMinutes,
  type Timestamp,
} from '@/domain/time/timestamp';
import { MS_PER_DAY } from '@/domain/time/units';

import { SMOKING_DETAILS, VAPING_DETAILS, WINE_DETAILS } from './demo-habits';
import { JOURNAL_ROWS } from './demo-rows';
import { createRandom, type Random } from './random';
import { createIdGenerator, createScenarioHabit, listSeenMilestones, type HabitDetails } from './scenario-records';

const HISTORY_DAY_COUNT = 3652;
const RECORD_COUNTS = { resets: 1200, useLogs: 70_000, urges: 5000, journalEntries: 2000 };
const MAX_JOURNAL_PARAGRAPH_COUNT = 12;
const SAMPLE_TEXTS = JOURNAL_ROWS.map(([, , , text]) => text);

const ADDITIONAL_HABIT_DETAILS: Omit<HabitDetails, 'id'>[] = [
  { name: 'Sugar', emoji: '🍩', color: '#F472B6', dailyCost: 3.5 },
  { name: 'Scrolling', emoji: '📱', color: '#3D7BFF', mode: 'cutback', dailyLimit: 18, unitLabel: 'sessions' },
  { name: 'Weed', emoji: '🌿', color: '#2FCB8E', category: 'cannabis', dailyCost: 10 },
  { name: 'Energy drinks', emoji: '🥤', color: '#19B9F0', dailyCost: 2.75 },
  { name: 'Gambling', emoji: '🎰', color: '#FF7A59', dailyCost: 20 },
  { name: 'Takeaways', emoji: '🍕', color: '#B377FF', dailyCost: 14 },
  { name: 'Nail biting', emoji: '💅', color: '#F472B6' },
];

interface GeneratorContext {
  random: Random;
  createId: () => string;
  startAt: Timestamp;
  spanMs: number;
  scale: number;
}

type RecordBase = Pick<Reset, 'id' | 'habitId' | 'at'>;

function createHabits({ createId, startAt }: GeneratorContext): Habit[] {
  return [
    VAPING_DETAILS,
    // About 14 a day are logged, so this limit gives both clean and over-limit dates.
    { ...WINE_DETAILS, dailyLimit: 18, unitLabel: 'units' },
    SMOKING_DETAILS,
    ...ADDITIONAL_HABIT_DETAILS.map((details) => ({ id: createId(), ...details })),
  ].map((details) => createScenarioHabit(details, startAt));
}

/** Places one record at a random instant in each of equal intervals, which yields chronological order without a sort. */
function createRecordBases(context: GeneratorContext, habits: Habit[], unscaledCount: number): RecordBase[] {
  const { random, createId, startAt, spanMs, scale } = context;
  const recordCount = Math.round(unscaledCount * scale);
  const startMs = getEpochMs(startAt);
  const utcOffsetMinutes = parseUtcOffsetMinutes(startAt);
  return Array.from({ length: recordCount }, (_, index) => {
    const epochMs = startMs + Math.floor(((index + random.getFraction()) / recordCount) * spanMs);
    return { id: createId(), habitId: random.pickItem(habits).id, at: createTimestamp(epochMs, utcOffsetMinutes) };
  });
}

function pickNote(random: Random): string | null {
  return random.getFraction() < 0.3 ? random.pickItem(SAMPLE_TEXTS) : null;
}

function createResets(context: GeneratorContext, habits: Habit[], triggerTags: TriggerTag[]): Reset[] {
  const { random } = context;
  return createRecordBases(context, habits, RECORD_COUNTS.resets).map((base) => {
    const labels = Array.from({ length: random.getInteger(0, 3) }, () => random.pickItem(triggerTags).label);
    return { ...base, triggers: [...new Set(labels)], note: pickNote(random), source: 'app' };
  });
}

function createUseLogs(context: GeneratorContext, habits: Habit[]): UseLog[] {
  const cutbackHabits = habits.filter(({ mode }) => mode === 'cutback');
  return createRecordBases(context, cutbackHabits, RECORD_COUNTS.useLogs).map(({ id, habitId, at }) => ({
    id,
    habitId,
    at,
    amount: context.random.getInteger(1, 2),
  }));
}

function createUrges(context: GeneratorContext, habits: Habit[]): Urge[] {
  const { random } = context;
  return createRecordBases(context, habits, RECORD_COUNTS.urges).map((base) => ({
    ...base,
    intensity: random.getInteger(1, 5),
    passed: random.getFraction() < 0.8,
    note: pickNote(random),
    viaSos: random.getFraction() < 0.5,
  }));
}

function createJournalEntries(context: GeneratorContext, habits: Habit[]): JournalEntry[] {
  const { random } = context;
  return createRecordBases(context, habits, RECORD_COUNTS.journalEntries).map((base) => {
    const length = random.getInteger(1, MAX_JOURNAL_PARAGRAPH_COUNT);
    return { ...base, text: Array.from({ length }, () => random.pickItem(SAMPLE_TEXTS)).join('\n') };
  });
}

/** Returns 10 habits with 10 years of records up to `now`. `scale` multiplies both the time span and the record counts. */
export function createLargeAppData(now: Timestamp, seed: number, scale = 1): AppData {
  const spanMs = Math.round(HISTORY_DAY_COUNT * scale) * MS_PER_DAY;
  const createId = createIdGenerator();
  const context = { random: createRandom(seed), createId, startAt: addMilliseconds(now, -spanMs), spanMs, scale };
  const initialAppData = createInitialAppData('USD', createId);
  const habits = createHabits(context);
  const resets = createResets(context, habits, initialAppData.triggerTags);
  return {
    ...initialAppData,
    habits,
    resets,
    useLogs: createUseLogs(context, habits),
    urges: createUrges(context, habits),
    journalEntries: createJournalEntries(context, habits),
    milestonesSeen: listSeenMilestones(habits, resets, now),
  };
}
