import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

/** Hidden from screen readers, which use the overlay's own close button. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      className="absolute inset-0 bg-black/60"
    />
  );
}
