import type { LocalDate } from '@/domain/time/local-date';
import { useOpenOverlay } from '@/hooks/use-overlays';

import { DayEditorSheet } from './day-editor-sheet';

/** Returns a function that opens the day editor. `onDateChange` runs when the user steps to another day. */
export function useDayEditor(habitId: string, onDateChange?: (date: LocalDate) => void): (date: LocalDate) => void {
  const openOverlay = useOpenOverlay();
  return (date) =>
    openOverlay(
      'dayEditor',
      (close) => <DayEditorSheet habitId={habitId} initialDate={date} onDateChange={onDateChange} onClose={close} />,
      { shouldAllowUndo: true },
    );
}
