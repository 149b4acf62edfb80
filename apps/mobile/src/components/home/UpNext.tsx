import type { DeliveryLink } from '@duvak/api-types';
import { colors, spacing } from '@duvak/theme';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDateFormatter } from '../../hooks/use-date-formatter';
import type { PendingCard } from '../../utils/pending-cards';
import { Card } from '../Card';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { SectionLabel } from '../SectionLabel';
import { JourneyRow } from './JourneyRow';

export function UpNext({ cards }: { cards: PendingCard[] }) {
  const { t } = useTranslation();
  const favouritesCard = cards.find((card) => card.kind === 'favourites');
  const rowCards = cards.filter((card) => card.kind !== 'favourites');
  if (cards.length === 0) return null;

  return (
    <>
      <SectionLabel>{t('home.upNext')}</SectionLabel>
      {favouritesCard && <FavouritesProgressCard {...favouritesCard} />}
      {rowCards.length > 0 && (
        <RowGroup>
          {rowCards.map((card) => (
            <PendingRow card={card} key={card.kind} />
          ))}
        </RowGroup>
      )}
    </>
  );
}

function FavouritesProgressCard({ count, limit }: { count: number; limit: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const progressText = t('home.favourites.progress', { count, limit });
  return (
    <Card
      onPress={() => navigation.navigate('CoupleTabs', { screen: 'Gallery' })}
      style={styles.favouritesCard}
    >
      <Row
        icon={Heart}
        subtitle={progressText}
        tint="accent"
        title={t('home.favourites.title')}
        trailing={<ChevronRight color={colors.textMuted} size={18} />}
      />
      <ProgressBar color="accent" fraction={count / limit} label={progressText} />
    </Card>
  );
}

function PendingRow({ card }: { card: Exclude<PendingCard, { kind: 'favourites' }> }) {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();

  function describeLinks([link, ...otherLinks]: DeliveryLink[]) {
    if (otherLinks.length > 0) return t('home.links.several', { count: otherLinks.length + 1 });
    if (!link?.expiresAt) return link?.label;
    return t('home.links.until', { label: link.label, date: formatDate(link.expiresAt, 'short') });
  }

  switch (card.kind) {
    case 'links':
      return (
        <JourneyRow
          route="Deliveries"
          subtitle={describeLinks(card.openLinks)}
          title={t('home.links.title')}
        />
      );
    case 'album':
      return (
        <JourneyRow
          route="AlbumDesign"
          subtitle={t(card.isDraft ? 'home.album.draft' : 'home.album.start')}
          title={t('home.album.title')}
        />
      );
    case 'songs':
      return (
        <JourneyRow
          route="Songs"
          subtitle={t('songs.progress', { count: card.count, limit: card.limit })}
          title={t('home.songs')}
        />
      );
    case 'guide':
      return (
        <JourneyRow
          route="ShootGuide"
          subtitle={t('guide.noteCount', { count: card.count })}
          title={t('home.guide')}
        />
      );
  }
}

const styles = StyleSheet.create({
  favouritesCard: { gap: 0, paddingTop: spacing.xs, paddingHorizontal: 14 },
});
