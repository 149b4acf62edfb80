import { spacing } from '@duvak/theme';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUploadStore } from '../../hooks/use-upload';
import { getErrorMessage } from '../../i18n/error-message';
import { countByStatus, isRetryable } from '../../utils/upload-files';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
import { Row } from '../Row';
import type { PickingPanelProps } from './panel-props';
import { UploadOutcome } from './UploadOutcome';
import { UploadSceneField } from './UploadSceneField';

/** The choices for photos that are not published, whichever phone uploaded them. */
export function OpenBatchPanel({ couple, upload, scene, onChangeScene }: PickingPanelProps) {
  const { t } = useTranslation();
  const { addPhotos, retryFiles, publishUpload, discardUpload } = useUploadStore();
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);

  const files = upload.publishedCount === undefined ? upload.files : [];
  const batchId = upload.batchId ?? couple.openBatch?.id;
  // The cached couple lags behind this phone's uploads until it is fetched again.
  const photoCount = Math.max(couple.openBatch?.photoCount ?? 0, countByStatus(files).created);
  const canRetry = files.some(isRetryable);
  const choiceProps = { isCompact: true, needsConnection: true, style: styles.choice };

  function confirmDiscard() {
    setIsDiscardOpen(false);
    void discardUpload(couple.id, batchId);
  }

  return (
    <>
      <Row
        icon={CloudAlert}
        subtitle={t('upload.openBatch.message', { count: photoCount })}
        tint="warning"
        title={t('upload.openBatch.title', { count: photoCount })}
      />
      {files.length === 0 && <Banner icon={Info} message={t('upload.openBatch.resumeHint')} />}
      {!!upload.publishError && (
        <Banner
          icon={CloudOff}
          message={getErrorMessage(upload.publishError)}
          tint="error"
          title={t('upload.publishFailed')}
        />
      )}
      <UploadOutcome coupleId={couple.id} files={files} />
      <UploadSceneField coupleId={couple.id} onChange={onChangeScene} scene={scene} />
      <View style={styles.choices}>
        {canRetry && (
          <Button
            {...choiceProps}
            label={t('upload.actions.retry')}
            onPress={() => void retryFiles(couple.id)}
          />
        )}
        {!!batchId && photoCount > 0 && (
          <Button
            {...choiceProps}
            label={t('upload.actions.publish')}
            onPress={() => void publishUpload(couple.id, batchId)}
            variant={canRetry ? 'secondary' : 'primary'}
          />
        )}
        <Button
          {...choiceProps}
          isLoading={upload.activity === 'picking'}
          label={t('upload.actions.addMore')}
          onPress={() => void addPhotos(couple.id, scene)}
          variant="secondary"
        />
        <Button
          {...choiceProps}
          isLoading={upload.activity === 'discarding'}
          label={t('upload.actions.discard')}
          onPress={() => setIsDiscardOpen(true)}
          variant="dangerText"
        />
      </View>
      <ConfirmSheet
        confirmLabel={t('upload.discard.confirm')}
        isDestructive
        isOpen={isDiscardOpen}
        message={t('upload.discard.message', { count: photoCount })}
        needsConnection
        onClose={() => setIsDiscardOpen(false)}
        onConfirm={confirmDiscard}
        title={t('upload.discard.title')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  choice: { flexGrow: 1, flexBasis: '40%' },
});
