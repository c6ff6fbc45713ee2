import { Dialog, type DialogContent } from '@/components/overlay/dialog';

import { useOpenOverlay } from './use-overlays';

/** Returns a function that opens a dialog. Choosing an action closes the dialog and then runs its `onPress`. */
export function useDialog(): (content: DialogContent) => void {
  const openOverlay = useOpenOverlay();
  return (content) => openOverlay(`dialog:${content.title}`, (close) => <Dialog {...content} onClose={close} />);
}

/** Returns a function that asks before unsaved input is thrown away. */
export function useDiscardDialog(): (onDiscard: () => void) => void {
  const openDialog = useDialog();
  return (onDiscard) =>
    openDialog({
      title: 'Discard your changes?',
      message: "What you entered hasn't been saved.",
      actions: [{ label: 'Discard', variant: 'danger', onPress: onDiscard }],
      dismissLabel: 'Keep editing',
    });
}
