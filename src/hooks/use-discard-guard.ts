import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useDiscardDialog } from './use-dialog';

/**
 * Asks before the screen is left while `isDirty`, whether by button, gesture or Android Back.
 * Returns a function to call before navigating away after a save or a deletion.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardDialog();
  const isRemovalAllowedRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    if (isRemovalAllowedRef.current) leaveScreen();
    else confirmDiscard(leaveScreen);
  });

  return () => {
    isRemovalAllowedRef.current = true;
  };
}
