import { useState } from 'react';

import { useServices } from './use-services';

/** Returns one id for the life of a form, so that a double tap on Save writes the same record twice, not two records. */
export function useRecordId(existingId: string | undefined): string {
  const { createId } = useServices();
  const [id] = useState(() => existingId ?? createId());
  return id;
}
