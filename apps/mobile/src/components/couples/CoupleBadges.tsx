import type { Couple } from '@duvak/api-types';
import { useTranslation } from 'react-i18next';

import { useIsUploading } from '../../hooks/use-upload';
import { hasUnsentCredentials } from '../../utils/couples';
import { Badge } from '../Badge';

/** The states of a couple that staff should notice in the list. */
export function CoupleBadges({ couple }: { couple: Couple }) {
  const { t } = useTranslation();
  const isUploading = useIsUploading(couple.id);
  const unpublishedCount = couple.openBatch?.photoCount ?? 0;

  return (
    <>
      {hasUnsentCredentials(couple) && (
        <Badge label={t('couples.credentials.notSent')} tint="error" />
      )}
      {couple.pendingActions.includes('review_selection') && (
        <Badge label={t('couples.badges.selectionSent')} tint="accent" />
      )}
      {couple.pendingActions.includes('review_album_design') && (
        <Badge label={t('couples.badges.designToAccept')} tint="warning" />
      )}
      {isUploading && <Badge label={t('couples.badges.uploading')} tint="info" />}
      {!isUploading && unpublishedCount > 0 && (
        <Badge
          label={t('couples.badges.unpublished', { count: unpublishedCount })}
          tint="warning"
        />
      )}
    </>
  );
}
