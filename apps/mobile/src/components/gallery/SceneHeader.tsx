import { sizes, spacing } from '@duvak/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../Text';

interface SceneHeaderProps {
  title: string;
  photoCount: number;
  isFirst: boolean;
  /** A button after the count. */
  children?: ReactNode;
}

export function SceneHeader({ title, photoCount, isFirst, children }: SceneHeaderProps) {
  const { t } = useTranslation();
  return (
    <View style={[styles.header, !isFirst && styles.afterScene]}>
      <Text role="heading" style={styles.title} variant="section">
        {title}
      </Text>
      <Text color="textSecondary" variant="secondary">
        {t('common.photoCount', { count: photoCount })}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  afterScene: { marginTop: spacing.md },
  title: { flex: 1, paddingVertical: spacing.xs },
});
