import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTimers } from './user-actions';

/** Selects by label, because a tab has the button role on iOS and the tab role on Android. */
export async function openSettings() {
  fireEvent.press(screen.getByLabelText('Settings'));
  await advanceTimers();
}
