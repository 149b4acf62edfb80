import type { Photo } from '@duvak/api-types';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReplacePhoto } from '../../hooks/use-photo-management';
import { useServices } from '../../stores/app-scope';
import { showErrorToast, showToast } from '../../stores/toast-store';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { ProgressBar } from '../ProgressBar';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { getFailureMessage } from './failure-message';

/** The staff's menu in the viewer. An upload outlasts the menu, and then reports in a toast. */
export function PhotoMenu({ coupleId, photo }: { coupleId: string; photo: Photo }) {
  const { t } = useTranslation();
  const { imagePicker } = useServices();
  const { mutateAsync, isPending, error, variables, fraction } = useReplacePhoto(
    coupleId,
    photo.id,
  );
  const [isOpen, setIsOpen] = useState(false);
  const isVisibleRef = useRef(false);
  useEffect(() => {
    isVisibleRef.current = isOpen;
    return () => void (isVisibleRef.current = false);
  }, [isOpen]);

  function formatFailure(cause: unknown, filename: string) {
    return `${t('photoManagement.replace.failed', { filename })} ${getFailureMessage(cause)}`;
  }

  async function replacePhoto() {
    const [file] = await imagePicker.pickImages({ isMultiple: false });
    if (!file) return;
    const controller = new AbortController();
    try {
      await mutateAsync({ file, controller });
      setIsOpen(false);
      showToast(t('photoManagement.replace.done', { filename: photo.filename }));
    } catch (cause) {
      if (controller.signal.aborted || isVisibleRef.current) return;
      showToast(formatFailure(cause, file.filename), 'error');
    }
  }

  function renderContent() {
    if (isPending) {
      const label = t('photoManagement.replace.progress', { filename: variables.file.filename });
      return (
        <>
          <Text variant="label">{label}</Text>
          <ProgressBar fraction={fraction} label={label} />
          <Button
            // The server replaces the photo once it has the whole file.
            isLoading={fraction >= 1}
            label={t('common.actions.cancel')}
            onPress={() => variables.controller.abort()}
            variant="secondary"
          />
        </>
      );
    }
    return (
      <>
        {error && !variables.controller.signal.aborted && (
          <Banner
            icon={CircleAlert}
            message={formatFailure(error, variables.file.filename)}
            tint="error"
          />
        )}
        <Button
          icon={WandSparkles}
          label={t('photoManagement.replace.action')}
          needsConnection
          onPress={() => void replacePhoto().catch(showErrorToast)}
        />
      </>
    );
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('photoManagement.replace.menu')}
        onPress={() => setIsOpen(true)}
        variant="onDark"
      />
      <Sheet
        isOpen={isOpen}
        message={t('photoManagement.replace.message')}
        onClose={() => setIsOpen(false)}
        title={photo.filename}
      >
        {renderContent()}
      </Sheet>
    </>
  );
}
