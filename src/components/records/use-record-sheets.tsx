import { useOpenOverlay } from '@/hooks/use-overlays';

import { AmountSheet, type AmountSheetProps } from './amount-sheet';
import { ResetSheet, type ResetSheetProps } from './reset-sheet';
import { UrgeSheet, type UrgeSheetProps } from './urge-sheet';

interface RecordSheets {
  openResetSheet: (props: Omit<ResetSheetProps, 'onClose'>) => void;
  openUrgeSheet: (props: Omit<UrgeSheetProps, 'onClose'>) => void;
  openAmountSheet: (props: Omit<AmountSheetProps, 'onClose'>) => void;
}

/** Each sheet adds a record, or edits and deletes the record that it is given. */
export function useRecordSheets(): RecordSheets {
  const openOverlay = useOpenOverlay();
  return {
    openResetSheet: (props) => openOverlay('record', (close) => <ResetSheet {...props} onClose={close} />),
    openUrgeSheet: (props) => openOverlay('record', (close) => <UrgeSheet {...props} onClose={close} />),
    openAmountSheet: (props) => openOverlay('record', (close) => <AmountSheet {...props} onClose={close} />),
  };
}
