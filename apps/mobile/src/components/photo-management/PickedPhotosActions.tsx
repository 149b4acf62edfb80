import { inputLimits } from '@duvak/api-types';
import { spacing } from '@duvak/theme';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSceneTitleFormatter } from '../../hooks/use-gallery-scenes';
import { useDeletePhotos } from '../../hooks/use-photo-management';
import type { PhotoPicking } from '../../hooks/use-photo-picking';
import { useMovePhotos } from '../../hooks/use-scenes';
import { showErrorToast, showToast } from '../../stores/toast-store';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
import { Footer } from '../Footer';
import { SceneSheet } from '../scenes/SceneSheet';
import { getFailureMessage } from './failure-message';

const MAX_PICKED_COUNT = Math.min(
  inputLimits.MovePhotosInput.photoIds.maxItems,
  inputLimits.DeletePhotosInput.photoIds.maxItems,
);

type SheetName = 'move' | 'delete';

interface PickedPhotosActionsProps {
  coupleId: string;
  picking: PhotoPicking;
}

/** The footer of the selection mode, with its sheets. A failure keeps the picked photos. */
export function PickedPhotosActions({ coupleId, picking }: PickedPhotosActionsProps) {
  const { t } = useTranslation();
  const formatSceneTitle = useSceneTitleFormatter();
  const move = useMovePhotos(coupleId);
  const deletion = useDeletePhotos(coupleId);
  const [openSheetName, setOpenSheetName] = useState<SheetName>();
  // Set when a sheet opens, so that its title outlasts the deleted photos.
  const [count, setCount] = useState(0);
  const photoIds = [...picking.pickedIds];
  const closeSheet = () => setOpenSheetName(undefined);

  function openSheet(sheetName: SheetName) {
    setCount(photoIds.length);
    setOpenSheetName(sheetName);
  }

  function finishAction(message: string) {
    closeSheet();
    picking.stopPicking();
    showToast(message);
  }

  function movePhotos(scene: string) {
    const message = t('photoManagement.move.done', { count, name: formatSceneTitle(scene) });
    move.mutateAsync({ photoIds, scene }).then(() => finishAction(message), showErrorToast);
  }

  function deletePhotos() {
    deletion.mutate(photoIds, {
      onSuccess: () => finishAction(t('photoManagement.delete.done', { count })),
      // The sheet can have been dismissed during the request.
      onError: () => setOpenSheetName('delete'),
    });
  }

  function openDeleteSheet() {
    if (deletion.isError) deletion.reset();
    openSheet('delete');
  }

  return (
    <>
      {picking.isPicking && (
        <ActionsFooter
          onDelete={openDeleteSheet}
          onMove={() => openSheet('move')}
          pickedCount={photoIds.length}
        />
      )}
      <SceneSheet
        coupleId={coupleId}
        isLoading={move.isPending}
        isOpen={openSheetName === 'move'}
        needsConnection
        onChoose={movePhotos}
        onClose={closeSheet}
        title={t('photoManagement.move.title', { count })}
      />
      <ConfirmSheet
        confirmLabel={t('photoManagement.delete.confirm', { count })}
        isDestructive
        isLoading={deletion.isPending}
        isOpen={openSheetName === 'delete'}
        message={t('photoManagement.delete.message')}
        needsConnection
        onClose={closeSheet}
        onConfirm={deletePhotos}
        title={t('photoManagement.delete.title', { count })}
      >
        {deletion.error && (
          <Banner icon={CircleAlert} message={getFailureMessage(deletion.error)} tint="error" />
        )}
      </ConfirmSheet>
    </>
  );
}

interface ActionsFooterProps {
  pickedCount: number;
  onMove: () => void;
  onDelete: () => void;
}

function ActionsFooter({ pickedCount, onMove, onDelete }: ActionsFooterProps) {
  const { t } = useTranslation();
  let disabledReason: string | undefined;
  if (pickedCount === 0) disabledReason = t('photoManagement.select.hint');
  if (pickedCount > MAX_PICKED_COUNT) {
    disabledReason = t('photoManagement.select.tooMany', { max: MAX_PICKED_COUNT });
  }
  const buttonProps = { isDisabled: !!disabledReason, needsConnection: true, style: styles.button };

  return (
    <Footer note={disabledReason}>
      <View style={styles.buttons}>
        <Button {...buttonProps} label={t('photoManagement.move.action')} onPress={onMove} />
        <Button
          {...buttonProps}
          label={t('common.actions.delete')}
          onPress={onDelete}
          variant="danger"
        />
      </View>
    </Footer>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
