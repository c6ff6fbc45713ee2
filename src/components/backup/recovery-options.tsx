import { useState, type ReactElement } from 'react';

import { Button } from '@/components/base/button';
import { ListGroup } from '@/components/base/list-group';
import { ListRow } from '@/components/base/list-row';
import { Notice } from '@/components/base/notice';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { AppDataRepository } from '@/storage/app-data-repository';

import { useRecoveryActions } from './use-recovery-actions';

export interface RecoveryOptionsProps {
  /** A new object for each failed load. */
  error: unknown;
  repository: AppDataRepository;
  onRetry: () => void;
}

const RETRY_FAILURE_MESSAGE = "That didn't work. Restart your phone and try again, or choose an option below.";

export function RecoveryOptions({ error, repository, onRetry }: RecoveryOptionsProps): ReactElement {
  const [lastRetry, setLastRetry] = useState<{ error: unknown } | null>(null);
  const isRetrying = lastRetry !== null && lastRetry.error === error;
  const hasRetryFailed = lastRetry !== null && !isRetrying;
  useAnnouncement(hasRetryFailed ? RETRY_FAILURE_MESSAGE : undefined);

  const retryLoad = (): void => {
    setLastRetry({ error });
    onRetry();
  };
  const { runningActionName, exportRawData, restoreBackup, confirmStartOver } = useRecoveryActions(
    repository,
    retryLoad,
  );

  return (
    <>
      {hasRetryFailed && <Notice kind="caution" text={RETRY_FAILURE_MESSAGE} />}
      <Button
        label="Retry"
        icon="refresh-cw"
        isBusy={isRetrying}
        isDisabled={runningActionName !== null}
        onPress={retryLoad}
      />
      <ListGroup>
        <ListRow
          icon="upload"
          title="Export raw data"
          description="All that can still be read, unencrypted"
          isBusy={runningActionName === 'exportRawData'}
          isDisabled={isRetrying}
          onPress={exportRawData}
        />
        <ListRow
          icon="download"
          title="Restore from a backup"
          description="Replaces what is on this phone"
          isBusy={runningActionName === 'restoreBackup'}
          isDisabled={isRetrying}
          onPress={restoreBackup}
        />
        <ListRow
          icon="trash-2"
          title="Start over"
          description="Deletes what is on this phone"
          isBusy={runningActionName === 'startOver'}
          isDisabled={isRetrying}
          onPress={confirmStartOver}
        />
      </ListGroup>
    </>
  );
}
