import { t } from 'i18next';

import { getErrorMessage } from '../../i18n/error-message';
import { ApiError } from '../../services/api-error';

const MAX_LISTED_FILENAMES = 8;

/** Returns the cause of `error`, then the files that the server names in it. */
export function getFailureMessage(error: unknown) {
  const cause = getErrorMessage(error);
  const allFilenames = error instanceof ApiError ? error.problem?.filenames : undefined;
  if (!allFilenames?.length) return cause;

  const filenames = allFilenames.slice(0, MAX_LISTED_FILENAMES).join(', ');
  const count = allFilenames.length - MAX_LISTED_FILENAMES;
  return `${cause}\n${count > 0 ? t('photoManagement.moreFiles', { filenames, count }) : filenames}`;
}
