import * as z from 'zod';

import { LIMITS } from './limits';
import { countCodePoints, isSingleEmoji } from './text';

// Custom messages are shown to users, beside form fields and in import errors.

export const CURRENT_SCHEMA_VERSION = 1;

function createOptionalTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .refine(
      (text) => text.length <= maxLength || countCodePoints(text) <= maxLength,
      `Use ${maxLength} characters or fewer.`,
    );
}

function createRequiredTextSchema(maxLength: number, emptyMessage: string): z.ZodString {
  return createOptionalTextSchema(maxLength).refine((text) => text.trim() !== '', emptyMessage);
}

const EARLIEST_DATE_MESSAGE = 'Choose a date in 1900 or later.';
const AMOUNT_MESSAGE = `Enter a whole number from 1 to ${LIMITS.amount}.`;
const COST_MESSAGE = `Enter a cost from 0 to ${LIMITS.dailyCost}.`;

const idSchema = z.guid();
const localDateSchema = z.iso.date();
const timestampSchema = z.iso.datetime({ offset: true });
const amountSchema = z.int(AMOUNT_MESSAGE).min(1, AMOUNT_MESSAGE).max(LIMITS.amount, AMOUNT_MESSAGE);
const noteSchema = createOptionalTextSchema(LIMITS.noteLength);
const triggerLabelSchema = createRequiredTextSchema(LIMITS.triggerLabelLength, 'Enter a word or two.');
const toneSchema = z.enum(['encouraging', 'plain', 'tough']);

export const habitSchema = z.object({
  id: idSchema,
  name: createRequiredTextSchema(LIMITS.habitNameLength, 'Enter a name.'),
  emoji: z.string().refine(isSingleEmoji, 'Choose one emoji.'),
  color: z.string().regex(/^#[0-9a-f]{6}$/i, 'Choose a colour.'),
  mode: z.enum(['quit', 'cutback']),
  dailyLimit: amountSchema.nullable(),
  previousLimits: z.array(z.object({ untilDate: localDateSchema, dailyLimit: amountSchema })),
  unitLabel: createRequiredTextSchema(LIMITS.unitLabelLength, 'Say what you count, such as glasses.').nullable(),
  category: z.enum(['nicotine', 'alcohol', 'cannabis', 'other']),
  startAt: timestampSchema.refine((startAt) => startAt >= LIMITS.earliestDate, EARLIEST_DATE_MESSAGE),
  dailyCost: z
    .number()
    .min(0, COST_MESSAGE)
    .max(LIMITS.dailyCost, COST_MESSAGE)
    .refine((cost) => Math.round(cost * 100) / 100 === cost, 'Use at most two decimals.')
    .nullable(),
  reason: createOptionalTextSchema(LIMITS.reasonLength),
  toneOverride: toneSchema.nullable(),
  archived: z.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const habitRecordShape = { id: idSchema, habitId: idSchema, at: timestampSchema };

export const resetSchema = z.object({
  ...habitRecordShape,
  triggers: z.array(triggerLabelSchema).max(LIMITS.triggerCount, `Choose up to ${LIMITS.triggerCount} tags.`),
  note: noteSchema.nullable(),
  source: z.enum(['app', 'shortcut', 'watch', 'calendar']),
});

export const useLogSchema = z.object({ ...habitRecordShape, amount: amountSchema });

export const dayOverrideSchema = z.object({
  habitId: idSchema,
  date: localDateSchema,
  status: z.enum(['clean', 'relapse']),
});

export const urgeSchema = z.object({
  ...habitRecordShape,
  intensity: z.int().min(1).max(LIMITS.intensity),
  passed: z.boolean(),
  note: noteSchema.nullable(),
  viaSos: z.boolean(),
});

export const journalEntrySchema = z.object({
  ...habitRecordShape,
  text: createRequiredTextSchema(LIMITS.journalTextLength, 'Write something first.'),
});

export const milestoneSeenSchema = z.object({
  habitId: idSchema,
  milestoneKey: z.string().regex(/^(1d|3d|1w|2w|1m|3m|6m|[1-9]\d*y)$/),
  seenAt: timestampSchema,
});

export const triggerTagSchema = z.object({ id: idSchema, label: triggerLabelSchema, builtIn: z.boolean() });

export const settingsSchema = z.object({
  tone: toneSchema,
  theme: z.enum(['system', 'light', 'dark']),
  lockEnabled: z.boolean(),
  currency: z.string().regex(/^[A-Z]{3}$/),
  schemaVersion: z.literal(CURRENT_SCHEMA_VERSION),
});

export const appDataSchema = z.object({
  habits: z.array(habitSchema),
  resets: z.array(resetSchema),
  useLogs: z.array(useLogSchema),
  dayOverrides: z.array(dayOverrideSchema),
  urges: z.array(urgeSchema),
  journalEntries: z.array(journalEntrySchema),
  milestonesSeen: z.array(milestoneSeenSchema),
  triggerTags: z.array(triggerTagSchema),
  settings: settingsSchema,
});

export type Habit = z.infer<typeof habitSchema>;
export type HabitMode = Habit['mode'];
export type HabitCategory = Habit['category'];
export type Reset = z.infer<typeof resetSchema>;
export type UseLog = z.infer<typeof useLogSchema>;
export type DayOverride = z.infer<typeof dayOverrideSchema>;
export type Urge = z.infer<typeof urgeSchema>;
export type JournalEntry = z.infer<typeof journalEntrySchema>;
export type MilestoneSeen = z.infer<typeof milestoneSeenSchema>;
export type TriggerTag = z.infer<typeof triggerTagSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type Tone = Settings['tone'];
export type AppData = z.infer<typeof appDataSchema>;
export type CollectionName = Exclude<keyof AppData, 'settings'>;

export const COLLECTION_NAMES = appDataSchema.keyof().exclude(['settings']).options;
