import fc from 'fast-check';

import { LIMITS } from '@/domain/limits';
import { CURRENT_SCHEMA_VERSION, type AppData, type Habit } from '@/domain/schemas';
import { getUtcDate } from '@/domain/time/local-date';
import { createTimestamp, getEpochMs, type Timestamp } from '@/domain/time/timestamp';

const MIN_EPOCH_MS = Date.parse('1900-01-02T00:00:00Z');
const MAX_EPOCH_MS = Date.parse('2100-01-01T00:00:00Z');

/** Text that JSON, CSV or a spreadsheet treats specially, and a lone surrogate. */
const SPECIAL_CHARACTERS = [...'=+-@",;\\\'\t\r\n \0é💨\uFEFF\u2028', '\uD83D'];

const characterArbitrary = fc.oneof(
  fc.constantFrom(...SPECIAL_CHARACTERS),
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  fc.string({ minLength: 1, maxLength: 1 }),
);

function createTextArbitrary(maxLength: number): fc.Arbitrary<string> {
  return fc.oneof(
    { weight: 9, arbitrary: fc.string({ unit: characterArbitrary, maxLength }) },
    { weight: 1, arbitrary: characterArbitrary.map((character) => character.repeat(maxLength)) },
  );
}

function createRequiredTextArbitrary(maxLength: number): fc.Arbitrary<string> {
  return createTextArbitrary(maxLength).filter((text) => text.trim() !== '');
}

function createTimestampArbitrary(minEpochMs: number): fc.Arbitrary<Timestamp> {
  const epochMsArbitrary = fc.integer({ min: minEpochMs, max: MAX_EPOCH_MS });
  return fc
    .tuple(epochMsArbitrary, fc.option(fc.integer({ min: -12 * 60, max: 14 * 60 })))
    .map(([epochMs, offset]) => (offset === null ? new Date(epochMs).toISOString() : createTimestamp(epochMs, offset)));
}

/** fc.record also generates objects without a prototype by default, which JSON does not preserve. */
function createRecordArbitrary<Value>(model: {
  [Key in keyof Value]: fc.Arbitrary<Value[Key]>;
}): fc.Arbitrary<Value> {
  return fc.record(model, { noNullPrototype: true }) as fc.Arbitrary<Value>;
}

const timestampArbitrary = createTimestampArbitrary(MIN_EPOCH_MS);
const dateArbitrary = fc.integer({ min: MIN_EPOCH_MS, max: MAX_EPOCH_MS }).map(getUtcDate);
const amountArbitrary = fc.integer({ min: 1, max: LIMITS.amount });
const noteArbitrary = fc.option(createTextArbitrary(LIMITS.noteLength));
const labelArbitrary = createRequiredTextArbitrary(LIMITS.triggerLabelLength);
const toneArbitrary = fc.constantFrom('encouraging', 'plain', 'tough');

const habitArbitrary = createRecordArbitrary<Habit>({
  id: fc.uuid(),
  name: createRequiredTextArbitrary(LIMITS.habitNameLength),
  emoji: fc.constantFrom('💨', '🧑‍💻', '🇳🇿', '👍🏽', '1️⃣', '❤️'),
  color: fc.nat(0xffffff).map((rgb) => `#${rgb.toString(16).padStart(6, '0')}`),
  mode: fc.constantFrom('quit', 'cutback'),
  dailyLimit: amountArbitrary,
  previousLimits: fc.array(createRecordArbitrary({ untilDate: dateArbitrary, dailyLimit: amountArbitrary })),
  unitLabel: createRequiredTextArbitrary(LIMITS.unitLabelLength),
  category: fc.constantFrom('nicotine', 'alcohol', 'cannabis', 'other'),
  startAt: timestampArbitrary,
  dailyCost: fc.option(fc.nat(LIMITS.dailyCost * 100).map((cents) => cents / 100)),
  reason: createTextArbitrary(LIMITS.reasonLength),
  toneOverride: fc.option(toneArbitrary),
  archived: fc.boolean(),
  createdAt: timestampArbitrary,
  updatedAt: timestampArbitrary,
}).map((habit) =>
  habit.mode === 'quit' ? { ...habit, dailyLimit: null, previousLimits: [], unitLabel: null } : habit,
);

/** Generates records of any of `habits`, interleaved and unique by `getKey`. */
function createCollectionArbitrary<Value>(
  habits: Habit[],
  createModel: (habit: Habit) => { [Key in keyof Value]: fc.Arbitrary<Value[Key]> },
  getKey: (record: Value) => string,
): fc.Arbitrary<Value[]> {
  if (habits.length === 0) return fc.constant([]);
  const recordArbitraries = habits.map((habit) => createRecordArbitrary(createModel(habit)));
  return fc.uniqueArray(fc.oneof(...recordArbitraries), { selector: getKey });
}

const getId = ({ id }: { id: string }): string => id;
const createBaseModel = (habit: Habit) => ({ id: fc.uuid(), habitId: fc.constant(habit.id), at: timestampArbitrary });

function createAppDataArbitrary(habits: Habit[]): fc.Arbitrary<AppData> {
  return createRecordArbitrary<AppData>({
    habits: fc.constant(habits),
    resets: createCollectionArbitrary(
      habits,
      (habit) => ({
        ...createBaseModel(habit),
        at: createTimestampArbitrary(getEpochMs(habit.startAt)),
        triggers: fc.array(labelArbitrary, { maxLength: LIMITS.triggerCount }),
        note: noteArbitrary,
        source: fc.constantFrom('app', 'shortcut', 'watch', 'calendar'),
      }),
      getId,
    ),
    useLogs: createCollectionArbitrary(
      habits.filter(({ mode }) => mode === 'cutback'),
      (habit) => ({ ...createBaseModel(habit), amount: amountArbitrary }),
      getId,
    ),
    dayOverrides: createCollectionArbitrary(
      habits,
      (habit) => ({ habitId: fc.constant(habit.id), date: dateArbitrary, status: fc.constantFrom('clean', 'relapse') }),
      ({ habitId, date }) => habitId + date,
    ),
    urges: createCollectionArbitrary(
      habits,
      (habit) => ({
        ...createBaseModel(habit),
        intensity: fc.integer({ min: 1, max: LIMITS.intensity }),
        passed: fc.boolean(),
        note: noteArbitrary,
        viaSos: fc.boolean(),
      }),
      getId,
    ),
    journalEntries: createCollectionArbitrary(
      habits,
      (habit) => ({ ...createBaseModel(habit), text: createRequiredTextArbitrary(LIMITS.journalTextLength) }),
      getId,
    ),
    milestonesSeen: createCollectionArbitrary(
      habits,
      (habit) => ({
        habitId: fc.constant(habit.id),
        milestoneKey: fc.constantFrom('1d', '3d', '1w', '2w', '1m', '3m', '6m', '1y', '5y', '12y'),
        seenAt: timestampArbitrary,
      }),
      ({ habitId, milestoneKey }) => habitId + milestoneKey,
    ),
    triggerTags: fc.uniqueArray(
      createRecordArbitrary({ id: fc.uuid(), label: labelArbitrary, builtIn: fc.boolean() }),
      { selector: getId },
    ),
    settings: createRecordArbitrary({
      tone: toneArbitrary,
      theme: fc.constantFrom('system', 'light', 'dark'),
      lockEnabled: fc.boolean(),
      currency: fc.constantFrom('USD', 'EUR', 'JPY'),
      schemaVersion: fc.constant(CURRENT_SCHEMA_VERSION),
    }),
  });
}

/** Generates valid data, with future and `Z` timestamps, mixed UTC offsets and text at its length limit. */
export const appDataArbitrary = fc
  .uniqueArray(habitArbitrary, { selector: getId, maxLength: 4 })
  .chain(createAppDataArbitrary);
