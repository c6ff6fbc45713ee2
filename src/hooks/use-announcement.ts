import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsContentVisible } from './use-is-content-visible';

/** Reads `text` to screen reader users whenever it changes, but never while the content is hidden. */
export function useAnnouncement(text: string | undefined): void {
  const isContentVisible = useIsContentVisible();
  useEffect(() => {
    if (text && isContentVisible) AccessibilityInfo.announceForAccessibility(text);
  }, [text, isContentVisible]);
}
