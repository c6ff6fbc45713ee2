import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Card } from '@/components/base/card';
import { NotchedBar } from '@/components/base/notched-bar';
import { SectionLabel } from '@/components/base/section-label';
import { LogOneButton } from '@/components/habit/log-one-button';
import type { Usage } from '@/domain/usage';
import { formatAmountOfLimit } from '@/formatting/habit-text';
import { useFormatter } from '@/hooks/use-formatter';
import { useHabitColor } from '@/hooks/use-habit-color';
import { useTheme } from '@/hooks/use-theme';
import type { HabitOverview } from '@/store/habit-selectors';

const MAX_NOTCH_COUNT = 20;

export function TodayUsageCard({ overview, usage }: { overview: HabitOverview; usage: Usage }): ReactElement {
  const { todayAmount, todayLimit, withinLimitDayCount } = usage;
  const { unitLabel } = overview.habit;
  const { colors } = useTheme();
  const { formatCount } = useFormatter();
  const habitColor = useHabitColor(overview);
  const excessAmount = todayAmount - todayLimit;
  const isOverLimit = excessAmount > 0;

  return (
    <Card className="gap-2 p-4">
      <SectionLabel label="Today">
        {isOverLimit && (
          <AppText variant="data" color="overLimit">
            {excessAmount} over your limit
          </AppText>
        )}
        {withinLimitDayCount > 0 && (
          <AppText variant="data" color="clean">
            {formatCount(withinLimitDayCount, 'day')} in a row within limit
          </AppText>
        )}
      </SectionLabel>
      <View className="flex-row items-center gap-3">
        <View
          accessible
          role="group"
          aria-label={`Today: ${formatAmountOfLimit(todayAmount, todayLimit, unitLabel)}`}
          className="flex-1 flex-row items-baseline gap-2"
        >
          <AppText variant="counter" color={isOverLimit ? 'overLimit' : 'foreground'}>
            {todayAmount}
          </AppText>
          <AppText
            variant="counterUnit"
            color="foregroundMuted"
            className="flex-1"
          >{`of ${todayLimit} ${unitLabel}`}</AppText>
        </View>
        <LogOneButton habit={overview.habit} />
      </View>
      <NotchedBar
        progress={todayAmount / todayLimit}
        notchCount={Math.min(todayLimit, MAX_NOTCH_COUNT)}
        color={isOverLimit ? colors.overLimitFill : habitColor}
      />
    </Card>
  );
}
