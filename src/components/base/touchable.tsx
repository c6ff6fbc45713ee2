import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** A Pressable with the button role and the app's pressed and disabled states. */
export function Touchable({ className = '', ...pressableProps }: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={`active:opacity-60 ${pressableProps.disabled ? 'opacity-40' : ''} ${className}`}
      {...pressableProps}
    />
  );
}
