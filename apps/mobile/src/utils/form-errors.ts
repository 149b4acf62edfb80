import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { getErrorMessage } from '../i18n/error-message';
import { ApiError } from '../services/api-error';
import { showErrorToast } from '../stores/toast-store';

/** Shows a failed save beside the field that the server names, or else as a toast. */
export function showSubmitError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
) {
  const field = error instanceof ApiError && (error.problem?.field as FieldPath<Values>);
  if (field && typeof form.getValues(field) === 'string') {
    form.setError(field, { message: getErrorMessage(error) }, { shouldFocus: true });
  } else {
    showErrorToast(error);
  }
}
