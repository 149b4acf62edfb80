import type { AlbumDesignStatus } from '@duvak/api-types';
import { useTranslation } from 'react-i18next';

import { useAccountScope } from '../../stores/account-scope';
import { Badge } from '../Badge';

const STATUS_TINTS = { draft: 'neutral', submitted: 'warning', accepted: 'success' } as const;

export function AlbumStatusBadge({ status }: { status: AlbumDesignStatus }) {
  const { t } = useTranslation();
  const isToAccept = useAccountScope().account.role === 'staff' && status === 'submitted';
  const label = t(isToAccept ? 'album.toAccept' : `album.statuses.${status}`);
  return <Badge label={label} tint={STATUS_TINTS[status]} />;
}
