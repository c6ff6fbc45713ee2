import type { ReactElement } from 'react';

import { Screen } from '@/components/base/screen';
import { useLogUrge } from '@/components/records/use-log-urge';
import { BreathingStep } from '@/components/sos/breathing-step';
import { QuestionStep, type SosAnswer } from '@/components/sos/question-step';
import { useBreathingSession } from '@/components/sos/use-breathing-session';
import { useActiveTask } from '@/hooks/use-active-task';
import { useServices } from '@/hooks/use-services';
import type { HabitScreenProps } from '@/navigation/routes';
import { readTimestamp } from '@/services/read-timestamp';

export function SosScreen({ overview, navigation }: HabitScreenProps<'Sos'>): ReactElement {
  const { habit } = overview;
  const { clock, createId } = useServices();
  const session = useBreathingSession();
  const logUrge = useLogUrge(habit);
  useActiveTask();

  const handleAnswer = (answer: SosAnswer): void => {
    // The second tap of a double tap arrives after the screen has lost focus.
    if (!navigation.isFocused()) return;
    logUrge({ id: createId(), habitId: habit.id, at: readTimestamp(clock), ...answer, note: null, viaSos: true });
    // From Home or a deep link there is no Detail to return to, so it takes this screen's position in the stack.
    const isAboveDetail = navigation.getState().routes.at(-2)?.name === 'HabitDetail';
    if (isAboveDetail) navigation.popTo('HabitDetail', { habitId: habit.id });
    else navigation.replace('HabitDetail', { habitId: habit.id });
  };

  return (
    <Screen>
      {session.isFinished ? (
        <QuestionStep overview={overview} onAnswer={handleAnswer} onBreatheAgain={session.restart} />
      ) : (
        <BreathingStep habit={habit} session={session} />
      )}
    </Screen>
  );
}
