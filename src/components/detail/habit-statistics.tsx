import type { ReactElement } from 'react';

import { AppText } from '@/components/base/app-text';
import { StatisticRow, type Statistic } from '@/components/base/statistic-row';
import { getGradeColor } from '@/components/habit/grade-badge';
import { FIRST_DAY_GRADE_CAPTION, formatGrade, formatSpokenGrade } from '@/formatting/habit-text';
import { useDialog } from '@/hooks/use-dialog';
import { useFormatter } from '@/hooks/use-formatter';
import { useServices } from '@/hooks/use-services';
import { useAppNavigation } from '@/navigation/use-app-navigation';
import { readTimestamp } from '@/services/read-timestamp';
import type { HabitOverview } from '@/store/habit-selectors';

import { explainGrade, explainMoney } from './figure-explanations';

function getCaption({ habit, summary }: HabitOverview): string | null {
  if (summary.gradeInputs.trackedDayCount === 0) return FIRST_DAY_GRADE_CAPTION;
  return summary.usage && habit.dailyCost !== null ? 'You save the part of your limit that you leave unused.' : null;
}

export function HabitStatistics({ overview }: { overview: HabitOverview }): ReactElement {
  const { habit, summary } = overview;
  const { clock } = useServices();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const openDialog = useDialog();
  const caption = getCaption(overview);
  const addCostAction = {
    label: 'Add a daily cost',
    onPress: () => navigation.navigate('EditHabit', { habitId: habit.id }),
  };

  const grade: Statistic = {
    label: 'Grade',
    value: formatGrade(summary.grade),
    color: getGradeColor(summary),
    accessibilityLabel: formatSpokenGrade(summary.grade),
    onPress: () => openDialog(explainGrade(overview, readTimestamp(clock), formatter)),
  };
  const money: Statistic = {
    label: 'Saved',
    value: formatter.formatMoney(summary.moneySavedCents),
    color: habit.dailyCost === null ? 'foregroundMuted' : 'foreground',
    onPress: () =>
      openDialog({ ...explainMoney(overview, formatter), actions: habit.dailyCost === null ? [addCostAction] : [] }),
  };
  const bestStreak: Statistic = {
    label: 'Best',
    value: formatter.formatDayCount(summary.bestStreakDayCount),
    accessibilityLabel: `Best streak: ${formatter.formatCount(summary.bestStreakDayCount, 'day')}`,
  };
  const averageAmount = summary.usage?.averageDailyAmount ?? null;
  const averageUse: Statistic = {
    label: 'Daily avg',
    value: averageAmount === null ? '–' : formatter.formatNumber(averageAmount),
    accessibilityLabel: `Average use: ${averageAmount === null ? 'none yet' : `${formatter.formatNumber(averageAmount)} a day`}`,
  };

  return (
    <>
      <StatisticRow statistics={[grade, money, summary.usage ? averageUse : bestStreak]} />
      {caption !== null && (
        <AppText variant="caption" color="foregroundMuted" className="-mt-1 text-center">
          {caption}
        </AppText>
      )}
    </>
  );
}
