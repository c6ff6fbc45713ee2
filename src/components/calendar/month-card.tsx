import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/base/app-text';
import { Card } from '@/components/base/card';
import { Icon } from '@/components/base/icon';
import { IconButton } from '@/components/base/icon-button';
import { Touchable } from '@/components/base/touchable';
import { getMonthStart } from '@/domain/calendar';
import type { DayStatus } from '@/domain/day-status';
import { LIMITS } from '@/domain/limits';
import type { HabitMode } from '@/domain/schemas';
import { addMonthsToDate, type LocalDate } from '@/domain/time/local-date';
import { useFormatter } from '@/hooks/use-formatter';
import { useOpenOverlay } from '@/hooks/use-overlays';
import type { HabitOverview } from '@/store/habit-selectors';

import { getDayStatusStyle } from './day-status-styles';
import { MonthGrid } from './month-grid';
import { MonthPickerSheet } from './month-picker-sheet';
import { useDayEditor } from './use-day-editor';

const SWIPE_DISTANCE = 24;

const LEGEND_STATUSES: Record<HabitMode, DayStatus[]> = {
  quit: ['clean', 'relapse', 'unknown', 'inProgress'],
  cutback: ['clean', 'overLimit', 'relapse', 'unknown', 'inProgress'],
};

function Legend({ mode }: { mode: HabitMode }): ReactElement {
  return (
    <View className="flex-row flex-wrap justify-center gap-x-4 gap-y-1 px-4">
      {LEGEND_STATUSES[mode].map((status) => {
        const { label, icon, color } = getDayStatusStyle(status, mode);
        return (
          <View key={status} className="flex-row items-center gap-1">
            <Icon name={icon} size={12} color={color} />
            <AppText variant="caption" color="foregroundMuted">
              {status === 'inProgress' ? 'Today' : label}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

interface MonthCardProps {
  overview: HabitOverview;
  monthStart: LocalDate;
  onMonthChange: (monthStart: LocalDate) => void;
}

export function MonthCard({ overview, monthStart, onMonthChange }: MonthCardProps): ReactElement {
  const { habit, today } = overview;
  const openOverlay = useOpenOverlay();
  const openDayEditor = useDayEditor(habit.id, (date) => onMonthChange(getMonthStart(date)));
  const monthText = useFormatter().formatDatePart(monthStart, 'monthAndYear');
  const hasPreviousMonth = monthStart > LIMITS.earliestDate;
  const hasNextMonth = monthStart < getMonthStart(today);

  const stepMonth = (monthCount: -1 | 1): void => {
    if (monthCount < 0 ? hasPreviousMonth : hasNextMonth) onMonthChange(addMonthsToDate(monthStart, monthCount));
  };
  const swipeGesture = Gesture.Pan()
    .withTestId('month-swipe')
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }) => stepMonth(translationX > 0 ? -1 : 1));

  const openMonthPicker = (): void =>
    openOverlay('monthPicker', (close) => (
      <MonthPickerSheet monthStart={monthStart} today={today} onPick={onMonthChange} onClose={close} />
    ));

  return (
    <Card className="gap-3 p-3">
      <View className="flex-row items-center gap-1">
        <IconButton
          icon="chevron-left"
          label="Previous month"
          isDisabled={!hasPreviousMonth}
          onPress={() => stepMonth(-1)}
        />
        <Touchable
          aria-label={`${monthText}, choose a month`}
          onPress={openMonthPicker}
          className="min-h-11 flex-1 flex-row items-center justify-center gap-1"
        >
          <AppText variant="heading" maxFontSizeMultiplier={1.4} className="shrink text-center">
            {monthText}
          </AppText>
          <Icon name="chevron-down" size={16} />
        </Touchable>
        <IconButton icon="chevron-right" label="Next month" isDisabled={!hasNextMonth} onPress={() => stepMonth(1)} />
      </View>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View collapsable={false} className="-mx-0.5">
          <MonthGrid overview={overview} monthStart={monthStart} onDayPress={openDayEditor} />
        </View>
      </GestureDetector>
      <Legend mode={habit.mode} />
    </Card>
  );
}
