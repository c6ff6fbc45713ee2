import type { Services } from '@/services/services';
import { applyLockEvent } from '@/store/lock-slice';
import type { AppDispatch } from '@/store/root-reducer';

/** Returns `services` with every call that opens a share sheet or file picker reported to the lock. */
export function trackSystemUi(services: Services, dispatch: AppDispatch): Services {
  const { fileExporter, fileImporter, imageSharer } = services;

  async function trackCall<Result>(openSystemUi: () => Promise<Result>): Promise<Result> {
    dispatch(applyLockEvent({ type: 'systemUiOpened' }));
    try {
      return await openSystemUi();
    } finally {
      dispatch(applyLockEvent({ type: 'systemUiClosed' }));
    }
  }

  return {
    ...services,
    fileExporter: { ...fileExporter, shareTextFile: (file) => trackCall(() => fileExporter.shareTextFile(file)) },
    fileImporter: { pickFile: () => trackCall(() => fileImporter.pickFile()) },
    imageSharer: { shareView: (view, size) => trackCall(() => imageSharer.shareView(view, size)) },
  };
}
