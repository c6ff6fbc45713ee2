import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { useIsContentVisible } from '@/hooks/use-is-content-visible';

/** A Pressable with the button role and the app's pressed and disabled states. */
export function Touchable({ className = '', ...pressableProps }: PressableProps): ReactElement {
  // A hardware keyboard could otherwise activate a control under the lock screen.
  const isContentVisible = useIsContentVisible();
  return (
    <Pressable
      role="button"
      tabIndex={isContentVisible ? undefined : -1}
      className={`active:opacity-60 ${pressableProps.disabled ? 'opacity-40' : ''} ${className}`}
      {...pressableProps}
    />
  );
}
