import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Button } from '@/components/base/button';
import { Screen } from '@/components/base/screen';
import { ScreenFooter } from '@/components/base/screen-footer';
import { ScreenHeader } from '@/components/base/screen-header';
import { ScreenScrollView } from '@/components/base/screen-scroll-view';
import { ShareCard } from '@/components/share/share-card';
import { ShareCardPreview } from '@/components/share/share-card-preview';
import { useShareImage } from '@/components/share/use-share-image';
import { useActiveTask } from '@/hooks/use-active-task';
import type { HabitScreenProps } from '@/navigation/routes';

export function ShareCardScreen({ overview }: HabitScreenProps<'ShareCard'>): ReactElement {
  const cardRef = useRef<View>(null);
  const { isSharing, shareImage } = useShareImage(cardRef);
  useActiveTask();

  return (
    <Screen isGold={overview.summary.isConquered}>
      <ScreenHeader title="Share" hasCloseButton />
      <ScreenScrollView hasFooter>
        <View className="grow items-center justify-center gap-3.5">
          <ShareCardPreview>
            <ShareCard ref={cardRef} overview={overview} />
          </ShareCardPreview>
          <AppText variant="caption" color="foregroundMuted" className="text-center">
            Only what you see here is shared.
          </AppText>
        </View>
      </ScreenScrollView>
      <ScreenFooter>
        <Button label="Share image" icon="share" isBusy={isSharing} onPress={shareImage} />
      </ScreenFooter>
    </Screen>
  );
}
