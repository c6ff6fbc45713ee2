import type { ReactElement } from 'react';

import { AppText } from '@/components/base/app-text';
import { ListGroup } from '@/components/base/list-group';
import { ListRow } from '@/components/base/list-row';
import { findHelplineRegion } from '@/constants/helplines';
import { useAppNavigation } from '@/navigation/use-app-navigation';
import { useAppSelector } from '@/store/hooks';
import { selectLocale } from '@/store/selectors';

import { HelplineRow } from './helpline-row';
import { DISCLAIMER, UNLISTED_REGION_ADVICE } from './support-text';

export function SupportRows(): ReactElement {
  const navigation = useAppNavigation();
  const region = findHelplineRegion(useAppSelector(selectLocale).regionCode);
  return (
    <ListGroup>
      {region?.helplines.map((helpline) => (
        <HelplineRow key={helpline.name} helpline={helpline} isLocal />
      ))}
      <ListRow
        icon="globe"
        title="All helplines"
        description={region ? undefined : UNLISTED_REGION_ADVICE}
        onPress={() => navigation.navigate('Helplines')}
      />
      <AppText variant="caption" color="foregroundMuted" className="py-3">
        {DISCLAIMER}
      </AppText>
    </ListGroup>
  );
}
