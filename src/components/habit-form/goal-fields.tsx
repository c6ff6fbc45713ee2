import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Card } from '@/components/base/card';
import { DateTimeField } from '@/components/base/date-time-field';
import { Notice } from '@/components/base/notice';
import { SegmentedControl } from '@/components/base/segmented-control';
import { TextField } from '@/components/base/text-field';
import { LIMITS } from '@/domain/limits';

import { CostField } from './cost-field';
import type { HabitFormControl } from './habit-form-schema';
import { LimitFields } from './limit-fields';

const MODE_OPTIONS = [
  { value: 'quit', label: 'Quit' },
  { value: 'cutback', label: 'Cut back' },
] as const;

interface GoalFieldsProps {
  control: HabitFormControl;
  /** The limit of the habit being edited. */
  storedLimit?: number | null;
  /** With use logs, choosing Quit starts a new habit from now, so the start cannot be edited. */
  hasUseLogs?: boolean;
  /** With resets, the start is no longer the beginning of the current streak. */
  hasResets?: boolean;
}

export function GoalFields({
  control,
  storedLimit = null,
  hasUseLogs = false,
  hasResets = false,
}: GoalFieldsProps): ReactElement {
  const { field: modeField } = useController({ control, name: 'mode' });
  const isQuit = modeField.value === 'quit';
  const streakStartLabel = isQuit ? 'Clean since' : 'Cutting back since';

  return (
    <Card className="gap-4 p-4">
      <SegmentedControl label="Goal" options={MODE_OPTIONS} value={modeField.value} onChange={modeField.onChange} />
      {!isQuit && <LimitFields control={control} storedLimit={storedLimit} />}
      {isQuit && hasUseLogs ? (
        <Notice text="Your clean time starts when you save. Your time cutting back is kept in the archive." />
      ) : (
        <DateTimeField control={control} name="startAt" label={hasResets ? 'First started' : streakStartLabel} />
      )}
      <CostField control={control} />
      <TextField
        control={control}
        name="reason"
        label="Your reason"
        placeholder="Why does this matter to you?"
        hint="Shown in Craving SOS."
        lengthLimit={LIMITS.reasonLength}
        isOptional
        multiline
      />
    </Card>
  );
}
