import { useRef, useState } from 'react';

import type { DialogContent } from '@/components/overlay/dialog';
import { useDialog } from '@/hooks/use-dialog';

export interface Task {
  run: () => Promise<void>;
  /** Shown when `run` rejects. */
  failureDialog: DialogContent;
}

interface ExclusiveTask<Name> {
  runningTaskName: Name | null;
  /** Does nothing while another task is running. */
  startTask: (name: Name, task: Task) => void;
}

export function useExclusiveTask<Name extends string>(): ExclusiveTask<Name> {
  const openDialog = useDialog();
  const [runningTaskName, setRunningTaskName] = useState<Name | null>(null);
  // A second tap can arrive before the state has rendered.
  const isRunningRef = useRef(false);

  const startTask = (name: Name, { run, failureDialog }: Task): void => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setRunningTaskName(name);
    // The timeout lets the progress indicator render before serialisation blocks the JavaScript thread.
    setTimeout(() => {
      run()
        .catch(() => openDialog(failureDialog))
        .finally(() => {
          isRunningRef.current = false;
          setRunningTaskName(null);
        });
    }, 0);
  };

  return { runningTaskName, startTask };
}
