import type { Song } from '@duvak/api-types';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import Music from 'lucide-react-native/icons/music';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { CoupleSubheader } from '../../components/couples/CoupleHeader';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useExternalLinks } from '../../hooks/use-external-links';
import { useSongs } from '../../hooks/use-songs';
import type { ScreenProps } from '../../navigation/stack';

export function CoupleSongsScreen({ route }: ScreenProps<'CoupleSongs'>) {
  const { t } = useTranslation();
  const { coupleId } = route.params;
  const songsQuery = useSongs(coupleId);

  return (
    <Screen header={<CoupleSubheader coupleId={coupleId} title={t('couples.songs.title')} />}>
      <QueryView query={songsQuery}>
        {({ items: songs, isLocked }) => (
          <ScrollContent refreshQueries={[songsQuery]}>
            <Banner
              icon={isLocked ? Lock : Info}
              message={t(isLocked ? 'couples.songs.locked' : 'couples.songs.unlocked')}
            />
            {songs.length > 0 ? (
              <RowGroup>
                {songs.map((song) => (
                  <SongRow key={song.id} song={song} />
                ))}
              </RowGroup>
            ) : (
              <EmptyState
                icon={Music}
                message={t('couples.songs.emptyMessage')}
                title={t('couples.songs.none')}
              />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

function SongRow({ song: { title, artist, link } }: { song: Song }) {
  const { t } = useTranslation();
  const openExternal = useExternalLinks();
  const openButton = !!link && (
    <IconButton
      icon={ExternalLink}
      label={t('couples.songs.open', { title })}
      onPress={() => openExternal((links) => links.openUrl(link))}
      variant="secondary"
    />
  );
  return <Row icon={Music} subtitle={artist} tint="accent" title={title} trailing={openButton} />;
}
