import { colors, gradients } from '@duvak/theme';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Gradient } from './Gradient';

const CURVE_COUNT = 16;

/** Curves that start close together at the top right and fan out toward the bottom. */
const CURVES = Array.from({ length: CURVE_COUNT }, (_, index) => {
  const topX = 318 + index * 2;
  const bottomX = -50 + index * 31;
  return {
    path: `M ${topX} 0 C ${topX - 8 + index} 190, ${bottomX + 170 - index * 10} 205, ${bottomX} 370`,
    opacity: 0.1 + (index % 3) * 0.1,
  };
});

/** The brand drawing. It fills its parent. */
export function Veil() {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Gradient stops={gradients.veil} />
      <View style={StyleSheet.absoluteFill}>
        <Svg height="100%" preserveAspectRatio="none" viewBox="0 0 390 370" width="100%">
          {CURVES.map(({ path, opacity }) => (
            <Path
              d={path}
              fill="none"
              key={path}
              stroke={colors.veilLine}
              strokeOpacity={opacity}
            />
          ))}
        </Svg>
      </View>
    </View>
  );
}
