import { useState, type RefObject } from 'react';
import type { View } from 'react-native';

import { useServices } from '@/hooks/use-services';
import { useAppDispatch } from '@/store/hooks';
import { showToast } from '@/store/ui-slice';

const IMAGE_SIZE = { width: 1080, height: 1350 };

/** Cancelling the share sheet is indistinguishable from success, so only a failure shows a message. */
export function useShareImage(viewRef: RefObject<View | null>): { isSharing: boolean; shareImage: () => void } {
  const { imageSharer } = useServices();
  const dispatch = useAppDispatch();
  const [isSharing, setIsSharing] = useState(false);

  const shareImage = (): void => {
    if (!viewRef.current) return;
    setIsSharing(true);
    imageSharer
      .shareView(viewRef.current, IMAGE_SIZE)
      .catch(() => dispatch(showToast({ kind: 'error', title: "We couldn't share your card", message: 'Try again.' })))
      .finally(() => setIsSharing(false));
  };
  return { isSharing, shareImage };
}
