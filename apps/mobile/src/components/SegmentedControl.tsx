import { colors, radii, shadows, sizes, tints } from '@duvak/theme';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

const INNER_PADDING = 2;

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

/** A single choice among two or three short labels. */
export function SegmentedControl<Value extends string>({
  label,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: SegmentedControlProps<Value>) {
  return (
    <View aria-label={label} role="radiogroup" style={styles.track}>
      {values.map((value) => (
        <Touchable
          aria-checked={value === selectedValue}
          key={value}
          onPress={() => onSelect(value)}
          role="radio"
          style={[styles.segment, value === selectedValue && styles.selected]}
        >
          <Text color={value === selectedValue ? 'primary' : 'textSecondary'} variant="label">
            {getLabel(value)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: INNER_PADDING,
    borderRadius: radii.control,
    backgroundColor: tints.info.background,
  },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control - INNER_PADDING,
  },
  selected: { backgroundColor: colors.surface, boxShadow: shadows.control },
});
