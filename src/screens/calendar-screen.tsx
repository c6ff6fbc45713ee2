import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/base/app-text';
import { Screen } from '@/components/base/screen';
import { ScreenHeader } from '@/components/base/screen-header';
import { ScreenScrollView } from '@/components/base/screen-scroll-view';
import { Heatmap } from '@/components/calendar/heatmap';
import { MonthCard } from '@/components/calendar/month-card';
import { MonthTotals } from '@/components/calendar/month-totals';
import { getMonthStart } from '@/domain/calendar';
import type { HabitScreenProps } from '@/navigation/routes';

export function CalendarScreen({ overview }: HabitScreenProps<'Calendar'>): ReactElement {
  const [monthStart, setMonthStart] = useState(getMonthStart(overview.today));
  return (
    <Screen>
      <ScreenHeader title="Calendar" />
      <ScreenScrollView>
        <MonthCard overview={overview} monthStart={monthStart} onMonthChange={setMonthStart} />
        <MonthTotals overview={overview} monthStart={monthStart} />
        <Heatmap overview={overview} />
        <AppText variant="caption" color="foregroundMuted" className="text-center">
          Tap a day to fill it in or correct it.
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
