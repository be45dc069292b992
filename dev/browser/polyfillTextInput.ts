import { TextInput } from 'react-native';

/** `BottomSheetTextInput` calls this method on blur, when no input has focus; react-native-web lacks it. */
export function polyfillTextInput(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });
}
