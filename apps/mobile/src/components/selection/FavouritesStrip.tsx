import type { Couple } from '@duvak/api-types';
import { radii, tints } from '@duvak/theme';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFirstFavourites } from '../../hooks/use-photos';
import { PhotoImage } from '../PhotoImage';
import { SkeletonBlock } from '../Skeleton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const CELL_COUNT = 5;

/** The first favourites and the count of the others. It opens all of them. */
export function FavouritesStrip({ couple }: { couple: Couple }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const photos = useFirstFavourites(couple, CELL_COUNT).data;
  const count = couple.favouriteCount;
  const thumbnailCount = count > CELL_COUNT ? CELL_COUNT - 1 : count;

  function renderCell(index: number) {
    const photo = photos?.[index];
    if (index >= count) return null;
    if (index === thumbnailCount) {
      return (
        <View style={[styles.content, styles.remainder]}>
          <Text color="primary" numberOfLines={1} variant="bodyStrong">
            {`+${count - thumbnailCount}`}
          </Text>
        </View>
      );
    }
    if (!photo) return <SkeletonBlock style={styles.content} />;
    return (
      <PhotoImage
        path={photo.thumbUrl}
        placeholderColor={photo.placeholder}
        style={styles.content}
      />
    );
  }

  return (
    <Touchable
      aria-label={t('gallery.card.view', { count })}
      onPress={() =>
        navigation.navigate('CouplePhotos', { coupleId: couple.id, filter: 'favourites' })
      }
      style={styles.strip}
    >
      {Array.from({ length: CELL_COUNT }, (_, index) => (
        <View key={index} style={styles.cell}>
          {renderCell(index)}
        </View>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 4 },
  cell: { flex: 1, aspectRatio: 1 },
  content: { flex: 1, borderRadius: radii.thumbnail },
  remainder: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tints.info.background,
  },
});
