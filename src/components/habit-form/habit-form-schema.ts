import type { Control } from 'react-hook-form';
import * as z from 'zod';

import { amountFieldSchema } from '@/components/records/record-field-schemas';
import { DEFAULT_EMOJI } from '@/constants/habit-presets';
import { HABIT_SWATCHES } from '@/constants/theme';
import type { HabitDetails } from '@/domain/habit-details';
import { habitSchema, type Habit } from '@/domain/schemas';
import type { Timestamp } from '@/domain/time/timestamp';
import type { Formatter } from '@/formatting/formatter';

import { costFieldSchema } from './cost-field-schema';

export interface HabitFormValues extends Pick<
  Habit,
  'name' | 'emoji' | 'color' | 'mode' | 'category' | 'reason' | 'toneOverride'
> {
  dailyLimit: string;
  unitLabel: string;
  dailyCost: string;
  /** Null means the moment of Save. */
  startAt: Timestamp | null;
  isLimitCorrection: boolean;
}

export interface HabitFormOutput {
  details: HabitDetails;
  isLimitCorrection: boolean;
}

export type HabitFormControl = Control<HabitFormValues, unknown, HabitFormOutput>;

const trimmedTextSchema = z.string().trim();
const ignoredTextSchema = z.string().transform(() => null);

export function createHabitFormSchema(
  startAtSchema: z.ZodType<Timestamp, Timestamp | null>,
): z.ZodType<HabitFormOutput, HabitFormValues> {
  const { name, emoji, color, category, reason, toneOverride, unitLabel } = habitSchema.shape;
  const commonSchema = z.object({
    name: trimmedTextSchema.pipe(name),
    emoji,
    color,
    category,
    startAt: startAtSchema,
    dailyCost: costFieldSchema,
    reason: trimmedTextSchema.pipe(reason),
    toneOverride,
    isLimitCorrection: z.boolean(),
  });
  return z
    .discriminatedUnion('mode', [
      commonSchema.extend({ mode: z.literal('quit'), dailyLimit: ignoredTextSchema, unitLabel: ignoredTextSchema }),
      commonSchema.extend({
        mode: z.literal('cutback'),
        dailyLimit: amountFieldSchema,
        unitLabel: trimmedTextSchema.pipe(unitLabel.unwrap()),
      }),
    ])
    .transform(({ isLimitCorrection, ...details }) => ({ details, isLimitCorrection }));
}

export const NEW_HABIT_VALUES: HabitFormValues = {
  name: '',
  emoji: DEFAULT_EMOJI,
  color: HABIT_SWATCHES[0].color,
  mode: 'quit',
  dailyLimit: '',
  unitLabel: '',
  category: 'other',
  startAt: null,
  dailyCost: '',
  reason: '',
  toneOverride: null,
  isLimitCorrection: false,
};

export function convertToFormValues(habit: Habit, { formatMoneyInput }: Formatter): HabitFormValues {
  const { name, emoji, color, mode, category, startAt, reason, toneOverride } = habit;
  return {
    name,
    emoji,
    color,
    mode,
    category,
    startAt,
    reason,
    toneOverride,
    dailyLimit: habit.dailyLimit?.toString() ?? '',
    unitLabel: habit.unitLabel ?? '',
    dailyCost: habit.dailyCost === null ? '' : formatMoneyInput(habit.dailyCost),
    isLimitCorrection: false,
  };
}
