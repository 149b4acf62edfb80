import type { SongList } from '@duvak/api-types';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Music from 'lucide-react-native/icons/music';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Footer } from '../../components/Footer';
import { StackHeader } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SongRow } from '../../components/songs/SongRow';
import { SongsIntro } from '../../components/songs/SongsIntro';
import { useSongs } from '../../hooks/use-songs';
import { useOwnCoupleId } from '../../stores/account-scope';

export function SongsScreen() {
  const { t } = useTranslation();
  const songsQuery = useSongs(useOwnCoupleId());

  return (
    <Screen header={<StackHeader title={t('songs.title')} />}>
      <QueryView query={songsQuery}>
        {(songList) => (
          <>
            <ScrollContent hasFooter={!songList.isLocked} refreshQueries={[songsQuery]}>
              <SongListContent {...songList} />
            </ScrollContent>
            {!songList.isLocked && <AddSongFooter {...songList} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function SongListContent({ items, isLocked, songLimit }: SongList) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (items.length === 0) {
    const variant = isLocked ? 'emptyLocked' : 'empty';
    return (
      <EmptyState
        icon={isLocked ? Lock : Music}
        message={t(`songs.${variant}.message`, { limit: songLimit })}
        tint="warning"
        title={t(`songs.${variant}.title`)}
      />
    );
  }

  return (
    <>
      <SongsIntro count={items.length} limit={songLimit} />
      {isLocked && <Banner icon={Lock} message={t('errors.songs_locked')} />}
      <RowGroup>
        {items.map((song) => (
          <SongRow
            key={song.id}
            onEdit={isLocked ? undefined : () => navigation.navigate('SongForm', { song })}
            song={song}
          />
        ))}
      </RowGroup>
    </>
  );
}

function AddSongFooter({ items, songLimit }: SongList) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFull = items.length >= songLimit;
  return (
    <Footer note={isFull ? t('songs.fullNote', { limit: songLimit }) : t('songs.editableNote')}>
      <Button
        icon={Plus}
        isDisabled={isFull}
        label={t('songs.add')}
        onPress={() => navigation.navigate('SongForm', {})}
      />
    </Footer>
  );
}
