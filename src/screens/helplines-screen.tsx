import type { ReactElement } from 'react';

import { Notice } from '@/components/base/notice';
import { Screen } from '@/components/base/screen';
import { ScreenHeader } from '@/components/base/screen-header';
import { ScreenScrollView } from '@/components/base/screen-scroll-view';
import { HelplineSection } from '@/components/settings/helpline-section';
import { UNLISTED_REGION_ADVICE } from '@/components/settings/support-text';
import { findHelplineRegion, HELPLINE_REGIONS } from '@/constants/helplines';
import { useAppSelector } from '@/store/hooks';
import { selectLocale } from '@/store/selectors';

const EMERGENCY_ADVICE =
  'In an emergency, call your local emergency number. Each line is for calls from its own country.';

export function HelplinesScreen(): ReactElement {
  const localRegion = findHelplineRegion(useAppSelector(selectLocale).regionCode);
  return (
    <Screen>
      <ScreenHeader title="Helplines" />
      <ScreenScrollView>
        <Notice text={localRegion ? EMERGENCY_ADVICE : UNLISTED_REGION_ADVICE} />
        {localRegion && <HelplineSection region={localRegion} isLocal />}
        {HELPLINE_REGIONS.filter((region) => region !== localRegion).map((region) => (
          <HelplineSection key={region.code} region={region} isLocal={false} />
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
