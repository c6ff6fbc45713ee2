import type { ReactElement } from 'react';

import { Screen } from '@/components/base/screen';
import { ScreenHeader } from '@/components/base/screen-header';

export function NewHabitScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="NewHabit" />
    </Screen>
  );
}
