import type { PhotoSummary } from '@duvak/api-types';
import { colors, radii } from '@duvak/theme';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { PhotoImage } from '../PhotoImage';
import { Veil } from '../Veil';

const ICON_CIRCLE_SIZE = 52;

interface DeliveryArtProps {
  /** Without it, the veil is drawn. */
  photo: PhotoSummary | undefined;
  icon: LucideIcon;
  isFaded: boolean;
}

export function DeliveryArt({ photo, icon: Icon, isFaded }: DeliveryArtProps) {
  return (
    <View style={styles.frame}>
      <View style={[StyleSheet.absoluteFill, isFaded && styles.faded]}>
        {photo ? (
          <PhotoImage
            path={photo.thumbUrl}
            placeholderColor={photo.placeholder}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Veil />
        )}
      </View>
      <View style={styles.iconCircle}>
        <Icon color={isFaded ? colors.textMuted : colors.primary} size={22} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 2.4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.chip,
    overflow: 'hidden',
  },
  // iOS ignores the filter.
  faded: { opacity: 0.4, filter: 'grayscale(1)' },
  iconCircle: {
    width: ICON_CIRCLE_SIZE,
    height: ICON_CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
