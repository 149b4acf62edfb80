import type { Scene } from '@duvak/api-types';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../hooks/use-connection';
import { useScenes } from '../../hooks/use-scenes';
import { findSceneName, NO_SCENE } from '../../utils/scene-names';
import { Button } from '../Button';
import { FormTextField } from '../form/FormTextField';
import { NextPageState } from '../NextPageState';
import { OptionRow } from '../OptionRow';
import { RowGroup } from '../RowGroup';
import { Sheet, type SheetProps } from '../Sheet';
import { useSceneNameForm } from './use-scene-name-form';

interface SceneSheetProps extends Omit<SheetProps, 'children'> {
  coupleId: string;
  /** The checked scene, which can be `NO_SCENE`. */
  sceneName?: string;
  /** Receives an existing name, a new name or `NO_SCENE`. The caller closes the sheet. */
  onChoose: (sceneName: string) => void;
  /** While true, the sheet shows a spinner and ignores choices. */
  isLoading?: boolean;
  /** While offline, hides the scenes and disables the button, which says why. */
  needsConnection?: boolean;
}

/** Lets staff choose one of a couple's scenes, a new scene, or none. */
export function SceneSheet({
  coupleId,
  sceneName,
  onChoose,
  isLoading,
  needsConnection,
  ...sheetProps
}: SceneSheetProps) {
  const { t } = useTranslation();
  const { data: scenes, error, refetch } = useScenes(coupleId, sheetProps.isOpen);
  const isBlocked = useIsOffline() && needsConnection;

  function chooseScene(name: string) {
    if (sheetProps.isOpen && !isLoading && !isBlocked) onChoose(name);
  }

  function renderOption(name: string, photoCount?: number) {
    return (
      <OptionRow
        isSelected={name === sceneName}
        key={name}
        onSelect={() => chooseScene(name)}
        subtitle={photoCount ? t('common.photoCount', { count: photoCount }) : undefined}
        title={name || t('photoManagement.scene.none')}
      />
    );
  }

  const isUnsavedScene = !!sceneName && !scenes?.some(({ name }) => name === sceneName);
  return (
    <Sheet {...sheetProps}>
      {!isBlocked && (
        <RowGroup>
          {scenes?.map(({ name, photoCount }) => name && renderOption(name, photoCount))}
          {isUnsavedScene && renderOption(sceneName)}
          {renderOption(NO_SCENE)}
        </RowGroup>
      )}
      {!isBlocked && !scenes && <NextPageState error={error} onRetry={() => void refetch()} />}
      <NewSceneForm
        isLoading={isLoading}
        needsConnection={needsConnection}
        onSubmit={chooseScene}
        scenes={scenes ?? []}
      />
    </Sheet>
  );
}

interface NewSceneFormProps {
  scenes: readonly Scene[];
  isLoading?: boolean;
  needsConnection?: boolean;
  onSubmit: (sceneName: string) => void;
}

function NewSceneForm({ scenes, isLoading, needsConnection, onSubmit }: NewSceneFormProps) {
  const { t } = useTranslation();
  const form = useSceneNameForm();
  const submitName = () =>
    void form.handleSubmit(({ newName }) => onSubmit(findSceneName(scenes, newName) ?? newName))();
  return (
    <>
      <FormTextField
        control={form.control}
        label={t('photoManagement.scene.new')}
        name="newName"
        onSubmitEditing={submitName}
        placeholder={t('photoManagement.scene.example')}
        returnKeyType="done"
      />
      <Button
        isLoading={isLoading}
        label={t('photoManagement.scene.use')}
        needsConnection={needsConnection}
        onPress={submitName}
      />
    </>
  );
}
