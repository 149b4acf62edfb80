import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { useExternalLinks } from '../../hooks/use-external-links';
import { useSavePhoto, useSharePhoto, type ExportablePhoto } from '../../hooks/use-photo-export';
import { ConfirmSheet } from '../ConfirmSheet';
import { ViewerAction } from './ViewerAction';

/** Save and Share. Their state belongs to one photo, so give each photo its own `key`. */
export function ExportActions({ photo }: { photo: ExportablePhoto }) {
  const { t } = useTranslation();
  const openLink = useExternalLinks();
  const save = useSavePhoto(photo);
  const share = useSharePhoto(photo);

  function openSettings() {
    save.dismissRefusal();
    openLink((links) => links.openSettings());
  }

  return (
    <>
      <ViewerAction
        icon={save.isSaved ? Check : Download}
        label={t(save.isSaved ? 'gallery.save.saved' : 'gallery.save.action')}
        onPress={save.savePhoto}
        progress={save.progress}
      />
      <ViewerAction
        icon={Share}
        label={t('gallery.share.action')}
        onPress={share.sharePhoto}
        progress={share.progress}
      />
      <ConfirmSheet
        cancelLabel={t('gallery.save.notNow')}
        confirmLabel={t('gallery.save.openSettings')}
        isOpen={save.isPermissionRefused}
        message={t('gallery.save.permissionMessage')}
        onClose={save.dismissRefusal}
        onConfirm={openSettings}
        title={t('gallery.save.permissionTitle')}
      />
    </>
  );
}
