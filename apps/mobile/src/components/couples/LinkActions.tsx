import type { DeliveryLink } from '@duvak/api-types';
import { spacing } from '@duvak/theme';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDateFormatter } from '../../hooks/use-date-formatter';
import { useLinkActions } from '../../hooks/use-link-management';
import { useStudioToday } from '../../hooks/use-studio';
import { useServices } from '../../stores/app-scope';
import { showErrorToast, showToast } from '../../stores/toast-store';
import { suggestExtendedExpiry } from '../../utils/link-management';
import { Button } from '../Button';
import { ConfirmRequestSheet } from '../ConfirmRequestSheet';
import { IconButton } from '../IconButton';

const CONFIRMED_ACTIONS = ['publish', 'expire', 'delete'] as const;

/** The actions that the state of `link` allows. */
export function LinkActions({ coupleId, link }: { coupleId: string; link: DeliveryLink }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { DatePicker } = useServices();
  const formatDate = useDateFormatter();
  const mutations = useLinkActions(coupleId, link.id);
  const [openAction, setOpenAction] = useState<keyof typeof mutations | null>(null);
  const { state, label } = link;
  const canExtend = state === 'expired' || (state === 'open' && !!link.expiresAt);
  const today = useStudioToday();

  function getButtonProps(action: keyof typeof mutations) {
    return {
      isCompact: true,
      label: t(`couples.links.${action}.action`),
      onPress: () => setOpenAction(action),
      style: styles.action,
    };
  }

  function extendLink(expiresAt: string) {
    mutations.extend.mutate(expiresAt, {
      onSuccess: () =>
        showToast(t('couples.links.extend.done', { date: formatDate(expiresAt, 'long') })),
      onError: showErrorToast,
    });
  }

  return (
    <View style={styles.actions}>
      {state === 'hidden' && <Button {...getButtonProps('publish')} />}
      {canExtend && (
        <Button
          {...getButtonProps('extend')}
          isLoading={mutations.extend.isPending}
          needsConnection
          variant="secondary"
        />
      )}
      {state !== 'open' && <Button {...getButtonProps('delete')} variant="secondary" />}
      {state === 'open' && <Button {...getButtonProps('expire')} variant="secondary" />}
      <IconButton
        icon={Pencil}
        label={t('couples.links.editNamed', { label })}
        onPress={() => navigation.navigate('LinkEditor', { coupleId, link })}
        variant="secondary"
      />
      {CONFIRMED_ACTIONS.map((action) => (
        <ConfirmRequestSheet
          confirmLabel={t(`couples.links.${action}.confirm`)}
          isDestructive={action !== 'publish'}
          isOpen={openAction === action}
          key={action}
          message={t(`couples.links.${action}.message`, { label })}
          onClose={() => setOpenAction(null)}
          sendRequest={mutations[action].mutateAsync}
          successMessage={t(`couples.links.${action}.done`)}
          title={t(`couples.links.${action}.title`)}
        />
      ))}
      <DatePicker
        initialDate={suggestExtendedExpiry(link, today)}
        isOpen={openAction === 'extend'}
        minimumDate={today}
        onClose={() => setOpenAction(null)}
        onPick={extendLink}
        title={t('couples.links.extend.title')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});
