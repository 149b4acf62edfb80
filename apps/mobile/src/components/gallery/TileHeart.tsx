import { colors, radii, shadows, sizes } from '@duvak/theme';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFavouriteToggle, useIsFavourite } from '../../hooks/use-selection';
import { Touchable } from '../Touchable';

interface TileHeartProps {
  coupleId: string;
  photoId: string;
  /** The label of the photo's tile. */
  photoLabel: string;
}

/** The couple's heart. It subscribes to its own photo only, so a tap re-renders no other tile. */
export function TileHeartButton({ coupleId, photoId, photoLabel }: TileHeartProps) {
  const { t } = useTranslation();
  const { isFavourite, isLocked, toggleFavourite } = useFavouriteToggle(coupleId, photoId);
  return (
    <Touchable
      aria-checked={isFavourite}
      aria-label={t('gallery.favouritePhoto', { photoLabel })}
      disabled={isLocked}
      onPress={toggleFavourite}
      role="checkbox"
      style={[styles.corner, isLocked && !isFavourite && styles.locked]}
    >
      {isFavourite ? (
        <FilledHeart />
      ) : (
        // The dark fill shows on a light photo, and the white outline on a dark one.
        <Heart color={colors.textInverse} fill={colors.scrim} size={sizes.icon} />
      )}
    </Touchable>
  );
}

/** Shows staff that the couple chose the photo. */
export function TileHeartMarker({ coupleId, photoId, photoLabel }: TileHeartProps) {
  const { t } = useTranslation();
  return (
    useIsFavourite(coupleId, photoId) && (
      <View
        accessible
        aria-label={t('gallery.favouritePhoto', { photoLabel })}
        role="img"
        style={[styles.corner, styles.marker]}
      >
        <FilledHeart />
      </View>
    )
  );
}

function FilledHeart() {
  return (
    <View style={styles.disc}>
      <Heart color={colors.accent} fill={colors.accent} size={16} />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  locked: { opacity: 0.35 },
  marker: { pointerEvents: 'none' },
  disc: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.control,
  },
});
