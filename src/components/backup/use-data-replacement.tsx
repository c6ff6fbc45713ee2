import { useRef } from 'react';

import { useDialog } from '@/hooks/use-dialog';
import { useOpenOverlay } from '@/hooks/use-overlays';

import { ProgressOverlay } from './progress-overlay';

/** Returns a function that runs `commit` behind a progress overlay. `commit` must be all or nothing. */
export function useDataReplacement(): (progressLabel: string, commit: () => Promise<void>) => void {
  const openOverlay = useOpenOverlay();
  const openDialog = useDialog();
  const isRunningRef = useRef(false);

  const reportFailure = (): void =>
    openDialog({
      title: "We couldn't save that",
      message: 'Nothing has changed. Check that your phone has free space, then try again.',
    });

  return (progressLabel, commit) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    openOverlay('progress', (close) => {
      commit()
        .catch(reportFailure)
        .finally(() => {
          isRunningRef.current = false;
          close();
        });
      return <ProgressOverlay label={progressLabel} />;
    });
  };
}
