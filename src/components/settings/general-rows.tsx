import type { ReactElement } from 'react';

import { ListGroup } from '@/components/base/list-group';
import { ListRow } from '@/components/base/list-row';
import { useAppNavigation } from '@/navigation/use-app-navigation';
import { useAppSelector } from '@/store/hooks';
import { selectArchivedHabits, selectSettings } from '@/store/selectors';

import { LockRow } from './lock-row';

export function GeneralRows(): ReactElement {
  const navigation = useAppNavigation();
  const { currency } = useAppSelector(selectSettings);
  const archivedCount = useAppSelector(selectArchivedHabits).length;
  return (
    <ListGroup>
      <LockRow />
      <ListRow icon="dollar-sign" title="Currency" value={currency} onPress={() => navigation.navigate('Currency')} />
      <ListRow
        icon="archive"
        title="Archived habits"
        value={archivedCount > 0 ? String(archivedCount) : 'None'}
        onPress={() => navigation.navigate('ArchivedHabits')}
      />
    </ListGroup>
  );
}
