import type { UnknownAction } from '@reduxjs/toolkit';

import type { ButtonVariant } from '@/components/base/button';
import { useDialog } from '@/hooks/use-dialog';
import { useFormatter } from '@/hooks/use-formatter';
import { useServices } from '@/hooks/use-services';
import { useUndoableDispatch } from '@/hooks/use-undoable-dispatch';
import { readTimestamp } from '@/services/read-timestamp';
import type { HabitOverview } from '@/store/habit-selectors';
import { useAppStore } from '@/store/hooks';
import { rootReducer } from '@/store/root-reducer';
import { selectAppData } from '@/store/selectors';

import { formatEditEffects } from './format-edit-effects';

export interface Confirmation {
  title: string;
  message: string;
  label: string;
  variant?: ButtonVariant;
}

/** Returns a function that applies an undoable edit, first showing its effect when `confirmation` is given. */
export function useApplyEdit(
  overview: HabitOverview,
): (action: UnknownAction, toastTitle: string, confirmation?: Confirmation) => void {
  const { clock } = useServices();
  const store = useAppStore();
  const formatter = useFormatter();
  const openDialog = useDialog();
  const dispatchUndoable = useUndoableDispatch();

  return (action, toastTitle, confirmation) => {
    const applyEdit = (): void => dispatchUndoable(action, { title: toastTitle });
    if (!confirmation) {
      applyEdit();
      return;
    }
    const { title, message, label, variant } = confirmation;
    const editedAppData = selectAppData(rootReducer(store.getState(), action));
    const details = formatEditEffects(overview, { editedAppData, now: readTimestamp(clock) }, formatter);
    openDialog({ title, message, details, actions: [{ label, variant, onPress: applyEdit }] });
  };
}
