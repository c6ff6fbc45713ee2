import type { ReactElement } from 'react';

import { Screen } from '@/components/base/screen';
import { ScreenHeader } from '@/components/base/screen-header';

export function JournalEntryScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="JournalEntry" />
    </Screen>
  );
}
