import type { ThreadStatus } from '@duvak/api-types';
import { useTranslation } from 'react-i18next';

import { Badge } from '../Badge';

const STATUS_TINTS = { open: 'warning', answered: 'success', closed: 'neutral' } as const;

export function ThreadStatusBadge({ status }: { status: ThreadStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`messages.statuses.${status}`)} tint={STATUS_TINTS[status]} />;
}
