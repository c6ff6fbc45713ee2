import type { ReactElement } from 'react';

import { AppText } from '@/components/base/app-text';

/** The heading above a card. Screen readers can jump to it. */
export function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" variant="label" color="foregroundMuted" className="mt-2 px-0.5">
      {title}
    </AppText>
  );
}
