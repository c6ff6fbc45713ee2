import { useState, type ReactElement, type ReactNode } from 'react';

import { ReportFooterHeightContext, type ReportFooterHeight } from '@/hooks/use-footer-layout';

import { OverlayProvider } from './overlay-provider';
import { ToastHost } from './toast-host';

/** Provides overlays, with the toast above them. It tracks pinned footers, so that Undo never covers their buttons. */
export function OverlayAndToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [footerHeights, setFooterHeights] = useState<Record<string, number>>({});
  const reportFooterHeight: ReportFooterHeight = (footerId, height) =>
    setFooterHeights(({ [footerId]: _, ...otherHeights }) =>
      height === null ? otherHeights : { ...otherHeights, [footerId]: height },
    );

  return (
    <ReportFooterHeightContext value={reportFooterHeight}>
      <OverlayProvider topLayer={<ToastHost footerHeight={Math.max(0, ...Object.values(footerHeights))} />}>
        {children}
      </OverlayProvider>
    </ReportFooterHeightContext>
  );
}
