import type { Couple } from '@duvak/api-types';
import { radii, tints } from '@duvak/theme';
import { StyleSheet, View } from 'react-native';

import { formatMonogram } from '../../utils/couples';
import { PhotoImage } from '../PhotoImage';
import { Text } from '../Text';

/** The couple's cover photo, or their monogram until they have photos. */
export function CoupleAvatar({ couple: { coverPhoto, partnerNames } }: { couple: Couple }) {
  if (coverPhoto) {
    return (
      <PhotoImage
        path={coverPhoto.thumbUrl}
        placeholderColor={coverPhoto.placeholder}
        style={styles.avatar}
      />
    );
  }
  return (
    <View aria-hidden style={[styles.avatar, styles.monogram]}>
      <Text allowFontScaling={false} color="primary" style={styles.initials} variant="section">
        {formatMonogram(partnerNames)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { width: 60, height: 60, borderRadius: radii.control },
  monogram: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tints.info.background,
  },
  initials: { fontSize: 20 },
});
