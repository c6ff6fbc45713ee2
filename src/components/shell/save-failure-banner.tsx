import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/base/app-text';
import { Button } from '@/components/base/button';
import { Icon } from '@/components/base/icon';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useServices } from '@/hooks/use-services';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { saveLatestAppData } from '@/store/persistence-thunks';
import { selectHasSaveFailed } from '@/store/selectors';

const TITLE = "We couldn't save your changes";

/** While the last save has failed, shows a banner above `children`. The banner then takes the top safe area. */
export function SaveFailureBanner({ children }: { children: ReactNode }): ReactElement {
  const dispatch = useAppDispatch();
  const { appLifecycle } = useServices();
  const insets = useSafeAreaInsets();
  const hasSaveFailed = useAppSelector(selectHasSaveFailed);
  useAnnouncement(hasSaveFailed ? TITLE : undefined);

  // The system may end the app in the background, so leaving or returning also retries.
  useEffect(() => {
    if (hasSaveFailed) return appLifecycle.subscribe(() => void dispatch(saveLatestAppData()));
  }, [hasSaveFailed, appLifecycle, dispatch]);

  return (
    <>
      {hasSaveFailed && (
        <View
          role="alert"
          className="flex-row items-center gap-3 border-b border-relapse/40 bg-cardRaised px-4 pb-2"
          style={{ paddingTop: insets.top + 8 }}
        >
          <Icon name="alert-triangle" color="relapse" />
          <View className="flex-1">
            <AppText variant="captionStrong" maxFontSizeMultiplier={1.3}>
              {TITLE}
            </AppText>
            <AppText variant="caption" color="foregroundMuted" maxFontSizeMultiplier={1.3}>
              They stay while the app is open. Check that your phone has free space.
            </AppText>
          </View>
          <Button label="Retry" variant="outlined" isCompact onPress={() => void dispatch(saveLatestAppData())} />
        </View>
      )}
      <SafeAreaInsetsContext value={hasSaveFailed ? { ...insets, top: 0 } : insets}>
        <View className="flex-1">{children}</View>
      </SafeAreaInsetsContext>
    </>
  );
}
