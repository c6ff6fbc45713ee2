import * as z from 'zod';

import type { IntegrityRule, IntegrityViolation } from '@/domain/app-data-integrity';
import { COLLECTION_NAMES, habitSchema, type AppData, type CollectionName } from '@/domain/schemas';
import type { UnvalidatedData } from '@/storage/migrations';

type KeysOfUnion<Union> = Union extends unknown ? keyof Union : never;
type FieldName = KeysOfUnion<AppData[CollectionName][number] | AppData['settings']>;

const RECORD_LABELS: Record<CollectionName, string> = {
  habits: 'habit',
  resets: 'reset',
  useLogs: 'logged use',
  dayOverrides: 'calendar edit',
  urges: 'urge',
  journalEntries: 'journal note',
  milestonesSeen: 'milestone',
  triggerTags: 'trigger tag',
};

const FIELD_LABELS: Record<string, string> = {
  id: 'ID',
  name: 'name',
  emoji: 'emoji',
  color: 'colour',
  mode: 'goal',
  dailyLimit: 'daily limit',
  previousLimits: 'earlier limits',
  unitLabel: 'unit',
  category: 'category',
  startAt: 'start date',
  dailyCost: 'daily cost',
  reason: 'reason',
  toneOverride: 'support tone',
  archived: 'archive status',
  createdAt: 'creation date',
  updatedAt: 'last edit date',
  habitId: 'habit ID',
  at: 'date',
  triggers: 'trigger tags',
  note: 'note',
  source: 'source',
  amount: 'amount',
  date: 'date',
  status: 'status',
  intensity: 'intensity',
  passed: 'outcome',
  viaSos: 'SOS status',
  text: 'text',
  milestoneKey: 'length',
  seenAt: 'date',
  label: 'name',
  builtIn: 'built-in status',
  tone: 'support tone',
  theme: 'theme',
  lockEnabled: 'lock',
  currency: 'currency',
  schemaVersion: 'version',
} satisfies Record<FieldName, string>;

const RULE_MESSAGES: Record<IntegrityRule, string> = {
  uniqueKey: 'It is a duplicate of an earlier one.',
  habitExists: 'It belongs to a habit that isn’t in the file.',
  cutbackHasLimit: 'It is a cut-back habit with no daily limit.',
  cutbackHasUnit: 'It is a cut-back habit with no unit.',
  resetNotBeforeStart: 'It is dated before the habit started.',
  useLogOnCutback: 'Only a cut-back habit can have logged uses.',
};

const TYPE_MESSAGES: Record<string, string> = {
  string: 'It must be text.',
  number: 'It must be a number.',
  int: 'It must be a whole number.',
  boolean: 'It must be true or false.',
  array: 'It must be a list.',
};

const FORMAT_MESSAGES: Record<string, string> = {
  date: 'It must be a real date, written like 2027-01-31.',
  datetime: 'It must be a real date and time, written like 2027-01-31T18:30:00+01:00.',
};

const UNKNOWN_VALUE_MESSAGE = 'It holds a value that Daymark doesn’t recognise.';

const habitIdentitySchema = z.object({ id: z.string(), name: habitSchema.shape.name });
const habitReferenceSchema = z.object({ habitId: z.string() });

function getRecords(data: UnvalidatedData, collectionName: CollectionName): unknown[] {
  const records = data[collectionName];
  return Array.isArray(records) ? records : [];
}

/** Returns the name of the habit that `record` is or refers to. Either may be malformed. */
function findHabitName(data: UnvalidatedData, record: unknown): string | undefined {
  const habitId = habitReferenceSchema.safeParse(record).data?.habitId;
  if (habitId === undefined) return habitIdentitySchema.safeParse(record).data?.name;
  return getRecords(data, 'habits')
    .map((habit) => habitIdentitySchema.safeParse(habit).data)
    .find((habit) => habit?.id === habitId)?.name;
}

/** Returns, for example, `reset 2 (Vaping)`. */
function describeRecord(data: UnvalidatedData, collectionName: CollectionName, recordIndex: number): string {
  const description = `${RECORD_LABELS[collectionName]} ${recordIndex + 1}`;
  const habitName = findHabitName(data, getRecords(data, collectionName)[recordIndex]);
  return habitName === undefined ? description : `${description} (${habitName})`;
}

function describeField(fieldName: PropertyKey | undefined, owner: string): string {
  const label = FIELD_LABELS[String(fieldName)];
  return label === undefined ? owner : `the ${label} of ${owner}`;
}

function describePath(data: UnvalidatedData, path: readonly PropertyKey[]): string {
  const collectionName = COLLECTION_NAMES.find((name) => name === path[0]);
  if (collectionName === undefined) return describeField(path[1], 'its settings');

  const [, recordIndex, fieldName] = path;
  if (typeof recordIndex !== 'number') return `its list of ${RECORD_LABELS[collectionName]}s`;
  return describeField(fieldName, describeRecord(data, collectionName, recordIndex));
}

function formatRecordError(location: string, explanation: string): string {
  return `This backup has a problem with ${location}. ${explanation}`;
}

/** A Zod error map. It replaces the technical default wherever the schema has no message of its own. */
export function getIssueMessage(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined) return 'It is missing.';
  switch (issue.code) {
    case 'too_big':
      return `It can’t be more than ${issue.maximum}.`;
    case 'too_small':
      return `It can’t be less than ${issue.minimum}.`;
    case 'invalid_value':
      return `It must be ${issue.values.map((value) => `“${String(value)}”`).join(' or ')}.`;
    case 'invalid_type':
      return TYPE_MESSAGES[issue.expected] ?? UNKNOWN_VALUE_MESSAGE;
    case 'invalid_format':
      return FORMAT_MESSAGES[issue.format] ?? UNKNOWN_VALUE_MESSAGE;
    default:
      return UNKNOWN_VALUE_MESSAGE;
  }
}

/** `issue` must come from parsing `data` with `getIssueMessage`. */
export function describeSchemaIssue(data: UnvalidatedData, issue: z.core.$ZodIssue): string {
  return formatRecordError(describePath(data, issue.path), issue.message);
}

export function describeIntegrityViolation(appData: AppData, violation: IntegrityViolation): string {
  const record = describeRecord(appData, violation.collectionName, violation.recordIndex);
  return formatRecordError(record, RULE_MESSAGES[violation.rule]);
}
