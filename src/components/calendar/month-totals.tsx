import type { ReactElement } from 'react';

import { StatisticRow } from '@/components/base/statistic-row';
import { countDayStatuses, listMonthDates } from '@/domain/calendar';
import type { DayStatus } from '@/domain/day-status';
import type { HabitMode } from '@/domain/schemas';
import type { LocalDate } from '@/domain/time/local-date';
import type { HabitOverview } from '@/store/habit-selectors';

import { getDayStatusStyle } from './day-status-styles';

const TOTAL_STATUSES: Record<HabitMode, DayStatus[]> = {
  quit: ['clean', 'relapse', 'unknown'],
  cutback: ['clean', 'overLimit', 'relapse'],
};

export function MonthTotals({
  overview: { habit, history, today },
  monthStart,
}: {
  overview: HabitOverview;
  monthStart: LocalDate;
}): ReactElement {
  const counts = countDayStatuses(
    history,
    listMonthDates(monthStart).filter((date) => date <= today),
    today,
  );
  const statistics = TOTAL_STATUSES[habit.mode].map((status) => {
    const { label, color } = getDayStatusStyle(status, habit.mode);
    return { label, color, value: String(counts[status]) };
  });
  return <StatisticRow statistics={statistics} />;
}
