import { inputLimits } from '@duvak/api-types';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { IconButton } from '../IconButton';
import { Text } from '../Text';

const { minimum, maximum } = inputLimits.CartLineInput.quantity;

interface QuantityStepperProps {
  /** Names the product in the labels for screen readers. */
  name: string;
  quantity: number;
  onChange: (quantity: number) => void;
  isDisabled?: boolean;
}

export function QuantityStepper({ name, quantity, onChange, isDisabled }: QuantityStepperProps) {
  const { t } = useTranslation();

  function changeQuantity(nextQuantity: number) {
    onChange(nextQuantity);
    AccessibilityInfo.announceForAccessibility(String(nextQuantity));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        isDisabled={isDisabled || quantity <= minimum}
        label={t('shop.quantity.decrease', { name })}
        onPress={() => changeQuantity(quantity - 1)}
        variant="secondary"
      />
      <Text isCentered style={styles.quantity} variant="heading">
        {quantity}
      </Text>
      <IconButton
        icon={Plus}
        isDisabled={isDisabled || quantity >= maximum}
        label={t('shop.quantity.increase', { name })}
        onPress={() => changeQuantity(quantity + 1)}
        variant="secondary"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  quantity: { minWidth: 40 },
});
