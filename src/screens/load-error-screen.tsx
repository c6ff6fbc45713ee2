import type { ReactElement } from 'react';

import { Button } from '@/components/base/button';
import { EmptyState } from '@/components/base/empty-state';
import { Screen } from '@/components/base/screen';
import { ScreenScrollView } from '@/components/base/screen-scroll-view';
import { ThemeProvider } from '@/components/base/theme-provider';
import type { AppDataRepository } from '@/storage/app-data-repository';

interface LoadErrorScreenProps {
  error: unknown;
  repository: AppDataRepository;
  onRetry: () => void;
}

export function LoadErrorScreen({ onRetry }: LoadErrorScreenProps): ReactElement {
  return (
    <ThemeProvider theme="system">
      <Screen>
        <ScreenScrollView>
          <EmptyState
            icon="hard-drive"
            title="We couldn't open your data"
            message="Nothing has been changed or deleted."
          >
            <Button label="Retry" onPress={onRetry} />
          </EmptyState>
        </ScreenScrollView>
      </Screen>
    </ThemeProvider>
  );
}
