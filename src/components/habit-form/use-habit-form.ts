import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { createTimeFieldSchema } from '@/components/records/record-field-schemas';
import type { HabitHistory } from '@/domain/habit-history';
import { useActiveTask } from '@/hooks/use-active-task';
import { useFormatter } from '@/hooks/use-formatter';
import { useServices } from '@/hooks/use-services';
import { readTimestamp } from '@/services/read-timestamp';

import {
  convertToFormValues,
  createHabitFormSchema,
  NEW_HABIT_VALUES,
  type HabitFormOutput,
  type HabitFormValues,
} from './habit-form-schema';

export type HabitForm = UseFormReturn<HabitFormValues, unknown, HabitFormOutput>;

/** Without `history`, the form describes a new habit. */
export function useHabitForm(history?: HabitHistory): HabitForm {
  const { clock } = useServices();
  const formatter = useFormatter();
  useActiveTask();

  const firstResetAt = history?.resets[0]?.at;
  const startAtSchema = createTimeFieldSchema({
    readNow: () => readTimestamp(clock),
    storedAt: history?.habit.startAt,
    maximum: firstResetAt
      ? {
          at: firstResetAt,
          message: `You logged a reset before this (${formatter.formatTimestamp(firstResetAt)}). Start earlier, or delete that reset in the calendar.`,
        }
      : undefined,
  });

  return useForm({
    resolver: zodResolver(createHabitFormSchema(startAtSchema)),
    defaultValues: history ? convertToFormValues(history.habit, formatter) : NEW_HABIT_VALUES,
  });
}
