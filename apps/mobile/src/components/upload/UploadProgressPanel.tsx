import { colors } from '@duvak/theme';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useOverallProgress, useUploadStore } from '../../hooks/use-upload';
import { isPending } from '../../utils/upload-files';
import { Button } from '../Button';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';
import type { UploadPanelProps } from './panel-props';
import { ShowFilesButton } from './ShowFilesButton';

export function UploadProgressPanel({ couple, upload: { activity, files } }: UploadPanelProps) {
  const { t } = useTranslation();
  const { cancelUpload } = useUploadStore();
  const fraction = useOverallProgress(couple.id);
  const subtitle = t('upload.galleryCount', { count: couple.photoCount });

  if (activity === 'publishing') {
    return (
      <>
        <Row
          icon={CloudUpload}
          subtitle={subtitle}
          title={t('upload.publishing')}
          trailing={<ActivityIndicator aria-hidden color={colors.primary} />}
        />
        <ProgressBar fraction={1} label={t('upload.overallProgress')} />
      </>
    );
  }

  const total = files.length;
  const number = Math.min(total, total - files.filter(isPending).length + 1);
  return (
    <>
      <Row
        icon={CloudUpload}
        subtitle={subtitle}
        title={t('upload.uploading', { number, total })}
        trailing={
          <Button
            isCompact
            label={t('upload.actions.cancel')}
            onPress={() => cancelUpload(couple.id)}
            variant="text"
          />
        }
      />
      <ProgressBar fraction={fraction} label={t('upload.overallProgress')} />
      <ShowFilesButton coupleId={couple.id} />
    </>
  );
}
