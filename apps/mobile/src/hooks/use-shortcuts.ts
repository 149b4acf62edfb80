import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { CoupleTabParamList } from '../navigation/CoupleTabs';
import { SHORTCUT_IDS, type ShortcutId } from '../services/device-services';
import { useAccountScope } from '../stores/account-scope';
import { useAppScope } from '../stores/app-scope';

const TAB_BY_SHORTCUT = {
  gallery: 'Gallery',
  messages: 'Messages',
  shop: 'Shop',
} as const satisfies Record<ShortcutId, keyof CoupleTabParamList>;

/** Puts the shortcuts on the app icon while a couple is signed in, also while that is locked. */
export function useShortcutItems() {
  const { t } = useTranslation();
  const { services, sessionStore } = useAppScope();
  const isCouple = useStore(
    sessionStore,
    (state) => (state.session ?? state.lockedSession)?.account.role === 'couple',
  );

  useEffect(() => {
    const items = SHORTCUT_IDS.map((id) => ({ id, title: t(`common.tabs.${id}`) }));
    // Some Android launchers refuse shortcuts, and the app works without them.
    void Promise.allSettled([services.shortcuts.setItems(isCouple ? items : [])]);
  }, [isCouple, services, t]);
}

/** Opens the tab of each chosen shortcut. `Shortcuts` holds a choice until a session listens. */
export function useOpenedShortcuts() {
  const { account, services } = useAccountScope();
  const navigation = useNavigation();
  useEffect(
    () =>
      services.shortcuts.subscribe((id) => {
        if (account.role !== 'couple') return;
        navigation.navigate('CoupleTabs', { screen: TAB_BY_SHORTCUT[id] }, { pop: true });
      }),
    [account, navigation, services],
  );
}
