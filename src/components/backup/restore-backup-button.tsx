import type { ReactElement } from 'react';

import { Button } from '@/components/base/button';

import { useDataActions } from './use-data-actions';

export function RestoreBackupButton(): ReactElement {
  const { runningActionName, startAction } = useDataActions();
  return (
    <Button
      label="Restore from a backup"
      variant="link"
      isBusy={runningActionName !== null}
      onPress={() => startAction('importBackup')}
    />
  );
}
