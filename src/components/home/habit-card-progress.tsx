import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { NotchedBar } from '@/components/base/notched-bar';
import { useMilestoneProgress } from '@/components/habit/use-milestone-progress';
import { useFormatter } from '@/hooks/use-formatter';
import type { HabitOverview } from '@/store/habit-selectors';

export function HabitCardProgress({
  overview: { habit, summary },
  color,
}: {
  overview: HabitOverview;
  color: string;
}): ReactElement {
  const { formatMoney } = useFormatter();
  const { progress, milestoneText, remainingText } = useMilestoneProgress(summary);
  return (
    <>
      <NotchedBar progress={progress} color={color} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText variant="data" color="foregroundMuted" className="shrink">
          Next: {milestoneText} · {remainingText} to go
        </AppText>
        {habit.dailyCost !== null && <AppText variant="data">{formatMoney(summary.moneySavedCents)} saved</AppText>}
      </View>
    </>
  );
}
