import { colors, durations, radii } from '@duvak/theme';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Row } from './Row';
import { Touchable } from './Touchable';

const TRACK_WIDTH = 48;
const TRACK_PADDING = 3;
const THUMB_SIZE = 24;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  /** Say why in `subtitle`. */
  isDisabled?: boolean;
}

/** A setting that is on or off. The whole row is one switch, for a thumb and a screen reader. */
export function SwitchRow({ isOn, onChange, isDisabled, ...rowProps }: SwitchRowProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durations.short }) }],
  }));

  return (
    <Touchable
      accessibilityHint={rowProps.subtitle}
      aria-checked={isOn}
      aria-label={rowProps.title}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      role="switch"
    >
      <Row
        {...rowProps}
        trailing={
          <View style={[styles.track, isOn && styles.trackOn, isDisabled && styles.disabled]}>
            <Animated.View style={[styles.thumb, !isOn && styles.thumbOff, thumbStyle]} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  trackOn: { backgroundColor: colors.primary },
  disabled: { opacity: 0.5 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  thumbOff: { borderWidth: 1, borderColor: colors.textMuted },
});
