import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '@/constants/theme';

/** Returns the padding of a screen's scrolling content. A tab bar or a footer already clears the bottom safe area. */
export function useContentPadding(hasFooter = false): ViewStyle {
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  return {
    paddingTop: 4,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SCREEN_MARGIN + (hasFooter || hasTabBar ? 0 : insets.bottom),
  };
}
