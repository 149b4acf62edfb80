import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';

/** Sets the status bar style while its screen is the visible one. */
export function FocusedStatusBar({ isOnDark }: { isOnDark?: boolean }) {
  return useIsFocused() && <StatusBar barStyle={isOnDark ? 'light-content' : 'dark-content'} />;
}
