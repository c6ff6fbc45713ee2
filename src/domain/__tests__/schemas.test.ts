import backup from '../../../test/fixtures/backup-v1.json';
import {
  buildAppData,
  buildDayOverride,
  buildHabit,
  buildJournalEntry,
  buildReset,
  buildUrge,
  buildUseLog,
} from '../../../test/fixtures/builders';
import {
  appDataSchema,
  dayOverrideSchema,
  habitSchema,
  journalEntrySchema,
  milestoneSeenSchema,
  resetSchema,
  settingsSchema,
  triggerTagSchema,
  urgeSchema,
  useLogSchema,
} from '../schemas';

const VALID_RECORDS = {
  habit: [habitSchema, buildHabit({ mode: 'cutback' })],
  reset: [resetSchema, buildReset()],
  useLog: [useLogSchema, buildUseLog()],
  dayOverride: [dayOverrideSchema, buildDayOverride()],
  urge: [urgeSchema, buildUrge()],
  journalEntry: [journalEntrySchema, buildJournalEntry()],
  milestoneSeen: [milestoneSeenSchema, backup.milestonesSeen[0]],
  triggerTag: [triggerTagSchema, backup.triggerTags[0]],
  settings: [settingsSchema, buildAppData().settings],
};

function parseField(path, value) {
  const [recordType, field] = path.split('.');
  const [schema, record] = VALID_RECORDS[recordType];
  return schema.safeParse({ ...record, [field]: value });
}

it('accepts the records of backup format 1 unchanged', () => {
  expect(backup).toMatchObject(appDataSchema.parse(backup));
});

it.each([
  ['habit.name', 40],
  ['habit.reason', 500],
  ['habit.unitLabel', 20],
  ['reset.note', 500],
  ['urge.note', 500],
  ['journalEntry.text', 5000],
  ['triggerTag.label', 30],
])('limits %s to %i code points', (path, maxLength) => {
  expect(parseField(path, '🍷'.repeat(maxLength)).success).toBe(true);
  expect(parseField(path, 'a'.repeat(maxLength + 1)).error.issues).toMatchObject([
    { message: `Use ${maxLength} characters or fewer.` },
  ]);
});

describe.each([
  ['habit.id', ['00000000-0000-4000-8000-000000000001'], ['', 'habit-1']],
  ['habit.name', ['Beer, "wine"'], ['', ' \n']],
  ['habit.emoji', ['🧑‍💻', '🇳🇿', '👍🏽', '1️⃣'], ['', 'a', '🍷🍷']],
  ['habit.color', ['#19b9f0'], ['#fff', '#19B9F0FF', 'red']],
  ['habit.dailyLimit', [1, 999], [0, 1000, 1.5]],
  ['habit.dailyCost', [null, 0, 0.07, 4.35, 100_000], [-0.01, 4.555, 100_000.01, NaN, '4']],
  ['habit.startAt', ['1900-01-01T00:00:00.000+14:00'], ['1899-12-31T23:59:59.999-12:00']],
  [
    'reset.at',
    ['2027-01-10T19:00:00Z', '2099-01-10T23:30:00.000+05:45'],
    ['2027-01-10', '2027-01-10T19:00:00', '2027-02-29T19:00:00Z', '2027-01-10T24:00:00Z', '2027-01-10T19:00:00+0100'],
  ],
  ['reset.triggers', [[], [...'abcde']], [[...'abcdef'], [' ']]],
  ['useLog.amount', [1, 999], [0, 1000, 1.5]],
  ['dayOverride.date', ['2024-02-29'], ['2100-02-29', '2027-1-5']],
  ['dayOverride.status', ['clean', 'relapse'], ['overLimit']],
  ['urge.intensity', [1, 5], [0, 6, 2.5]],
  ['milestoneSeen.milestoneKey', ['1d', '6m', '12y'], ['2d', '0y', '01y']],
  ['settings.currency', ['NZD'], ['nzd', '$']],
  ['settings.schemaVersion', [1], [0, 2]],
])('%s', (path, validValues, invalidValues) => {
  it('accepts valid values', () => {
    expect(validValues.filter((value) => !parseField(path, value).success)).toEqual([]);
  });

  it('rejects invalid values', () => {
    expect(invalidValues.filter((value) => parseField(path, value).success)).toEqual([]);
  });
});
