import type { Helpline } from '@/constants/helplines';

import { useDialog } from './use-dialog';
import { useServices } from './use-services';

/** Returns a function that opens the dialler, or shows the number on a device that cannot place calls. */
export function useCallHelpline(): (helpline: Helpline) => void {
  const { links } = useServices();
  const openDialog = useDialog();
  return ({ name, phoneNumber }) => {
    links.dialNumber(phoneNumber).catch(() => {
      openDialog({
        title: "This device can't place the call",
        message: `Use a phone to call ${name} on ${phoneNumber}.`,
      });
    });
  };
}
