import type { ReactElement } from 'react';

import { AppearanceFields } from '@/components/habit-form/appearance-fields';
import { GoalFields } from '@/components/habit-form/goal-fields';
import { HabitFormLayout } from '@/components/habit-form/habit-form-layout';
import { HabitRemovalActions } from '@/components/habit-form/habit-removal-actions';
import { SupportFields } from '@/components/habit-form/support-fields';
import { useHabitForm } from '@/components/habit-form/use-habit-form';
import { useSaveHabitEdit } from '@/components/habit-form/use-save-habit-edit';
import { hasUseLogs } from '@/domain/habit-history';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useServices } from '@/hooks/use-services';
import type { HabitScreenProps } from '@/navigation/routes';

export function EditHabitScreen({ overview, navigation }: HabitScreenProps<'EditHabit'>): ReactElement {
  const { habit, history } = overview;
  const { haptics } = useServices();
  const { control, handleSubmit, formState } = useHabitForm(history);
  const allowLeaving = useDiscardGuard(formState.isDirty);

  const saveEdit = useSaveHabitEdit(overview, (habitId) => {
    haptics.play('success');
    allowLeaving();
    navigation.popTo('HabitDetail', { habitId });
  });

  // The second tap of a double tap arrives after the screen has lost focus.
  const submitForm = handleSubmit((output) => navigation.isFocused() && saveEdit(output));

  const leaveHabit = (): void => {
    allowLeaving();
    navigation.popToTop();
  };

  return (
    <HabitFormLayout title="Edit habit" control={control} onSave={() => void submitForm()}>
      <AppearanceFields control={control} />
      <GoalFields
        control={control}
        storedLimit={habit.dailyLimit}
        hasUseLogs={hasUseLogs(history)}
        hasResets={history.resets.length > 0}
      />
      <SupportFields control={control} />
      <HabitRemovalActions habit={habit} isDirty={formState.isDirty} onLeave={leaveHabit} />
    </HabitFormLayout>
  );
}
