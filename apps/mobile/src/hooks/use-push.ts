import { useMutation } from '@tanstack/react-query';
import i18next from 'i18next';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useLanguage } from '../i18n/language-preference';
import { readResponse } from '../services/api-client';
import { createPerSession, useAccountScope } from '../stores/account-scope';
import { useAppScope } from '../stores/app-scope';
import { createPushStore } from '../stores/push-store';
import { showErrorToast } from '../stores/toast-store';
import { useBadges } from './use-badges';
import { useIsOffline } from './use-connection';
import { useIsForeground } from './use-is-foreground';

const getPushStore = createPerSession(({ api, services }) =>
  createPushStore({
    push: services.push,
    getLanguage: () => (i18next.resolvedLanguage === 'tr' ? 'tr' : 'en'),
    registerDevice: (body) => readResponse(api.PUT('/device', { body })),
  }),
);

/** Background work that fails runs again at the next foreground, and needs nothing of the user. */
function ignoreFailure() {}

/** Asks for the permission once the biometric offer is answered, and keeps the server current. */
export function usePushRegistration() {
  const scope = useAccountScope();
  const store = getPushStore(scope);
  const { token, refreshPermission, syncRegistration } = useStore(store);
  const isBiometricsOffered = useStore(scope.sessionStore, (state) => state.isBiometricsOffered);
  const isForeground = useIsForeground();
  const isOffline = useIsOffline();
  const language = useLanguage();

  // The user can change the permission in Settings, and Android issues no token offline.
  useEffect(() => {
    if (isForeground && !isBiometricsOffered) refreshPermission().catch(ignoreFailure);
  }, [isForeground, isBiometricsOffered, isOffline, refreshPermission]);

  useEffect(
    () => scope.services.push.onTokenChange((newToken) => store.setState({ token: newToken })),
    [scope, store],
  );

  useEffect(() => {
    if (isForeground && !isOffline) syncRegistration().catch(ignoreFailure);
  }, [token, language, isForeground, isOffline, syncRegistration]);
}

export function usePushSetting() {
  const { permission, isEnabled, setEnabled } = useStore(getPushStore(useAccountScope()));
  const { mutate, isPending } = useMutation({ mutationFn: setEnabled, onError: showErrorToast });
  return { permission, isOn: isEnabled && permission === 'granted', isPending, setOn: mutate };
}

/** Shows the unread count on the app icon. */
export function useIconBadge() {
  const { push } = useAppScope().services;
  const { data, dataUpdatedAt } = useBadges();
  const permission = useStore(getPushStore(useAccountScope()), (state) => state.permission);
  const unreadCount = data?.unreadNotificationCount;
  // A push also sets the number, so each refetch restores it even if the count is unchanged.
  useEffect(() => {
    if (unreadCount !== undefined) push.setBadgeCount(unreadCount).catch(ignoreFailure);
  }, [push, unreadCount, dataUpdatedAt, permission]);
}

/** Clears the app icon's number while nobody is signed in. A locked session keeps its number. */
export function useIconBadgeReset() {
  const { services, sessionStore } = useAppScope();
  const isSignedOut = useStore(sessionStore, (state) => !state.session && !state.lockedSession);
  useEffect(() => {
    if (isSignedOut) services.push.setBadgeCount(0).catch(ignoreFailure);
  }, [services, isSignedOut]);
}
