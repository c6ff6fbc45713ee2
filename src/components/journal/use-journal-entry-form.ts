import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import * as z from 'zod';

import { journalEntrySchema, type JournalEntry } from '@/domain/schemas';
import { useDeleteRecord } from '@/hooks/use-delete-record';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useServices } from '@/hooks/use-services';
import { useSubmitOnce } from '@/hooks/use-submit-once';
import { useUndoableDispatch } from '@/hooks/use-undoable-dispatch';
import type { HabitParamList } from '@/navigation/routes';
import { readTimestamp } from '@/services/read-timestamp';
import { saveJournalEntry } from '@/store/data-slice';
import { useAppStore } from '@/store/hooks';
import { selectJournalEntries } from '@/store/record-selectors';

const formSchema = z.object({ text: z.string().trim().pipe(journalEntrySchema.shape.text) });

interface JournalEntryForm {
  control: Control<z.infer<typeof formSchema>>;
  /** The entry being edited, as it was when the form opened. */
  entry: JournalEntry | undefined;
  saveEntry: () => void;
  deleteEntry: () => void;
}

/** `onDone` leaves the screen after a save or a deletion. Leaving in any other way asks before discarding a draft. */
export function useJournalEntryForm(
  { habitId, entryId }: HabitParamList['JournalEntry'],
  onDone: () => void,
): JournalEntryForm {
  const store = useAppStore();
  const { clock, createId } = useServices();
  const dispatchUndoable = useUndoableDispatch();
  const deleteRecord = useDeleteRecord();
  const findStoredEntry = (): JournalEntry | undefined =>
    selectJournalEntries(store.getState(), habitId).find(({ id }) => id === entryId);
  const [entry] = useState(findStoredEntry);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { text: entry?.text ?? '' },
  });
  const allowRemoval = useDiscardGuard(formState.isDirty);

  const closeForm = (): void => {
    allowRemoval();
    onDone();
  };
  const saveEntry = useSubmitOnce(handleSubmit, ({ text }) => {
    const savedEntry = { id: entry?.id ?? createId(), habitId, at: entry?.at ?? readTimestamp(clock), text };
    // An Undo may have changed or removed the entry since the form opened.
    if (text !== findStoredEntry()?.text) {
      dispatchUndoable(saveJournalEntry({ entry: savedEntry }), { title: entry ? 'Note updated' : 'Note saved' });
    }
    closeForm();
  });

  return {
    control,
    entry,
    saveEntry,
    deleteEntry: () => {
      if (entry) deleteRecord('journalEntries', entry);
      closeForm();
    },
  };
}
