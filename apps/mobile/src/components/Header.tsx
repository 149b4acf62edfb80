import { spacing, type TextVariant } from '@duvak/theme';
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Icon buttons, a badge or a short text. */
  trailing?: ReactNode;
}

/** The header of a tab's root screen. */
export function TabHeader(props: HeaderProps) {
  return <Header {...props} titleVariant="title" />;
}

/** The header of a screen above the tabs. */
export function StackHeader(props: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backButton = (
    <IconButton
      icon={ChevronLeft}
      label={t('common.actions.back')}
      onPress={() => navigation.goBack()}
    />
  );
  return <Header {...props} leading={backButton} titleVariant="heading" />;
}

function Header({
  title,
  subtitle,
  trailing,
  leading,
  titleVariant,
}: HeaderProps & { leading?: ReactNode; titleVariant: TextVariant }) {
  // A tab title is one word or two, which must shrink beside its buttons instead of breaking.
  const isTabTitle = titleVariant === 'title';
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.titles}>
        <Text
          adjustsFontSizeToFit={isTabTitle}
          numberOfLines={isTabTitle ? 1 : 2}
          role="heading"
          variant={titleVariant}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text color="textSecondary" numberOfLines={2} variant="secondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
