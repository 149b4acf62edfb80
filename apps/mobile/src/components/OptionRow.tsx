import { colors, sizes } from '@duvak/theme';
import Check from 'lucide-react-native/icons/check';

import { Row } from './Row';
import { Touchable } from './Touchable';

interface OptionRowProps {
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onSelect: () => void;
}

/** One choice of a single-choice list. */
export function OptionRow({ title, subtitle, isSelected, onSelect }: OptionRowProps) {
  return (
    <Touchable aria-checked={isSelected} onPress={onSelect} role="radio">
      <Row
        subtitle={subtitle}
        title={title}
        trailing={isSelected && <Check color={colors.primary} size={sizes.icon} />}
      />
    </Touchable>
  );
}
