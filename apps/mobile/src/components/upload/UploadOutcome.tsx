import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../i18n/error-message';
import { countByStatus, type UploadFile } from '../../utils/upload-files';
import { Banner } from '../Banner';
import { ShowFilesButton } from './ShowFilesButton';

const MAX_NAMED_FAILURES = 3;

interface UploadOutcomeProps {
  coupleId: string;
  files: readonly UploadFile[];
}

/** Explains every file that did not become a new photo. */
export function UploadOutcome({ coupleId, files }: UploadOutcomeProps) {
  const { t } = useTranslation();
  const counts = countByStatus(files);
  const namedFailures = files
    .filter(({ status }) => status === 'failed')
    .slice(0, MAX_NAMED_FAILURES);
  const unnamedFailureCount = counts.failed - namedFailures.length;

  return (
    <>
      {namedFailures.map(({ id, image, error }) => (
        <Banner
          icon={CircleAlert}
          key={id}
          message={getErrorMessage(error)}
          tint="error"
          title={`${image.filename}:`}
        />
      ))}
      {unnamedFailureCount > 0 && (
        <Banner
          icon={CircleAlert}
          message={t('upload.moreFailed', { count: unnamedFailureCount })}
          tint="error"
        />
      )}
      {counts.cancelled > 0 && (
        <Banner
          icon={CirclePause}
          message={t('upload.cancelled', { count: counts.cancelled })}
          tint="neutral"
        />
      )}
      {counts.duplicate > 0 && (
        <Banner icon={Copy} message={t('upload.duplicates', { count: counts.duplicate })} />
      )}
      {counts.created < files.length && <ShowFilesButton coupleId={coupleId} />}
    </>
  );
}
