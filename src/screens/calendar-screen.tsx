import type { ReactElement } from 'react';

import { Screen } from '@/components/base/screen';
import { ScreenHeader } from '@/components/base/screen-header';

export function CalendarScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Calendar" />
    </Screen>
  );
}
