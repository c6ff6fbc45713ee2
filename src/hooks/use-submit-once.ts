import type { FieldValues, UseFormHandleSubmit } from 'react-hook-form';

import { useSingleCall } from './use-single-call';

/** Returns a submit handler that calls `onValid` at most once, so that a double tap on Save is one undoable action. */
export function useSubmitOnce<Values extends FieldValues, Output>(
  handleSubmit: UseFormHandleSubmit<Values, Output>,
  onValid: (values: Output) => void,
): () => void {
  const runOnce = useSingleCall();
  return () => void handleSubmit((values) => runOnce(() => onValid(values)))();
}
