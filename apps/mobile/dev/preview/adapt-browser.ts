// Makes react-native-web behave like a phone where the app depends on it.
import { BackHandler, TextInput } from 'react-native';

// BottomSheetTextInput calls this on blur, and react-native-web has only the older name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

// react-native-web logs an error for each listener.
BackHandler.addEventListener = () => ({ remove: () => {} });

// On a phone, text fields have no focus ring and grow with their text, and scrollbars take no width.
const style = document.createElement('style');
style.textContent = `
  input, textarea { outline: none }
  textarea { field-sizing: content }
  * { scrollbar-width: none }
`;
document.head.append(style);
