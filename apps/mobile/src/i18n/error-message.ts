import { t } from 'i18next';

import { ApiError } from '../services/api-error';

/** Returns the text that the user sees for `error`. */
export function getErrorMessage(error: unknown): string {
  return t(`errors.${error instanceof ApiError ? error.code : 'internal_error'}`);
}
