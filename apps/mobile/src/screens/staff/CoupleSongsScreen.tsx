import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import Music from 'lucide-react-native/icons/music';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { CoupleSubheader } from '../../components/couples/CoupleHeader';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SongRow } from '../../components/songs/SongRow';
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
