import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '@/components/base/button';
import { EmptyState } from '@/components/base/empty-state';
import { Screen } from '@/components/base/screen';
import { ScreenScrollView } from '@/components/base/screen-scroll-view';

/** Shown after a render error. It is outside the lock, so it must not show the error's text or any record. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          icon="tool"
          title="Something went wrong"
          message="Daymark couldn't show that screen. Your habits and history haven't been changed."
        >
          <Button label="Back to Home" onPress={() => resetErrorBoundary()} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
