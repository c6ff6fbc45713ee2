import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { BrandMark } from '@/components/base/brand-mark';
import { Notice } from '@/components/base/notice';
import { Screen } from '@/components/base/screen';
import { ScreenHeader } from '@/components/base/screen-header';
import { ScreenScrollView } from '@/components/base/screen-scroll-view';
import { SectionLabel } from '@/components/base/section-label';
import { PrivacyStatement } from '@/components/settings/privacy-statement';
import { DISCLAIMER } from '@/components/settings/support-text';
import { useServices } from '@/hooks/use-services';

export function AboutScreen(): ReactElement {
  const { appVersion } = useServices();
  return (
    <Screen>
      <ScreenHeader title="About" />
      <ScreenScrollView>
        <View className="items-center gap-1 pb-3 pt-4">
          <BrandMark width={84} />
          <AppText variant="title" className="mt-2">
            Daymark
          </AppText>
          <AppText variant="data" color="foregroundMuted">{`Version ${appVersion}`}</AppText>
        </View>
        <SectionLabel label="Your privacy" />
        <PrivacyStatement />
        <Notice text={`${DISCLAIMER} For advice about your health, talk to a doctor.`} />
      </ScreenScrollView>
    </Screen>
  );
}
