import type { UnknownAction } from '@reduxjs/toolkit';

import { useAppStore } from '@/store/hooks';
import type { RootState } from '@/store/root-reducer';
import { showToast, type ToastContent } from '@/store/ui-slice';

import { useServices } from './use-services';

export type UndoToastText = Omit<ToastContent, 'kind'>;

/** `text` may be a function of the state after `action`. */
type UndoableDispatch = (action: UnknownAction, text: UndoToastText | ((state: RootState) => UndoToastText)) => void;

/** Returns a function that dispatches an undoable action and confirms it with a haptic and a toast that offers Undo. */
export function useUndoableDispatch(): UndoableDispatch {
  const store = useAppStore();
  const { haptics } = useServices();
  return (action, text) => {
    store.dispatch(action);
    store.dispatch(showToast({ ...(typeof text === 'function' ? text(store.getState()) : text), kind: 'undo' }));
    haptics.play('success');
  };
}
