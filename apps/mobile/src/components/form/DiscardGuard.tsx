import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../ConfirmSheet';

interface DiscardGuardProps {
  hasUnsavedInput: boolean;
  /** True while a save runs and after it succeeds, so that its callback can leave the screen. */
  isSaving?: boolean;
}

/** Asks before the user leaves a screen with unsaved input, by any button or gesture. */
export function DiscardGuard({ hasUnsavedInput, isSaving }: DiscardGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedInput && !isSaving, ({ data }) => setBlockedAction(data.action));

  function leaveScreen() {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      cancelLabel={t('common.discard.cancel')}
      confirmLabel={t('common.discard.confirm')}
      isDestructive
      isOpen={blockedAction !== null}
      message={t('common.discard.message')}
      onClose={() => setBlockedAction(null)}
      onConfirm={leaveScreen}
      title={t('common.discard.title')}
    />
  );
}
