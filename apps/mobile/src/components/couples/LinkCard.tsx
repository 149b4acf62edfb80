import type { DeliveryLink, DeliveryLinkState } from '@duvak/api-types';
import { colors, sizes, spacing, type Tint } from '@duvak/theme';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Film from 'lucide-react-native/icons/film';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDateFormatter } from '../../hooks/use-date-formatter';
import { useExternalLinks } from '../../hooks/use-external-links';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Row } from '../Row';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { LinkActions } from './LinkActions';

const KIND_ICONS = { photos: Images, film: Film, clip: Clapperboard };
const STATE_TINTS: Record<DeliveryLinkState, Tint> = {
  hidden: 'warning',
  open: 'success',
  expired: 'neutral',
};

export function LinkCard({ coupleId, link }: { coupleId: string; link: DeliveryLink }) {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const openExternal = useExternalLinks();
  const { state, expiresAt, url } = link;

  function getSubtitle() {
    if (state === 'expired') return t('couples.links.closedToCouple');
    if (!expiresAt) return t('couples.links.noExpiry');
    return t('couples.links.validUntil', { date: formatDate(expiresAt, 'long') });
  }

  return (
    <Card style={styles.card}>
      <Row
        icon={KIND_ICONS[link.kind]}
        subtitle={getSubtitle()}
        tint={state === 'open' ? 'info' : 'neutral'}
        title={link.label}
        trailing={<Badge label={t(`couples.links.states.${state}`)} tint={STATE_TINTS[state]} />}
      />
      {!!url && (
        <Touchable
          onPress={() => openExternal((links) => links.openUrl(url))}
          role="link"
          style={styles.address}
        >
          <Text color="primary" numberOfLines={1} style={styles.addressText} variant="secondary">
            {url.replace('https://', '')}
          </Text>
          <ExternalLink color={colors.primary} size={16} />
        </Touchable>
      )}
      <LinkActions coupleId={coupleId} link={link} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.xs },
  address: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  addressText: { flex: 1 },
});
