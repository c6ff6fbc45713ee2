import type { ReactElement, ReactNode } from 'react';

import { ContentVisibilityContext } from '@/hooks/use-is-content-visible';

export function LockGate({ children }: { children: ReactNode }): ReactElement {
  return <ContentVisibilityContext value>{children}</ContentVisibilityContext>;
}
