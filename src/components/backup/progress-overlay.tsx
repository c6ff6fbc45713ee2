import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Card } from '@/components/base/card';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';

/** Blocks all input, so that nothing is edited while the data is being replaced. */
export function ProgressOverlay({ label }: { label: string }): ReactElement {
  const { colors } = useTheme();
  useAndroidBack(() => undefined);
  useAnnouncement(label);
  return (
    <View className="flex-1 items-center justify-center bg-black/60 px-5">
      <Card accessible role="progressbar" aria-label={label} className="items-center gap-4 px-8 py-7">
        <ActivityIndicator aria-hidden size="large" color={colors.link} />
        <AppText variant="button" className="text-center">
          {label}
        </AppText>
      </Card>
    </View>
  );
}
