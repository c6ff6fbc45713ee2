import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Icon } from '@/components/base/icon';
import { Touchable } from '@/components/base/touchable';
import { getDayStatus } from '@/domain/day-status';
import type { LocalDate } from '@/domain/time/local-date';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';
import type { HabitOverview } from '@/store/habit-selectors';

import { getDayStatusStyle } from './day-status-styles';

interface DayCellProps {
  overview: HabitOverview;
  date: LocalDate;
  /** The day of the month or the weekday's initial. */
  text: string;
  onPress: (date: LocalDate) => void;
}

export function DayCell({ overview: { history, today }, date, text, onPress }: DayCellProps): ReactElement {
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  const isFuture = date > today;
  const { label, icon, color, className } = getDayStatusStyle(getDayStatus(history, date, today), history.habit.mode);
  const accessibleName = [formatDate(date, 'long'), date === today && 'today', !isFuture && label]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable aria-label={accessibleName} disabled={isFuture} onPress={() => onPress(date)} className="flex-1 p-0.5">
      <View
        className={`min-h-11 items-center justify-center rounded-xl border ${isFuture ? 'border-solid border-card/0 bg-card/0' : className}`}
        style={date === today && { borderColor: colors.link }}
      >
        <AppText variant="button" color={color} maxFontSizeMultiplier={1.4}>
          {text}
        </AppText>
        <View className="h-3">{!isFuture && <Icon name={icon} size={11} color={color} />}</View>
      </View>
    </Touchable>
  );
}
