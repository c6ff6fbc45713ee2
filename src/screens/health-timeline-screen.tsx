import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/base/notice';
import { Screen } from '@/components/base/screen';
import { ScreenHeader } from '@/components/base/screen-header';
import { ScreenScrollView } from '@/components/base/screen-scroll-view';
import { HealthPointList } from '@/components/health/health-point-list';
import { MilestoneList } from '@/components/milestone/milestone-list';
import { ALCOHOL_WARNING } from '@/constants/alcohol-warning';
import type { HabitCategory } from '@/domain/schemas';
import type { HabitScreenProps } from '@/navigation/routes';

const CATEGORY_NOTES: Record<HabitCategory, string> = {
  nicotine: 'These figures are for stopping smoking.',
  alcohol: "Everyone's body is different.",
  cannabis: "Everyone's body is different.",
  other: 'Health points exist for nicotine, alcohol and cannabis, so this habit shows its milestones.',
};

export function HealthTimelineScreen({ overview }: HabitScreenProps<'HealthTimeline'>): ReactElement {
  const { habit, summary } = overview;
  return (
    <Screen isGold={summary.isConquered}>
      <ScreenHeader title="Health timeline" />
      <ScreenScrollView>
        {habit.category === 'alcohol' && (
          // The notice is translucent, and its amber turns grey over the blue of the screen's gradient.
          <View className="rounded-control bg-card">
            <Notice kind="caution" text={ALCOHOL_WARNING} />
          </View>
        )}
        <Notice text={`General information, not medical advice. ${CATEGORY_NOTES[habit.category]}`} />
        {habit.category === 'other' ? <MilestoneList summary={summary} /> : <HealthPointList overview={overview} />}
      </ScreenScrollView>
    </Screen>
  );
}
