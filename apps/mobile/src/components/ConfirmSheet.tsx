import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends Omit<SheetProps, 'children'> {
  confirmLabel: string;
  cancelLabel?: string;
  /** The caller closes the sheet, usually when the action has succeeded. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  needsConnection?: boolean;
  /** Shown above the buttons. */
  children?: ReactNode;
}

export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive,
  isLoading,
  needsConnection,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      {children}
      <Button
        isLoading={isLoading}
        label={confirmLabel}
        needsConnection={needsConnection}
        // The button stays on screen during the closing animation.
        onPress={() => sheetProps.isOpen && onConfirm()}
        variant={isDestructive ? 'danger' : 'primary'}
      />
      <Button
        label={cancelLabel ?? t('common.actions.cancel')}
        onPress={sheetProps.onClose}
        variant="secondary"
      />
    </Sheet>
  );
}
