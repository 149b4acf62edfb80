import Layers from 'lucide-react-native/icons/layers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NO_SCENE } from '../../utils/scene-names';
import { SelectField } from '../form/SelectField';
import { SceneSheet } from '../scenes/SceneSheet';

interface UploadSceneFieldProps {
  coupleId: string;
  scene: string;
  onChange: (scene: string) => void;
}

export function UploadSceneField({ coupleId, scene, onChange }: UploadSceneFieldProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function chooseScene(sceneName: string) {
    onChange(sceneName);
    setIsOpen(false);
  }

  return (
    <>
      <SelectField
        icon={Layers}
        label={t('upload.sceneLabel')}
        onPress={() => setIsOpen(true)}
        placeholder={t('photoManagement.scene.none')}
        valueText={scene === NO_SCENE ? undefined : scene}
      />
      <SceneSheet
        coupleId={coupleId}
        isOpen={isOpen}
        onChoose={chooseScene}
        onClose={() => setIsOpen(false)}
        sceneName={scene}
        title={t('upload.sceneLabel')}
      />
    </>
  );
}
