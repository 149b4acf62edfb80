import type { ExportWarning } from '@duvak/api-types';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { SectionLabel } from '../SectionLabel';

/** Names each favourite that Lightroom's filter cannot single out, with the reason. */
export function ExportWarnings({ warnings }: { warnings: readonly ExportWarning[] }) {
  const { t } = useTranslation();
  if (warnings.length === 0) return null;

  return (
    <>
      <SectionLabel>{t('selectionExport.warnings.title', { count: warnings.length })}</SectionLabel>
      <RowGroup>
        {warnings.map(({ photoId, filename, reason, otherFilename = '' }) => (
          <Row
            icon={TriangleAlert}
            key={photoId}
            subtitle={t(`selectionExport.warnings.reasons.${reason}`, { otherFilename })}
            tint="warning"
            title={filename}
          />
        ))}
      </RowGroup>
    </>
  );
}
