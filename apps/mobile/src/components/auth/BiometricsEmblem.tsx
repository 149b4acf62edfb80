import { colors, radii, tints } from '@duvak/theme';
import { StyleSheet, View } from 'react-native';

import { useBiometryLabels } from '../../hooks/use-biometrics';

/** A large, decorative symbol of the phone's biometrics. */
export function BiometricsEmblem() {
  const { icon: Icon } = useBiometryLabels();
  return (
    <View aria-hidden style={styles.ring}>
      <View style={styles.disc}>
        <Icon color={colors.veilLine} size={48} strokeWidth={1.3} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    padding: 12,
    borderRadius: radii.pill,
    backgroundColor: tints.info.background,
  },
  disc: { padding: 24, borderRadius: radii.pill, backgroundColor: colors.primary },
});
