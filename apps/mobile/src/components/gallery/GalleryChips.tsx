import { colors, spacing } from '@duvak/theme';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { PhotoFilter } from '../../hooks/use-gallery';
import { useSceneTitleFormatter, type GalleryScenes } from '../../hooks/use-gallery-scenes';
import { Chip, ChipBar } from '../Chip';

interface GalleryChipsProps {
  filter: PhotoFilter;
  onChangeFilter: (filter: PhotoFilter) => void;
  scenes: GalleryScenes;
  isLoadingPages: boolean;
}

/** The two filters, then a chip for each scene that scrolls to it. */
export function GalleryChips({
  filter,
  onChangeFilter,
  scenes,
  isLoadingPages,
}: GalleryChipsProps) {
  const { t } = useTranslation();
  const formatSceneTitle = useSceneTitleFormatter();
  const heartColor = filter === 'favourites' ? colors.accentInverse : colors.accent;

  /** The current filter's chip scrolls back to the first scene. */
  function chooseFilter(nextFilter: PhotoFilter) {
    const [firstName] = scenes.names;
    if (nextFilter === filter && firstName !== undefined) scenes.jumpToScene(firstName);
    else scenes.endJump();
    onChangeFilter(nextFilter);
  }

  return (
    <View style={styles.chips}>
      <ChipBar>
        <Chip
          isSelected={filter === 'all'}
          label={t('gallery.all')}
          onPress={() => chooseFilter('all')}
        />
        <Chip
          isSelected={filter === 'favourites'}
          label={t('gallery.favourites')}
          leading={<Heart color={heartColor} fill={heartColor} size={14} />}
          onPress={() => chooseFilter('favourites')}
        />
        {scenes.names.map((name) => (
          <Chip
            key={name}
            label={formatSceneTitle(name)}
            leading={
              isLoadingPages &&
              name === scenes.jumpName && <ActivityIndicator aria-hidden color={colors.primary} />
            }
            onPress={() => scenes.jumpToScene(name)}
          />
        ))}
      </ChipBar>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { paddingBottom: spacing.sm },
});
