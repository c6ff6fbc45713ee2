import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';

/** An uppercase label, with optional `children` at the end of the row. */
export function SectionLabel({ label, children }: { label: string; children?: ReactNode }): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <AppText variant="label" color="foregroundMuted" className="shrink">
        {label}
      </AppText>
      {children}
    </View>
  );
}
