import type { ReactElement } from 'react';

import { Screen } from '@/components/base/screen';
import { ScreenHeader } from '@/components/base/screen-header';

export function JournalScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Journal" />
    </Screen>
  );
}
