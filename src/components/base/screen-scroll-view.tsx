import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { CONTENT_GAP } from '@/constants/theme';
import { useContentPadding } from '@/hooks/use-content-padding';

export function ScreenScrollView({ hasFooter, children }: { hasFooter?: boolean; children: ReactNode }): ReactElement {
  const contentPadding = useContentPadding(hasFooter);
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...contentPadding, flexGrow: 1, gap: CONTENT_GAP }}
    >
      {children}
    </ScrollView>
  );
}
