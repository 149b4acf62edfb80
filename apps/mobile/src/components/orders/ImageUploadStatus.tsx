import { spacing } from '@duvak/theme';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ImageUpload } from '../../hooks/use-image-upload';
import { getErrorMessage } from '../../i18n/error-message';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

/** The progress of `upload`, or its failure with a retry. It renders nothing while idle. */
export function ImageUploadStatus({ upload }: { upload: ImageUpload }) {
  const { t } = useTranslation();
  if (upload.status === 'idle') return null;

  const cancelButton = (
    <Button
      isCompact
      label={t('common.actions.cancel')}
      onPress={upload.cancelUpload}
      variant="text"
    />
  );
  if (upload.status === 'uploading') {
    return (
      <View style={styles.row}>
        <View style={[styles.column, styles.wide]}>
          <Text color="textSecondary" variant="secondary">
            {t('products.upload.uploading')}
          </Text>
          <ProgressBar fraction={upload.fraction} label={t('products.upload.uploading')} />
        </View>
        {cancelButton}
      </View>
    );
  }
  return (
    <View style={styles.column}>
      <Banner
        icon={CircleAlert}
        message={getErrorMessage(upload.error)}
        tint="error"
        title={t('products.upload.failed')}
      />
      <View style={styles.row}>
        <Button
          isCompact
          label={t('common.actions.retry')}
          needsConnection
          onPress={upload.retryUpload}
          style={styles.wide}
          variant="secondary"
        />
        {cancelButton}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  column: { gap: spacing.sm },
  wide: { flex: 1 },
});
