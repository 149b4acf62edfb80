import type { GradientStop } from '@duvak/theme';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface GradientProps {
  stops: readonly GradientStop[];
  direction?: 'diagonal' | 'vertical';
}

/** Fills its parent. */
export function Gradient({ stops, direction = 'diagonal' }: GradientProps) {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.fill}>
      <Svg height="100%" preserveAspectRatio="none" viewBox="0 0 100 100" width="100%">
        <Defs>
          <LinearGradient
            id={gradientId}
            x1={0}
            x2={direction === 'diagonal' ? 1 : 0}
            y1={0}
            y2={1}
          >
            {stops.map(({ offset, color, opacity = 1 }) => (
              <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect fill={`url(#${gradientId})`} height={100} width={100} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
