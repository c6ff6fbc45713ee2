import { useState, type ReactElement, type ReactNode } from 'react';

import { SetFootersContext, type Footer } from '@/hooks/use-footer-layout';

import { OverlayProvider } from './overlay-provider';
import { ToastHost } from './toast-host';

/** Provides overlays, with the toast above them. It tracks pinned footers, so that Undo never covers their buttons. */
export function OverlayAndToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [footers, setFooters] = useState<Footer[]>([]);
  const footerHeight = Math.max(0, ...footers.map(({ height }) => height));
  return (
    <SetFootersContext value={setFooters}>
      <OverlayProvider topLayer={<ToastHost footerHeight={footerHeight} />}>{children}</OverlayProvider>
    </SetFootersContext>
  );
}
