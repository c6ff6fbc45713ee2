import type { ReactElement } from 'react';

import { useDataActions, type DataActionName } from '@/components/backup/use-data-actions';
import { AppText } from '@/components/base/app-text';
import type { IconName } from '@/components/base/icon';
import { ListGroup } from '@/components/base/list-group';
import { ListRow } from '@/components/base/list-row';

const ROWS: { name: DataActionName; icon: IconName; title: string }[] = [
  { name: 'exportBackup', icon: 'upload', title: 'Export backup' },
  { name: 'importBackup', icon: 'download', title: 'Import backup' },
  { name: 'exportCsv', icon: 'file-text', title: 'Export CSV' },
];

export function DataRows(): ReactElement {
  const { runningActionName, startAction } = useDataActions();
  return (
    <ListGroup>
      {ROWS.map(({ name, icon, title }) => (
        <ListRow
          key={name}
          icon={icon}
          title={title}
          isBusy={runningActionName === name}
          onPress={() => startAction(name)}
        />
      ))}
      <AppText variant="caption" color="foregroundMuted" className="py-3">
        {
          "Your data is only on this phone, and the phone's own backup doesn't include it. Exported files aren't encrypted, so keep them somewhere private."
        }
      </AppText>
    </ListGroup>
  );
}
