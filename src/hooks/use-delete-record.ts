import type { RecordReference } from '@/domain/edits/record-edits';
import { readTimestamp } from '@/services/read-timestamp';
import { deleteRecord } from '@/store/data-slice';

import { useServices } from './use-services';
import { useUndoableDispatch } from './use-undoable-dispatch';

const TOAST_TITLES: Record<RecordReference['collection'], string> = {
  resets: 'Reset deleted',
  useLogs: 'Use deleted',
  urges: 'Urge deleted',
  journalEntries: 'Note deleted',
};

/** Returns a function that deletes one record and offers Undo. */
export function useDeleteRecord(): (
  collection: RecordReference['collection'],
  record: { id: string; habitId: string },
) => void {
  const { clock } = useServices();
  const dispatchUndoable = useUndoableDispatch();
  return (collection, { id, habitId }) =>
    dispatchUndoable(deleteRecord({ collection, id, habitId, now: readTimestamp(clock) }), {
      title: TOAST_TITLES[collection],
    });
}
