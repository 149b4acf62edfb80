import type { Song } from '@duvak/api-types';
import { spacing } from '@duvak/theme';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Music from 'lucide-react-native/icons/music';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useExternalLinks } from '../../hooks/use-external-links';
import { IconButton } from '../IconButton';
import { Row } from '../Row';

/** Without `onEdit`, the song is read-only. */
export function SongRow({ song, onEdit }: { song: Song; onEdit?: () => void }) {
  const { t } = useTranslation();
  const openExternal = useExternalLinks();
  const { title, artist, link } = song;

  const actions = (
    <View style={styles.actions}>
      {!!link && (
        <IconButton
          icon={ExternalLink}
          label={t('songs.listenTo', { title })}
          onPress={() => openExternal((links) => links.openUrl(link))}
          variant="plain"
        />
      )}
      {onEdit && (
        <IconButton
          icon={Pencil}
          label={t('songs.editSong', { title })}
          onPress={onEdit}
          variant="plain"
        />
      )}
    </View>
  );
  return <Row icon={Music} subtitle={artist} tint="warning" title={title} trailing={actions} />;
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginHorizontal: -spacing.sm },
});
