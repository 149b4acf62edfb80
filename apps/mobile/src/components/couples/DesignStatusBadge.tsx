import type { AlbumDesignStatus } from '@duvak/api-types';
import type { Tint } from '@duvak/theme';
import { useTranslation } from 'react-i18next';

import { Badge } from '../Badge';

const STATUS_TINTS: Record<AlbumDesignStatus, Tint> = {
  draft: 'neutral',
  submitted: 'warning',
  accepted: 'success',
};

export function DesignStatusBadge({ status }: { status: AlbumDesignStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`couples.design.status.${status}`)} tint={STATUS_TINTS[status]} />;
}
