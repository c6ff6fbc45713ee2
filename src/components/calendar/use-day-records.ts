import { listDayRecords } from '@/domain/calendar';
import type { DayOverride, Reset, Urge, UseLog } from '@/domain/schemas';
import type { LocalDate } from '@/domain/time/local-date';
import { useAppSelector } from '@/store/hooks';
import { selectDayOverrides, selectResets, selectUrges, selectUseLogs } from '@/store/record-selectors';
import { selectToday } from '@/store/selectors';

export interface DayRecords {
  resets: Reset[];
  useLogs: UseLog[];
  urges: Urge[];
  override: DayOverride | undefined;
}

export function useDayRecords(habitId: string, date: LocalDate): DayRecords {
  const today = useAppSelector(selectToday);
  const resets = useAppSelector((state) => selectResets(state, habitId));
  const amounts = useAppSelector((state) => selectUseLogs(state, habitId));
  const urges = useAppSelector((state) => selectUrges(state, habitId));
  const overrides = useAppSelector((state) => selectDayOverrides(state, habitId));
  return {
    resets: listDayRecords(resets, date, today),
    useLogs: listDayRecords(amounts, date, today),
    urges: listDayRecords(urges, date, today),
    override: overrides.find((override) => override.date === date),
  };
}
