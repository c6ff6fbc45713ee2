import type { ReactElement } from 'react';

import { Screen } from '@/components/base/screen';
import { ScreenHeader } from '@/components/base/screen-header';

export function SosScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Sos" />
    </Screen>
  );
}
