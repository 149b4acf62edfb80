import type { AlbumDesignStatus } from '@duvak/api-types';
import { useTranslation } from 'react-i18next';

import { Badge } from '../Badge';

const STATUS_TINTS = { draft: 'neutral', submitted: 'warning', accepted: 'success' } as const;

export function AlbumStatusBadge({ status }: { status: AlbumDesignStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`album.statuses.${status}`)} tint={STATUS_TINTS[status]} />;
}
