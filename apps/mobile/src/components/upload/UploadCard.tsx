import type { Couple } from '@duvak/api-types';
import { spacing } from '@duvak/theme';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useUpload } from '../../hooks/use-upload';
import { NO_SCENE } from '../../utils/scene-names';
import { Card } from '../Card';
import { OpenBatchPanel } from './OpenBatchPanel';
import { StartUploadPanel } from './StartUploadPanel';
import { UploadProgressPanel } from './UploadProgressPanel';

export function UploadCard({ couple }: { couple: Couple }) {
  const upload = useUpload(couple.id);
  const hasUnpublishedFiles = upload.files.length > 0 && upload.publishedCount === undefined;
  const hasOpenBatch = hasUnpublishedFiles || !!couple.openBatch?.photoCount;
  const lastFile = hasUnpublishedFiles ? upload.files.at(-1) : undefined;
  // After a return to an unfinished upload, Add more continues its scene.
  const [scene, setScene] = useState(lastFile?.scene ?? NO_SCENE);
  const pickingProps = { couple, upload, scene, onChangeScene: setScene };

  function renderPanel() {
    if (upload.activity === 'uploading' || upload.activity === 'publishing') {
      return <UploadProgressPanel couple={couple} upload={upload} />;
    }
    if (hasOpenBatch) return <OpenBatchPanel {...pickingProps} />;
    return <StartUploadPanel {...pickingProps} />;
  }

  return <Card style={styles.card}>{renderPanel()}</Card>;
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.xs, paddingHorizontal: 14 },
});
