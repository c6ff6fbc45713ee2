import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_GAP } from '@/constants/theme';
import { useFooterLayout } from '@/hooks/use-footer-layout';

/** Actions pinned below the scrolling content, above the bottom safe area. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const handleLayout = useFooterLayout();
  return (
    <View
      onLayout={handleLayout}
      className="gap-2.5 px-4 pt-2.5"
      style={{ paddingBottom: insets.bottom + CONTENT_GAP }}
    >
      {children}
    </View>
  );
}
