import type { Couple } from '@duvak/api-types';
import { spacing } from '@duvak/theme';
import { StyleSheet } from 'react-native';

import { useUpload } from '../../hooks/use-upload';
import { Card } from '../Card';
import { OpenBatchPanel } from './OpenBatchPanel';
import { StartUploadPanel } from './StartUploadPanel';
import { UploadProgressPanel } from './UploadProgressPanel';

export function UploadCard({ couple }: { couple: Couple }) {
  const upload = useUpload(couple.id);
  const hasUnpublishedFiles = upload.files.length > 0 && upload.publishedCount === undefined;
  const hasOpenBatch = hasUnpublishedFiles || !!couple.openBatch?.photoCount;

  function renderPanel() {
    if (upload.activity === 'uploading' || upload.activity === 'publishing') {
      return <UploadProgressPanel couple={couple} upload={upload} />;
    }
    if (hasOpenBatch) return <OpenBatchPanel couple={couple} upload={upload} />;
    return <StartUploadPanel couple={couple} upload={upload} />;
  }

  return <Card style={styles.card}>{renderPanel()}</Card>;
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.xs, paddingHorizontal: 14 },
});
