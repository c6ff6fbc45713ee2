import { useRecordSheets } from '@/components/records/use-record-sheets';
import type { DayEdit } from '@/domain/edits/day-edits';
import { clampTimestamp, getNoonTimestamp, getRecordDate } from '@/domain/record-time';
import { convertPassedRelapses } from '@/domain/start-change';
import type { LocalDate } from '@/domain/time/local-date';
import { resolveWallClock } from '@/domain/time/timestamp';
import { formatConvertedResets } from '@/formatting/habit-text';
import { formatRecordCounts } from '@/formatting/record-counts';
import { useFormatter } from '@/hooks/use-formatter';
import { useServices } from '@/hooks/use-services';
import { readTimestamp } from '@/services/read-timestamp';
import { clearDay, markDayClean, markRelapseBeforeStart, moveStartFromCalendar } from '@/store/data-slice';
import type { HabitOverview } from '@/store/habit-selectors';
import { useAppStore } from '@/store/hooks';
import { selectDayOverrides } from '@/store/record-selectors';

import { useApplyEdit, type Confirmation } from './use-apply-edit';
import type { DayRecords } from './use-day-records';

export interface EditedDay {
  overview: HabitOverview;
  date: LocalDate;
  records: DayRecords;
}

interface DayCommands {
  isBeforeStart: boolean;
  markClean: () => void;
  addRelapse: () => void;
  logAmount: () => void;
  clear: () => void;
  moveStart: () => void;
}

export function useDayCommands({ overview, date, records }: EditedDay): DayCommands {
  const { habit, history, today } = overview;
  const { clock, createId } = useServices();
  const store = useAppStore();
  const formatter = useFormatter();
  const { openResetSheet, openAmountSheet } = useRecordSheets();
  const applyEdit = useApplyEdit(overview);

  const dateText = formatter.formatDate(date);
  const isBeforeStart = date < getRecordDate(habit.startAt, today);
  const createEdit = (): DayEdit => ({ habitId: habit.id, date, now: readTimestamp(clock) });

  return {
    isBeforeStart,
    markClean() {
      const [resetsText] = formatRecordCounts({ resets: records.resets }, formatter);
      const confirmation = {
        title: `Mark ${dateText} clean?`,
        message: `This removes ${resetsText}.`,
        label: 'Mark clean',
      };
      applyEdit(markDayClean(createEdit()), `${dateText} marked clean`, resetsText ? confirmation : undefined);
    },
    addRelapse() {
      if (isBeforeStart) applyEdit(markRelapseBeforeStart(createEdit()), `${dateText} marked as a relapse`);
      else
        openResetSheet({
          habit,
          calendarAt: clampTimestamp(getNoonTimestamp(date, clock), habit.startAt, readTimestamp(clock)),
        });
    },
    logAmount: () => openAmountSheet({ habit, calendarAt: date === today ? undefined : getNoonTimestamp(date, clock) }),
    clear() {
      const recordsText = formatRecordCounts({ resets: records.resets, useLogs: records.useLogs }, formatter).join(
        ' and ',
      );
      const confirmation: Confirmation = {
        title: `Clear ${dateText}?`,
        message: `This removes ${recordsText}.`,
        label: 'Clear day',
        variant: 'danger',
      };
      applyEdit(clearDay(createEdit()), `${dateText} cleared`, recordsText ? confirmation : undefined);
    },
    moveStart() {
      const now = readTimestamp(clock);
      const newStartAt = resolveWallClock({ date, time: '00:00' }, clock);
      const dayOverrides = selectDayOverrides(store.getState(), habit.id);
      const convertedResets = convertPassedRelapses({ history, dayOverrides, newStartAt, now }, clock, createId);
      applyEdit(
        moveStartFromCalendar({ habit: { ...habit, startAt: newStartAt }, convertedResets, now }),
        `Start moved to ${dateText}`,
        {
          title: `Start on ${dateText}?`,
          message:
            convertedResets.length > 0
              ? formatConvertedResets(convertedResets.length)
              : 'Every day from this one counts.',
          label: 'Move start',
        },
      );
    },
  };
}
