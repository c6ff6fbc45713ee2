import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut, ReduceMotion } from 'react-native-reanimated';

import {
  HasOpenOverlayContext,
  IsUndoSuspendedContext,
  OpenOverlayContext,
  type OpenOverlay,
} from '@/hooks/use-overlays';

// A fade is the calm alternative to movement, so it also runs under Reduce Motion.
const ENTERING = FadeIn.duration(180).reduceMotion(ReduceMotion.Never);
const EXITING = FadeOut.duration(150).reduceMotion(ReduceMotion.Never);

interface Overlay {
  name: string;
  element: ReactElement;
  shouldAllowUndo: boolean;
}

interface OverlayProviderProps {
  children: ReactNode;
  /** Rendered above every overlay. */
  topLayer?: ReactNode;
}

/**
 * Renders sheets and dialogs as a stack inside the React tree. A native modal would draw above the lock screen.
 * Only the top layer of the stack is exposed to screen readers.
 */
export function OverlayProvider({ children, topLayer }: OverlayProviderProps): ReactElement {
  const [overlays, setOverlays] = useState<Overlay[]>([]);

  const openOverlay: OpenOverlay = (name, render, options) => {
    Keyboard.dismiss();
    const element = render(() => setOverlays((current) => current.filter((overlay) => overlay.name !== name)));
    setOverlays((current) =>
      current.some((overlay) => overlay.name === name)
        ? current
        : [...current, { name, element, shouldAllowUndo: options?.shouldAllowUndo ?? false }],
    );
  };

  return (
    <OpenOverlayContext value={openOverlay}>
      <HasOpenOverlayContext value={overlays.length > 0}>
        <IsUndoSuspendedContext value={overlays.some(({ shouldAllowUndo }) => !shouldAllowUndo)}>
          <View aria-hidden={overlays.length > 0} collapsable={false} className="flex-1">
            {children}
          </View>
          {overlays.map(({ name, element }, index) => (
            <Animated.View
              key={name}
              aria-hidden={index < overlays.length - 1}
              entering={ENTERING}
              exiting={EXITING}
              style={StyleSheet.absoluteFill}
            >
              {element}
            </Animated.View>
          ))}
          {topLayer}
        </IsUndoSuspendedContext>
      </HasOpenOverlayContext>
    </OpenOverlayContext>
  );
}
