import { create } from 'zustand';

import { getErrorMessage } from '../i18n/error-message';

export interface Toast {
  message: string;
  tone: 'success' | 'warning' | 'error';
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the visible toast. */
export function showToast(message: string, tone: Toast['tone'] = 'success') {
  useToastStore.setState({ toast: { message, tone } });
}

export function showErrorToast(error: unknown) {
  showToast(getErrorMessage(error), 'error');
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}
