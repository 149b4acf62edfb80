import Merge from 'lucide-react-native/icons/merge';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRenameScene, useScenes } from '../../hooks/use-scenes';
import { showToast } from '../../stores/toast-store';
import { showSubmitError } from '../../utils/form-errors';
import { findSceneName } from '../../utils/scene-names';
import { Banner } from '../Banner';
import { ConfirmSheet } from '../ConfirmSheet';
import { FormTextField } from '../form/FormTextField';
import { useSceneNameForm } from './use-scene-name-form';

interface RenameSceneSheetProps {
  coupleId: string;
  /** The sheet is open while this is defined. */
  name: string | undefined;
  onClose: () => void;
}

export function RenameSceneSheet({ coupleId, name, onClose }: RenameSceneSheetProps) {
  const { t } = useTranslation();
  const isOpen = name !== undefined;
  const { data: scenes = [], isLoading: areScenesLoading } = useScenes(coupleId, isOpen);
  const rename = useRenameScene(coupleId);
  const form = useSceneNameForm();
  const { control, reset } = form;
  useEffect(() => {
    if (name) reset({ newName: name });
  }, [name, reset]);

  const typedName = useWatch({ control, name: 'newName' });
  const otherScenes = scenes.filter((scene) => scene.name !== name);
  // After the request, the list also holds the renamed scene itself.
  const mergeName = isOpen && !rename.isPending && findSceneName(otherScenes, typedName);

  async function renameScene({ newName }: { newName: string }) {
    if (!name) return;
    try {
      await rename.mutateAsync({ name, newName });
      onClose();
      showToast(
        mergeName
          ? t('photoManagement.rename.merged', { name: mergeName })
          : t('photoManagement.rename.done'),
      );
    } catch (error) {
      showSubmitError(form, error);
    }
  }

  return (
    <ConfirmSheet
      confirmLabel={t(
        mergeName ? 'photoManagement.rename.merge' : 'photoManagement.rename.confirm',
      )}
      isLoading={rename.isPending || areScenesLoading}
      isOpen={isOpen}
      needsConnection
      onClose={onClose}
      onConfirm={() => void form.handleSubmit(renameScene)()}
      title={t('photoManagement.rename.title')}
    >
      <FormTextField
        control={control}
        label={t('photoManagement.rename.label')}
        name="newName"
        returnKeyType="done"
      />
      {!!mergeName && (
        <Banner
          icon={Merge}
          message={t('photoManagement.rename.mergeNotice', { name: mergeName })}
          tint="warning"
        />
      )}
    </ConfirmSheet>
  );
}
