import { colors, gradients, radii, spacing } from '@duvak/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Gradient } from '../Gradient';
import { Text } from '../Text';

const BAR_COUNT = 36;
const WAVEFORM_HEIGHT = 56;

/** Two sine waves of different periods look like a recording. */
const BAR_HEIGHTS = Array.from({ length: BAR_COUNT }, (_, index) => {
  const amplitude = Math.abs(Math.sin(index * 0.9) * 0.45 + Math.sin(index * 0.26) * 0.55);
  return WAVEFORM_HEIGHT * (0.14 + amplitude * 0.86);
});

/** A waveform that is highlighted in proportion to the chosen songs. */
export function SongsIntro({ count, limit }: { count: number; limit: number }) {
  const { t } = useTranslation();
  return (
    <View style={styles.card}>
      <Gradient stops={gradients.veil} />
      <View style={styles.waveform}>
        {BAR_HEIGHTS.map((height, index) => (
          <View
            key={index}
            style={[styles.bar, { height }, index / BAR_COUNT >= count / limit && styles.dimmedBar]}
          />
        ))}
      </View>
      <Text color="textInverse" variant="section">
        {t('songs.intro')}
      </Text>
      <Text color="textInverseSecondary">{t('songs.progress', { count, limit })}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.gutter, borderRadius: radii.card, overflow: 'hidden' },
  waveform: {
    height: WAVEFORM_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.lg,
  },
  bar: { width: 3, borderRadius: radii.pill, backgroundColor: colors.veilLine },
  dimmedBar: { opacity: 0.28 },
});
