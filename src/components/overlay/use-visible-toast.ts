import { use } from 'react';

import { useIsContentVisible } from '@/hooks/use-is-content-visible';
import { IsUndoSuspendedContext } from '@/hooks/use-overlays';
import { useAppSelector } from '@/store/hooks';
import { selectToast } from '@/store/selectors';
import type { ToastContent } from '@/store/ui-slice';

/** Returns null while the lock screen or an overlay withholds the store's toast. */
export function useVisibleToast(): ToastContent | null {
  const toast = useAppSelector(selectToast);
  const isContentVisible = useIsContentVisible();
  const isUndoSuspended = use(IsUndoSuspendedContext);
  return !isContentVisible || (isUndoSuspended && toast?.kind === 'undo') ? null : toast;
}
