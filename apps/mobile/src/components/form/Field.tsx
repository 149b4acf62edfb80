import { colors, radii, sizes, spacing } from '@duvak/theme';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../Text';

export interface FieldProps {
  label: string;
  /** Only screen readers get the label, as in a search field. */
  isLabelHidden?: boolean;
  /** Shown at the end of the label's line, such as "11 / 40". */
  counter?: string;
  /** Shown below the control while there is no error. */
  hint?: string;
  error?: string;
}

/** The label, hint and error around a form control. */
export function Field({
  label,
  isLabelHidden,
  counter,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <View style={styles.line}>
          <Text color="textSecondary" style={styles.text} variant="label">
            {label}
          </Text>
          {!!counter && (
            <Text color="textSecondary" variant="secondary">
              {counter}
            </Text>
          )}
        </View>
      )}
      {children}
      {!!error && (
        <View accessible aria-live="polite" role="alert" style={styles.line}>
          <View style={styles.errorIcon}>
            <CircleAlert color={colors.error} size={15} />
          </View>
          <Text color="error" style={styles.text} variant="secondary">
            {error}
          </Text>
        </View>
      )}
      {!error && !!hint && (
        <Text color="textSecondary" style={styles.hint} variant="secondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

/** The box of a form control. */
export const controlStyles = StyleSheet.create({
  box: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  disabled: { borderColor: colors.divider, backgroundColor: colors.background },
});

const styles = StyleSheet.create({
  field: { gap: 6 },
  line: { flexDirection: 'row', gap: 6, marginHorizontal: spacing.xs },
  text: { flex: 1 },
  hint: { marginHorizontal: spacing.xs },
  errorIcon: { paddingTop: 2 },
});
