import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Card } from '@/components/base/card';
import { Icon } from '@/components/base/icon';
import { SectionLabel } from '@/components/base/section-label';
import { Touchable } from '@/components/base/touchable';
import { listDates } from '@/domain/calendar';
import { addDaysToDate } from '@/domain/time/local-date';
import { DAYS_PER_WEEK } from '@/domain/time/units';
import { useFormatter } from '@/hooks/use-formatter';
import { useAppNavigation } from '@/navigation/use-app-navigation';
import type { HabitOverview } from '@/store/habit-selectors';

import { DayCell } from './day-cell';
import { useDayEditor } from './use-day-editor';

export function WeekStrip({ overview }: { overview: HabitOverview }): ReactElement {
  const { habit, today } = overview;
  const navigation = useAppNavigation();
  const { formatDatePart } = useFormatter();
  const openDayEditor = useDayEditor(habit.id);

  return (
    <Card className="px-4 pb-3.5">
      <SectionLabel label="Last 7 days">
        <Touchable
          aria-label="Calendar"
          onPress={() => navigation.navigate('Calendar', { habitId: habit.id })}
          className="min-h-11 flex-row items-center gap-1 pl-4"
        >
          <AppText variant="dataStrong" color="link">
            Calendar
          </AppText>
          <Icon name="chevron-right" size={16} color="link" />
        </Touchable>
      </SectionLabel>
      <View className="-mx-0.5 flex-row">
        {listDates(addDaysToDate(today, 1 - DAYS_PER_WEEK), DAYS_PER_WEEK).map((date) => (
          <DayCell
            key={date}
            overview={overview}
            date={date}
            text={formatDatePart(date, 'narrowWeekday')}
            onPress={openDayEditor}
          />
        ))}
      </View>
    </Card>
  );
}
