import { useNavigation } from '@react-navigation/native';
import BookHeart from 'lucide-react-native/icons/book-heart';
import Link from 'lucide-react-native/icons/link';
import Music from 'lucide-react-native/icons/music';
import { useTranslation } from 'react-i18next';

import { useAlbumDesign } from '../../hooks/use-album';
import { useDeliveryLinks } from '../../hooks/use-delivery-links';
import { useSongs } from '../../hooks/use-songs';
import { summarizeLinks } from '../../utils/link-management';
import { AlbumStatusBadge } from '../album/AlbumStatusBadge';
import { SummaryRow } from '../SummaryRow';

export function AlbumDesignRow({ coupleId }: { coupleId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const designQuery = useAlbumDesign(coupleId);
  const status = designQuery.data?.design?.status;
  return (
    <SummaryRow
      icon={BookHeart}
      onPress={() => navigation.navigate('DesignReview', { coupleId })}
      query={designQuery}
      summarize={({ design }) =>
        design ? `${design.model.name} · ${design.coverColor.name}` : t('couples.design.none')
      }
      tint={status === 'submitted' ? 'warning' : 'info'}
      title={t('couples.design.title')}
      trailing={status && <AlbumStatusBadge status={status} />}
    />
  );
}

export function DeliveryLinksRow({ coupleId }: { coupleId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SummaryRow
      icon={Link}
      onPress={() => navigation.navigate('CoupleLinks', { coupleId })}
      query={useDeliveryLinks(coupleId)}
      summarize={(links) => summarizeLinks(links, t)}
      title={t('couples.links.title')}
    />
  );
}

export function ClipMusicRow({ coupleId }: { coupleId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SummaryRow
      icon={Music}
      onPress={() => navigation.navigate('CoupleSongs', { coupleId })}
      query={useSongs(coupleId)}
      summarize={({ items: { length: count } }) =>
        count > 0 ? t('couples.songs.count', { count }) : t('couples.songs.none')
      }
      title={t('couples.songs.title')}
    />
  );
}
