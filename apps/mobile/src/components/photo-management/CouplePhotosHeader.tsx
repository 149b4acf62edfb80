import { useTranslation } from 'react-i18next';

import { useCouple } from '../../hooks/use-couples';
import type { Gallery } from '../../hooks/use-gallery';
import type { PhotoPicking } from '../../hooks/use-photo-picking';
import { useSelectionSummary } from '../../hooks/use-selection';
import { formatPartnerNames } from '../../utils/text';
import { Button } from '../Button';
import { StackHeader } from '../Header';

interface CouplePhotosHeaderProps {
  gallery: Gallery;
  picking: PhotoPicking;
}

export function CouplePhotosHeader({ gallery, picking }: CouplePhotosHeaderProps) {
  const { t } = useTranslation();
  const couple = useCouple(gallery.coupleId).data;
  const { status = 'open', ...counts } = useSelectionSummary(gallery.coupleId);
  const { isPicking, pickedIds, startPicking, stopPicking } = picking;
  const names = couple ? formatPartnerNames(couple.partnerNames) : t('common.tabs.gallery');
  const summary = [
    t('common.photoCount', { count: gallery.photoCount }),
    t(`gallery.card.status.${status}`, counts),
  ].join(' · ');

  const modeButton = !!gallery.data?.length && (
    <Button
      isCompact
      label={t(isPicking ? 'common.actions.cancel' : 'photoManagement.select.start')}
      onPress={isPicking ? stopPicking : startPicking}
      variant="text"
    />
  );
  return (
    <StackHeader
      subtitle={isPicking ? names : gallery.data && summary}
      title={isPicking ? t('photoManagement.select.count', { count: pickedIds.size }) : names}
      trailing={modeButton}
    />
  );
}
