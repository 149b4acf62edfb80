import { spacing } from '@duvak/theme';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextField } from '../form/TextField';
import { IconButton } from '../IconButton';

/** The limit of the `search` parameter of GET /couples. */
const MAX_SEARCH_LENGTH = 100;

interface CoupleSearchFieldProps {
  text: string;
  onChangeText: (text: string) => void;
}

export function CoupleSearchField({ text, onChangeText }: CoupleSearchFieldProps) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      icon={X}
      label={t('common.actions.clear')}
      onPress={() => onChangeText('')}
      variant="plain"
    />
  );
  return (
    <View style={styles.container}>
      <TextField
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        icon={Search}
        isLabelHidden
        label={t('couples.search')}
        maxLength={MAX_SEARCH_LENGTH}
        onChangeText={onChangeText}
        placeholder={t('couples.search')}
        trailing={text !== '' && clearButton}
        value={text}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
