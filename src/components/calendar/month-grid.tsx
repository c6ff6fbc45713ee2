import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { getMonthStart, listMonthWeeks } from '@/domain/calendar';
import type { LocalDate } from '@/domain/time/local-date';
import { useFormatter } from '@/hooks/use-formatter';
import type { HabitOverview } from '@/store/habit-selectors';
import { useAppSelector } from '@/store/hooks';
import { selectLocale } from '@/store/selectors';

import { DayCell } from './day-cell';

interface MonthGridProps {
  overview: HabitOverview;
  monthStart: LocalDate;
  onDayPress: (date: LocalDate) => void;
}

export function MonthGrid({ overview, monthStart, onDayPress }: MonthGridProps): ReactElement {
  const { formatDatePart } = useFormatter();
  const weeks = listMonthWeeks(monthStart, useAppSelector(selectLocale).firstWeekdayIndex);

  return (
    <View>
      <View aria-hidden className="flex-row pb-1.5">
        {weeks[0]?.map((date) => (
          <AppText
            key={date}
            variant="label"
            color="foregroundMuted"
            maxFontSizeMultiplier={1.4}
            className="flex-1 text-center"
          >
            {formatDatePart(date, 'narrowWeekday')}
          </AppText>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} className="flex-row">
          {week.map((date) =>
            getMonthStart(date) === monthStart ? (
              <DayCell
                key={date}
                overview={overview}
                date={date}
                text={String(Number(date.slice(8)))}
                onPress={onDayPress}
              />
            ) : (
              <View key={date} className="flex-1 p-0.5" />
            ),
          )}
        </View>
      ))}
    </View>
  );
}
