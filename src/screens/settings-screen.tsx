import type { ReactElement } from 'react';

import { ListGroup } from '@/components/base/list-group';
import { ListRow } from '@/components/base/list-row';
import { Screen } from '@/components/base/screen';
import { TabHeader } from '@/components/base/screen-header';
import { ScreenScrollView } from '@/components/base/screen-scroll-view';
import { DataRows } from '@/components/settings/data-rows';
import { GeneralRows } from '@/components/settings/general-rows';
import { PreferencesCard } from '@/components/settings/preferences-card';
import { SupportRows } from '@/components/settings/support-rows';
import { useAppNavigation } from '@/navigation/use-app-navigation';

export function SettingsScreen(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScreenScrollView>
        <PreferencesCard />
        <GeneralRows />
        <DataRows />
        <SupportRows />
        <ListGroup>
          <ListRow icon="shield" title="About and privacy" onPress={() => navigation.navigate('About')} />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
