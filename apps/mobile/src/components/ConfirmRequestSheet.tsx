import { useMutation } from '@tanstack/react-query';
import type { ComponentProps } from 'react';

import { showErrorToast, showToast } from '../stores/toast-store';
import { ConfirmSheet } from './ConfirmSheet';

interface ConfirmRequestSheetProps extends Omit<
  ComponentProps<typeof ConfirmSheet>,
  'onConfirm' | 'isLoading' | 'needsConnection'
> {
  sendRequest: () => Promise<unknown>;
  successMessage: string;
}

/** Confirms and sends a request. Success closes the sheet; a failure is shown and keeps it open. */
export function ConfirmRequestSheet({
  sendRequest,
  successMessage,
  ...sheetProps
}: ConfirmRequestSheetProps) {
  const request = useMutation({
    mutationFn: () => sendRequest(),
    onSuccess: () => {
      sheetProps.onClose();
      showToast(successMessage);
    },
    onError: showErrorToast,
  });
  return (
    <ConfirmSheet
      {...sheetProps}
      isLoading={request.isPending}
      needsConnection
      onConfirm={() => request.mutate()}
    />
  );
}
