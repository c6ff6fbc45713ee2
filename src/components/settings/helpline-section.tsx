import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { ListGroup } from '@/components/base/list-group';
import type { HelplineRegion } from '@/constants/helplines';

import { HelplineRow } from './helpline-row';

export function HelplineSection({ region, isLocal }: { region: HelplineRegion; isLocal: boolean }): ReactElement {
  return (
    <View className="mt-2 gap-2">
      <AppText role="heading" variant="button" className="px-1">
        {region.name}
      </AppText>
      <ListGroup>
        {region.helplines.map((helpline) => (
          <HelplineRow key={helpline.name} helpline={helpline} isLocal={isLocal} />
        ))}
      </ListGroup>
    </View>
  );
}
