import { colors, spacing, type Tint } from '@duvak/theme';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Copy from 'lucide-react-native/icons/copy';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFileProgress } from '../../hooks/use-upload';
import { getErrorMessage } from '../../i18n/error-message';
import type { UploadFile, UploadFileStatus } from '../../utils/upload-files';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';

const STATUS_ICONS: Record<UploadFileStatus, { icon: LucideIcon; tint: Tint }> = {
  queued: { icon: Clock, tint: 'neutral' },
  uploading: { icon: CloudUpload, tint: 'info' },
  created: { icon: Check, tint: 'success' },
  duplicate: { icon: Copy, tint: 'info' },
  failed: { icon: CircleAlert, tint: 'error' },
  cancelled: { icon: CirclePause, tint: 'neutral' },
};

/** Shows no thumbnail, because decoding hundreds of camera files would exhaust memory. */
export const UploadFileRow = memo(function UploadFileRow({ file }: { file: UploadFile }) {
  const { t } = useTranslation();
  const { status, image, error } = file;
  return (
    <View style={styles.row}>
      <Row
        {...STATUS_ICONS[status]}
        subtitle={status === 'failed' ? getErrorMessage(error) : t(`upload.statuses.${status}`)}
        title={image.filename}
        trailing={status === 'uploading' && <FileProgress file={file} />}
      />
    </View>
  );
});

function FileProgress({ file }: { file: UploadFile }) {
  const fraction = useFileProgress(file.id);
  return (
    <View style={styles.progress}>
      <ProgressBar fraction={fraction} label={file.image.filename} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: spacing.gutter, borderBottomWidth: 1, borderColor: colors.divider },
  progress: { width: 72 },
});
