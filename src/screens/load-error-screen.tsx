import type { ReactElement } from 'react';

import { RecoveryOptions, type RecoveryOptionsProps } from '@/components/backup/recovery-options';
import { EmptyState } from '@/components/base/empty-state';
import { Screen } from '@/components/base/screen';
import { ScreenScrollView } from '@/components/base/screen-scroll-view';
import { ThemeProvider } from '@/components/base/theme-provider';
import { OverlayProvider } from '@/components/overlay/overlay-provider';
import { AppDataLoadError, type LoadFailureReason } from '@/storage/app-data-load-error';

const EXPLANATIONS: Record<LoadFailureReason, string> = {
  unreadable: "Your phone's storage didn't respond. Trying again often works.",
  damaged: 'Part of it is missing or damaged.',
  newerVersion: 'It was saved by a newer version of Daymark. Update the app to open it.',
  migrationFailed: "It couldn't be converted for this version of Daymark. Check that your phone has free space.",
};

/** Shown when the stored data cannot be loaded, so there is no store and no lock screen. */
export function LoadErrorScreen({ error, repository, onRetry }: RecoveryOptionsProps): ReactElement {
  const reason = error instanceof AppDataLoadError ? error.reason : 'unreadable';
  return (
    <ThemeProvider theme="system">
      <OverlayProvider>
        <Screen>
          <ScreenScrollView>
            <EmptyState
              icon="hard-drive"
              title="We couldn't open your data"
              message={`${EXPLANATIONS[reason]} Nothing has been changed or deleted.`}
            >
              <RecoveryOptions error={error} repository={repository} onRetry={onRetry} />
            </EmptyState>
          </ScreenScrollView>
        </Screen>
      </OverlayProvider>
    </ThemeProvider>
  );
}
