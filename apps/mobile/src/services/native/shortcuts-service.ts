import { addListener, initial, setItems, type Action } from 'expo-quick-actions';
import { Platform } from 'react-native';

import { createBufferedEmitter } from '../../utils/buffered-emitter';
import { SHORTCUT_IDS, type ShortcutId, type Shortcuts } from '../device-services';

const IOS_ICONS: Record<ShortcutId, Action['icon']> = {
  gallery: 'symbol:photo.on.rectangle',
  messages: 'symbol:message',
  shop: 'symbol:gift',
};

/** Call it once per launch: each instance reports the shortcut that started the app. */
export function createShortcuts(): Shortcuts {
  const { emit, subscribe } = createBufferedEmitter<ShortcutId>();

  function handleAction(action: Action | undefined) {
    const shortcutId = SHORTCUT_IDS.find((id) => id === action?.id);
    if (shortcutId) emit(shortcutId);
  }

  handleAction(initial);
  addListener(handleAction);

  return {
    setItems: (items) =>
      setItems(
        items.map(({ id, title }) => ({
          id,
          title,
          // app.config.ts generates the Android resources.
          icon: Platform.OS === 'ios' ? IOS_ICONS[id] : `shortcut_${id}`,
        })),
      ),
    subscribe,
  };
}
