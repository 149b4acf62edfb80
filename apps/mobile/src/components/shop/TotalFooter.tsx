import { spacing } from '@duvak/theme';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMoneyFormatter } from '../../hooks/use-money-formatter';
import { Button } from '../Button';
import { Footer } from '../Footer';
import { Text } from '../Text';

interface TotalFooterProps extends Omit<ComponentProps<typeof Button>, 'style'> {
  totalMinor: number;
  note?: string;
}

/** A total beside the screen's main button. */
export function TotalFooter({ totalMinor, note, ...buttonProps }: TotalFooterProps) {
  const { t } = useTranslation();
  const total = useMoneyFormatter()(totalMinor);
  return (
    <Footer note={note}>
      <View style={styles.line}>
        <View accessible aria-label={`${t('shop.total')} ${total}`} role="group">
          <Text color="textSecondary" variant="secondary">
            {t('shop.total')}
          </Text>
          <Text variant="heading">{total}</Text>
        </View>
        <Button {...buttonProps} style={styles.button} />
      </View>
    </Footer>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  button: { width: '55%', flexShrink: 1 },
});
