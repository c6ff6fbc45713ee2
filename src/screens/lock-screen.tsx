import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { BrandMark } from '@/components/base/brand-mark';
import { Dial } from '@/components/base/dial';
import { Screen } from '@/components/base/screen';
import { ScreenScrollView } from '@/components/base/screen-scroll-view';
import { UnlockControls } from '@/components/lock/unlock-controls';
import { useInputBlock } from '@/components/lock/use-input-block';
import { BRAND_ACCENT } from '@/constants/theme';
import { useAppSelector } from '@/store/hooks';
import { selectIsLocked } from '@/store/lock-selectors';

/** Also the cover of an unlocked app that is not in the foreground. Nothing on it says what the app is for. */
export function LockScreen(): ReactElement {
  const isLocked = useAppSelector(selectIsLocked);
  const { height } = useWindowDimensions();
  const dialSize = Math.min(212, height * 0.28);
  useInputBlock();

  return (
    <Screen>
      <ScreenScrollView>
        <View className="items-center gap-6" style={{ paddingTop: height * 0.2 }}>
          <Dial size={dialSize} progress={1} color={BRAND_ACCENT} shouldSweep={false}>
            <BrandMark width={dialSize * 0.42} />
          </Dial>
          <AppText role="heading" variant="subtitle" className="text-center">
            {isLocked ? 'Daymark is locked' : 'Daymark'}
          </AppText>
        </View>
        <View className="grow justify-end gap-3">{isLocked && <UnlockControls />}</View>
      </ScreenScrollView>
    </Screen>
  );
}
