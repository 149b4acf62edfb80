import { colors, radii, sizes, spacing, coverSwatches, type CoverSwatchName } from '@duvak/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field } from '../form/Field';
import { Touchable } from '../Touchable';

const SWATCH_NAMES = Object.keys(coverSwatches) as CoverSwatchName[];

interface SwatchPaletteProps {
  /** In the form #rrggbb. */
  selectedHex: string | null;
  onSelect: (hex: string) => void;
}

export function SwatchPalette({ selectedHex, onSelect }: SwatchPaletteProps) {
  const { t } = useTranslation();
  const label = t('content.options.palette');
  return (
    <Field label={label}>
      <View aria-label={label} role="radiogroup" style={styles.palette}>
        {SWATCH_NAMES.map((name) => {
          const hex = coverSwatches[name];
          return (
            <Touchable
              aria-checked={hex === selectedHex}
              aria-label={t(`content.options.swatches.${name}`)}
              key={name}
              onPress={() => onSelect(hex)}
              role="radio"
              style={styles.cell}
            >
              <View style={[styles.ring, hex === selectedHex && styles.selectedRing]}>
                <View style={[styles.swatch, { backgroundColor: hex }]} />
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  palette: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  cell: { width: '16.6%', alignItems: 'center' },
  ring: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.pill,
  },
  selectedRing: { borderColor: colors.primary },
  swatch: { flex: 1, borderWidth: 1, borderColor: colors.inputBorder, borderRadius: radii.pill },
});
