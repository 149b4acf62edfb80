import { colors, spacing } from '@duvak/theme';
import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';

import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { controlStyles, Field, type FieldProps } from './Field';

interface SelectFieldProps extends FieldProps {
  valueText: string | undefined;
  placeholder: string;
  icon?: LucideIcon;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A field that shows a value and opens a picker. */
export function SelectField({
  valueText,
  placeholder,
  icon: Icon,
  isDisabled,
  onPress,
  ...fieldProps
}: SelectFieldProps) {
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${valueText ?? placeholder}`}
        disabled={isDisabled}
        onPress={onPress}
        style={[
          controlStyles.box,
          !!fieldProps.error && controlStyles.invalid,
          isDisabled && controlStyles.disabled,
        ]}
      >
        {Icon && <Icon color={colors.textMuted} size={18} />}
        <Text color={valueText ? 'text' : 'textMuted'} style={styles.value} variant="input">
          {valueText ?? placeholder}
        </Text>
        {!isDisabled && <ChevronDown color={colors.textMuted} size={18} />}
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.sm },
});
