import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Icon } from '@/components/base/icon';
import { IconButton } from '@/components/base/icon-button';
import { Sheet } from '@/components/overlay/sheet';
import { getDailyLimit } from '@/domain/daily-limit';
import { getDayAmount, getDayStatus, type DayStatus } from '@/domain/day-status';
import { LIMITS } from '@/domain/limits';
import type { HabitMode } from '@/domain/schemas';
import { addDaysToDate, type LocalDate } from '@/domain/time/local-date';
import { formatAmountOfLimit } from '@/formatting/habit-text';
import { useFormatter } from '@/hooks/use-formatter';
import { selectHabitOverview } from '@/store/habit-selectors';
import { useAppSelector } from '@/store/hooks';

import { DayActions } from './day-actions';
import { DayRecordList } from './day-record-list';
import { getDayStatusStyle } from './day-status-styles';
import { useDayRecords } from './use-day-records';

function StatusBadge({ status, mode }: { status: DayStatus; mode: HabitMode }): ReactElement {
  const { label, icon, color, className } = getDayStatusStyle(status, mode);
  return (
    <View
      accessible
      role="status"
      aria-label={label}
      className={`min-h-9 shrink flex-row items-center gap-1.5 rounded-full border px-3.5 ${className}`}
    >
      <Icon name={icon} size={14} color={color} />
      <AppText variant="captionStrong" color={color} className="shrink">
        {label}
      </AppText>
    </View>
  );
}

interface DayEditorSheetProps {
  habitId: string;
  initialDate: LocalDate;
  onDateChange?: (date: LocalDate) => void;
  onClose: () => void;
}

export function DayEditorSheet({
  habitId,
  initialDate,
  onDateChange,
  onClose,
}: DayEditorSheetProps): ReactElement | null {
  const { formatDate } = useFormatter();
  const [date, setDate] = useState(initialDate);
  const overview = useAppSelector((state) => selectHabitOverview(state, habitId));
  const records = useDayRecords(habitId, date);
  if (!overview) return null;
  const { habit, history, today } = overview;

  const stepDate = (dayCount: number): void => {
    const newDate = addDaysToDate(date, dayCount);
    setDate(newDate);
    onDateChange?.(newDate);
  };

  const amountText = formatAmountOfLimit(
    getDayAmount(history, date, today),
    getDailyLimit(habit, date),
    habit.unitLabel,
  );
  // The sheet grows upwards, so the step buttons at its bottom keep their position from one day to the next.
  return (
    <Sheet
      title={formatDate(date, 'medium')}
      description={habit.mode === 'cutback' ? amountText : undefined}
      onClose={onClose}
    >
      <DayRecordList key={date} habit={habit} records={records} />
      <DayActions overview={overview} date={date} records={records} />
      <View className="flex-row items-center justify-between gap-2">
        <IconButton
          icon="chevron-left"
          label="Previous day"
          isDisabled={date <= LIMITS.earliestDate}
          onPress={() => stepDate(-1)}
        />
        <StatusBadge status={getDayStatus(history, date, today)} mode={habit.mode} />
        <IconButton icon="chevron-right" label="Next day" isDisabled={date >= today} onPress={() => stepDate(1)} />
      </View>
    </Sheet>
  );
}
