import type { ProductOption } from '@duvak/api-types';
import { colors, radii, spacing } from '@duvak/theme';
import { StyleSheet, View } from 'react-native';

import { useMoneyFormatter } from '../../hooks/use-money-formatter';
import { Field } from '../form/Field';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface OptionCardsProps {
  label: string;
  options: readonly ProductOption[];
  selectedId: string | undefined;
  onSelect: (optionId: string) => void;
}

export function OptionCards({ label, options, selectedId, onSelect }: OptionCardsProps) {
  const formatMoney = useMoneyFormatter();
  return (
    <Field label={label}>
      <View aria-label={label} role="radiogroup" style={styles.options}>
        {options.map((option) => (
          <Touchable
            aria-checked={option.id === selectedId}
            key={option.id}
            onPress={() => onSelect(option.id)}
            role="radio"
            style={[styles.option, option.id === selectedId && styles.selected]}
          >
            <Text isCentered variant="bodyStrong">
              {option.label}
            </Text>
            <Text color="textSecondary" isCentered variant="secondary">
              {formatMoney(option.priceMinor)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    minWidth: '30%',
    maxWidth: '100%',
    minHeight: 60,
    flexGrow: 1,
    justifyContent: 'center',
    padding: 5,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  selected: { padding: 4, borderWidth: 2, borderColor: colors.primary },
});
