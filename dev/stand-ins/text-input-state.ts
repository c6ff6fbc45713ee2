import { TextInput } from 'react-native';

/** BottomSheetTextInput calls `TextInput.State.currentlyFocusedInput` on blur, which react-native-web lacks. */
export function installTextInputState(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
}
