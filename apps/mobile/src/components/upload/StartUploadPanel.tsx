import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useTranslation } from 'react-i18next';

import { useUploadStore } from '../../hooks/use-upload';
import { Button } from '../Button';
import { Row } from '../Row';
import type { PickingPanelProps } from './panel-props';
import { UploadOutcome } from './UploadOutcome';
import { UploadSceneField } from './UploadSceneField';

/** Starts an upload, below the outcome of the last published one. */
export function StartUploadPanel({ couple, upload, scene, onChangeScene }: PickingPanelProps) {
  const { t } = useTranslation();
  const { addPhotos } = useUploadStore();

  return (
    <>
      {upload.publishedCount === undefined ? (
        <Row
          icon={CloudUpload}
          subtitle={t('upload.start.message')}
          title={t('upload.start.title')}
        />
      ) : (
        <Row
          icon={CircleCheck}
          subtitle={t('upload.galleryCount', { count: couple.photoCount })}
          tint="success"
          title={t('upload.published', { count: upload.publishedCount })}
        />
      )}
      <UploadOutcome coupleId={couple.id} files={upload.files} />
      <UploadSceneField coupleId={couple.id} onChange={onChangeScene} scene={scene} />
      <Button
        icon={ImagePlus}
        isCompact
        isLoading={upload.activity === 'picking'}
        label={t('upload.actions.start')}
        needsConnection
        onPress={() => void addPhotos(couple.id, scene)}
        variant={couple.photoCount === 0 ? 'primary' : 'secondary'}
      />
    </>
  );
}
