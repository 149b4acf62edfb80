import type { DeliveryLink, PhotoSummary } from '@duvak/api-types';
import { colors, sizes, spacing } from '@duvak/theme';
import Clock from 'lucide-react-native/icons/clock';
import Download from 'lucide-react-native/icons/download';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDateFormatter } from '../../hooks/use-date-formatter';
import { useExternalLinks } from '../../hooks/use-external-links';
import { getExpiryWarningDays } from '../../utils/deliveries';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Row } from '../Row';
import { DeliveryArt } from './DeliveryArt';

const KIND_ICONS = { photos: Download, film: Play, clip: Play };

interface DeliveryCardProps {
  link: DeliveryLink;
  photo: PhotoSummary | undefined;
}

/** An open link is a button that opens the browser. An expired one is not a button. */
export function DeliveryCard({ link, photo }: DeliveryCardProps) {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const openExternal = useExternalLinks();
  const { expiresAt } = link;
  const url = link.state === 'open' ? link.url : undefined;

  function describeExpiry() {
    if (!expiresAt) return t('deliveries.noExpiry');
    const date = formatDate(expiresAt, 'long');
    return t(url ? 'deliveries.availableUntil' : 'deliveries.expiredOn', { date });
  }

  return (
    <Card
      onPress={url ? () => openExternal((links) => links.openUrl(url)) : undefined}
      style={styles.card}
    >
      <DeliveryArt icon={url ? KIND_ICONS[link.kind] : Clock} isFaded={!url} photo={photo} />
      <View style={styles.caption}>
        <Row subtitle={describeExpiry()} title={link.label} trailing={<LinkStatus link={link} />} />
      </View>
    </Card>
  );
}

function LinkStatus({ link }: { link: DeliveryLink }) {
  const { t } = useTranslation();
  if (link.state === 'expired') return <Badge label={t('deliveries.expired')} />;

  const count = getExpiryWarningDays(link);
  if (count === undefined) return <ExternalLink color={colors.primary} size={sizes.icon} />;
  const label = count === 0 ? t('deliveries.lastDay') : t('deliveries.daysLeft', { count });
  return <Badge label={label} tint="warning" />;
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.sm, paddingBottom: 0 },
  caption: { paddingHorizontal: spacing.sm },
});
