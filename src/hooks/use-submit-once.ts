import { useRef } from 'react';
import type { FieldValues, UseFormHandleSubmit } from 'react-hook-form';

/** Returns a submit handler that calls `onValid` at most once, so that a double tap on Save is one undoable action. */
export function useSubmitOnce<Values extends FieldValues, Output>(
  handleSubmit: UseFormHandleSubmit<Values, Output>,
  onValid: (values: Output) => void,
): () => void {
  const hasSubmittedRef = useRef(false);
  return () =>
    void handleSubmit((values) => {
      if (hasSubmittedRef.current) return;
      hasSubmittedRef.current = true;
      onValid(values);
    })();
}
