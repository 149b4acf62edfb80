import type { Couple } from '@duvak/api-types';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Package from 'lucide-react-native/icons/package';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../i18n/error-message';
import { isSameName } from '../../utils/name-match';
import { formatPartnerNames } from '../../utils/text';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { TextField } from '../form/TextField';
import { Sheet } from '../Sheet';

interface DeleteCoupleSheetProps {
  couple: Couple;
  isOpen: boolean;
  isDeleting: boolean;
  /** The failure of the last attempt. */
  error: unknown;
  onConfirm: () => void;
  onClose: () => void;
}

export function DeleteCoupleSheet(props: DeleteCoupleSheetProps) {
  const { t } = useTranslation();
  const names = formatPartnerNames(props.couple.partnerNames);
  return (
    <Sheet
      isOpen={props.isOpen}
      message={t('couples.delete.message')}
      onClose={props.onClose}
      title={t('couples.delete.title', { names })}
    >
      <TypedConfirmation {...props} />
    </Sheet>
  );
}

/** Unmounts with the sheet, so that each opening asks for the name again. */
function TypedConfirmation({
  couple,
  isOpen,
  isDeleting,
  error,
  onConfirm,
  onClose,
}: DeleteCoupleSheetProps) {
  const { t } = useTranslation();
  const [typedName, setTypedName] = useState('');
  const [name = ''] = couple.partnerNames;

  return (
    <>
      {error ? (
        <Banner icon={CircleAlert} message={getErrorMessage(error)} tint="error" />
      ) : (
        <Banner icon={Package} message={t('couples.delete.ordersRemain')} />
      )}
      <TextField
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        label={t('couples.delete.nameLabel', { name })}
        onChangeText={setTypedName}
        value={typedName}
      />
      <Button
        isDisabled={!isSameName(typedName, name)}
        isLoading={isDeleting}
        label={t('couples.delete.confirm')}
        needsConnection
        // The button stays on screen during the closing animation.
        onPress={() => isOpen && onConfirm()}
        variant="danger"
      />
      <Button label={t('common.actions.cancel')} onPress={onClose} variant="secondary" />
    </>
  );
}
