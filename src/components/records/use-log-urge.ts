import { getToneMessage } from '@/constants/tone-messages';
import type { Habit, Urge } from '@/domain/schemas';
import { useUndoableDispatch } from '@/hooks/use-undoable-dispatch';
import { logUrge } from '@/store/data-slice';
import { selectHabitTone } from '@/store/habit-selectors';
import { selectUrges } from '@/store/record-selectors';

/** Returns a function that adds an urge and answers with a tone-matched line. */
export function useLogUrge(habit: Habit): (urge: Urge) => void {
  const dispatchUndoable = useUndoableDispatch();
  return (urge) =>
    dispatchUndoable(logUrge({ urge }), (state) => ({
      title: 'Urge logged',
      message: getToneMessage(
        selectHabitTone(state, habit),
        urge.passed ? 'urgePassed' : 'urgeNotPassed',
        selectUrges(state, habit.id).length - 1,
      ),
    }));
}
