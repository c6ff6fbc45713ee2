import { useEffect } from 'react';

import { useAppDispatch } from '@/store/hooks';
import { beginTask, endTask } from '@/store/ui-slice';

/** Marks the calling component as unfinished work: celebrations wait for it, and unlocking returns to it. */
export function useActiveTask(isActive = true): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (!isActive) return;
    dispatch(beginTask());
    return () => {
      dispatch(endTask());
    };
  }, [isActive, dispatch]);
}
