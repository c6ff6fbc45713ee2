import type { ReactElement } from 'react';

import { Screen } from '@/components/base/screen';
import { ScreenHeader } from '@/components/base/screen-header';
import { ScreenScrollView } from '@/components/base/screen-scroll-view';
import { MilestoneList } from '@/components/milestone/milestone-list';
import type { HabitScreenProps } from '@/navigation/routes';

export function MilestonesScreen({ overview: { summary } }: HabitScreenProps<'Milestones'>): ReactElement {
  return (
    <Screen isGold={summary.isConquered}>
      <ScreenHeader title="Milestones" />
      <ScreenScrollView>
        <MilestoneList summary={summary} />
      </ScreenScrollView>
    </Screen>
  );
}
