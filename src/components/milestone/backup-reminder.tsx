import type { ReactElement } from 'react';

import { useDataActions } from '@/components/backup/use-data-actions';
import { ListGroup } from '@/components/base/list-group';
import { ListRow } from '@/components/base/list-row';

export function BackupReminder(): ReactElement {
  const { runningActionName, startAction } = useDataActions();
  return (
    <ListGroup>
      <ListRow
        icon="upload"
        title="Export a backup"
        description="Your history lives only on this phone. The file isn't encrypted."
        isBusy={runningActionName !== null}
        onPress={() => startAction('exportBackup')}
      />
    </ListGroup>
  );
}
