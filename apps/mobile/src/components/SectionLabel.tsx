import { spacing } from '@duvak/theme';
import { StyleSheet } from 'react-native';

import { Text } from './Text';

export function SectionLabel({ children }: { children: string }) {
  return (
    <Text color="textSecondary" role="heading" style={styles.label} variant="label">
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.sm, marginBottom: -spacing.xs, marginHorizontal: spacing.xs },
});
