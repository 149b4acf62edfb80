import { inputLimits } from '@duvak/api-types';
import { t } from 'i18next';

import { getErrorMessage } from '../i18n/error-message';
import { hasErrorCode } from '../services/api-error';
import { countCharacters } from './text';

export const MAX_TEXT_LENGTH = inputLimits.MessageInput.text.maxLength;
export const MAX_PHOTO_COUNT = inputLimits.MessageInput.photoIds.maxItems;

/** Returns the text that names the limit which a reply exceeds, if it exceeds one. */
export function getLimitError(text: string, photoIds: readonly string[]) {
  const length = countCharacters(text);
  if (length > MAX_TEXT_LENGTH) {
    return t('messages.composer.tooLong', {
      max: MAX_TEXT_LENGTH,
      excess: length - MAX_TEXT_LENGTH,
    });
  }
  if (photoIds.length > MAX_PHOTO_COUNT) {
    return t('couples.photos.pickLimit', { maxCount: MAX_PHOTO_COUNT });
  }
  return undefined;
}

/** The server answers 404 for an attached photo that the studio has deleted. */
export function getSendErrorMessage(error: unknown, photoIds: readonly string[]) {
  const isPhotoMissing = hasErrorCode(error, 'not_found') && photoIds.length > 0;
  return isPhotoMissing ? t('messages.photos.missing') : getErrorMessage(error);
}
