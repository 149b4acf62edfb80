import type { AddressDetails } from '@duvak/api-types';
import { StyleSheet, View } from 'react-native';

import { formatAddressLines } from '../../utils/address-lines';
import { Text } from '../Text';

export function AddressText({ address }: { address: AddressDetails }) {
  const [recipient, ...otherLines] = formatAddressLines(address);
  return (
    <View style={styles.address}>
      <Text variant="bodyStrong">{recipient}</Text>
      <Text color="textSecondary" variant="secondary">
        {otherLines.join('\n')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  address: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
