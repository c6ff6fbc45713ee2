import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, TextInput, type View } from 'react-native';

/** Leaves the field's label visible above its input. */
const LABEL_CLEARANCE = 48;

interface SheetRefs {
  scrollViewRef: RefObject<BottomSheetScrollViewMethods | null>;
  contentRef: RefObject<View | null>;
}

/** Scrolls a sheet to its focused input. The sheet library only shrinks its viewport when the keyboard opens. */
export function useRevealFocusedInput(): SheetRefs {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_, y) => {
        scrollViewRef.current?.scrollTo({ y: Math.max(0, y - LABEL_CLEARANCE) });
      });
    });
    return () => subscription.remove();
  }, []);

  return { scrollViewRef, contentRef };
}
