import { colors, sizes, spacing, type Tint } from '@duvak/theme';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  tint?: Tint;
  /** Shown before the text, instead of an icon. */
  leading?: ReactNode;
  /** Shown after the text, instead of the chevron of a tappable row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function Row({ title, subtitle, icon, tint, leading, trailing, onPress }: RowProps) {
  const content = (
    <>
      {icon ? <IconTile icon={icon} tint={tint} /> : leading}
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        {!!subtitle && (
          <Text color="textSecondary" variant="secondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing ?? (onPress && <ChevronRight color={colors.textMuted} size={18} />)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
