import type { ReactElement } from 'react';

import { AppearanceFields } from '@/components/habit-form/appearance-fields';
import { GoalFields } from '@/components/habit-form/goal-fields';
import { HabitFormLayout } from '@/components/habit-form/habit-form-layout';
import { PresetPicker } from '@/components/habit-form/preset-picker';
import { SupportFields } from '@/components/habit-form/support-fields';
import { useHabitForm } from '@/components/habit-form/use-habit-form';
import { createHabit } from '@/domain/habit-details';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useServices } from '@/hooks/use-services';
import { useSubmitOnce } from '@/hooks/use-submit-once';
import type { RootScreenProps } from '@/navigation/routes';
import { readTimestamp } from '@/services/read-timestamp';
import { addHabit } from '@/store/data-slice';
import { useAppDispatch } from '@/store/hooks';

export function NewHabitScreen({ navigation }: RootScreenProps<'NewHabit'>): ReactElement {
  const { clock, createId, haptics } = useServices();
  const dispatch = useAppDispatch();
  const form = useHabitForm();
  const { control, handleSubmit, formState } = form;
  const allowLeaving = useDiscardGuard(formState.isDirty);

  const saveHabit = useSubmitOnce(handleSubmit, ({ details }) => {
    const habit = createHabit(details, createId(), readTimestamp(clock));
    dispatch(addHabit({ habit }));
    haptics.play('success');
    allowLeaving();
    navigation.replace('HabitDetail', { habitId: habit.id });
  });

  return (
    <HabitFormLayout title="New habit" control={control} onSave={saveHabit}>
      <PresetPicker form={form} />
      <AppearanceFields control={control} />
      <GoalFields control={control} />
      <SupportFields control={control} />
    </HabitFormLayout>
  );
}
