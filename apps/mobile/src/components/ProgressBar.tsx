import { colors, radii, type ColorName } from '@duvak/theme';
import { StyleSheet, View } from 'react-native';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
}

export function ProgressBar({ fraction, label, color = 'primary' }: ProgressBarProps) {
  const percent = Math.min(1, fraction) * 100;
  return (
    <View
      accessible
      aria-label={label}
      aria-valuemax={100}
      aria-valuemin={0}
      aria-valuenow={Math.round(percent)}
      role="progressbar"
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.track },
  fill: { height: '100%', borderRadius: radii.pill },
});
