import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

import { useIsContentVisible } from './use-is-content-visible';

/** Consumes Android Back while mounted. The handler that was registered last runs first, so the top overlay wins. */
export function useAndroidBack(onBack: () => void): void {
  const isContentVisible = useIsContentVisible();
  const handleBack = useEffectEvent(() => {
    if (isContentVisible) onBack();
    return isContentVisible;
  });

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, []);
}
