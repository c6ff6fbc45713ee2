import { useEffect, useEffectEvent } from 'react';

import { useHasOpenOverlay } from '@/hooks/use-overlays';
import { useAppNavigation } from '@/navigation/use-app-navigation';
import { useAppSelector } from '@/store/hooks';
import { selectIsLocked } from '@/store/lock-selectors';
import { selectHasActiveTask } from '@/store/selectors';

/** Makes unlocking lead to Home unless work is unfinished. It navigates on locking, so the transition is never seen. */
export function ReturnHomeOnLock(): null {
  const navigation = useAppNavigation();
  const isLocked = useAppSelector(selectIsLocked);
  const hasActiveTask = useAppSelector(selectHasActiveTask);
  const hasOpenOverlay = useHasOpenOverlay();

  const returnHome = useEffectEvent(() => {
    if (hasActiveTask || hasOpenOverlay || !navigation.canGoBack()) return;
    navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  });

  useEffect(() => {
    if (isLocked) returnHome();
  }, [isLocked]);

  return null;
}
