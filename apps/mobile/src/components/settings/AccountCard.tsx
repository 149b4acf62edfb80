import { radii, spacing } from '@duvak/theme';
import { StyleSheet, View } from 'react-native';

import { useAccountScope } from '../../stores/account-scope';
import { formatPhone } from '../../utils/phone';
import { Text } from '../Text';
import { Veil } from '../Veil';

/** Shows who is signed in. */
export function AccountCard({ name }: { name: string | undefined }) {
  const { account } = useAccountScope();
  return (
    <View style={styles.card}>
      <Veil />
      <Text color="textInverse" variant="title">
        {name}
      </Text>
      <Text color="textInverseSecondary">{formatPhone(account.username)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 124,
    justifyContent: 'flex-end',
    padding: spacing.gutter,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
});
