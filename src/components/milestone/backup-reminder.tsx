import type { ReactElement } from 'react';

import { ListGroup } from '@/components/base/list-group';
import { ListRow } from '@/components/base/list-row';
import { useAppNavigation } from '@/navigation/use-app-navigation';

export function BackupReminder({ onLeave }: { onLeave: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const openSettings = (): void => {
    onLeave();
    navigation.navigate('Tabs', { screen: 'Settings' }, { pop: true });
  };
  return (
    <ListGroup>
      <ListRow
        icon="upload"
        title="Keep a backup"
        description="Your history lives only on this phone."
        onPress={openSettings}
      />
    </ListGroup>
  );
}
