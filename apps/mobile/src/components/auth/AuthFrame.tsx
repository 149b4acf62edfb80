import { colors, radii, spacing } from '@duvak/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '../Screen';
import { Text } from '../Text';
import { Veil } from '../Veil';

interface AuthFrameProps {
  title: string;
  message: string;
  children: ReactNode;
}

/** The frame of the signed-out screens. The brand area shrinks when the keyboard opens. */
export function AuthFrame({ title, message, children }: AuthFrameProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Screen isDarkAtTop>
      <ScrollView
        bounces={false}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        <View style={[styles.brand, { paddingTop: insets.top + spacing.lg }]}>
          <Veil />
          <Text color="textInverse" variant="brand">
            {t('common.appName')}
          </Text>
          <Text color="textInverseSecondary">{t('auth.tagline')}</Text>
        </View>
        <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.xl }]}>
          <View style={styles.titles}>
            <Text role="heading" variant="section">
              {title}
            </Text>
            <Text color="textSecondary" variant="secondary">
              {message}
            </Text>
          </View>
          {children}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  brand: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: 28,
    paddingBottom: radii.sheet + spacing.xl,
  },
  panel: {
    gap: spacing.lg,
    marginTop: -radii.sheet,
    paddingHorizontal: spacing.xl,
    paddingTop: 28,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
  },
  titles: { gap: 2 },
});
