import PackageCheck from 'lucide-react-native/icons/package-check';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Footer } from '../../components/Footer';
import { Polaroids } from '../../components/gallery/Polaroids';
import { StackHeader } from '../../components/Header';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { PaymentBanner } from '../../components/shop/PaymentBanner';
import { Text } from '../../components/Text';
import { useMoneyFormatter } from '../../hooks/use-money-formatter';
import type { ScreenProps } from '../../navigation/stack';

export function OrderPlacedScreen({ navigation, route }: ScreenProps<'OrderPlaced'>) {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormatter();
  const { order } = route.params;
  const photos = order.lines.flatMap((line) => line.image ?? []);
  const title = t('shop.placed.title');

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Screen header={<StackHeader title={title} />}>
      <ScrollContent hasFooter>
        <EmptyState
          icon={photos.length > 0 ? undefined : PackageCheck}
          illustration={photos.length > 0 && <Polaroids photos={photos} />}
          message={t('shop.placed.message')}
          tint="success"
          title={t('shop.placed.thanks')}
        />
        <RowGroup>
          <Row
            title={t('shop.placed.number')}
            trailing={<Text selectable variant="heading">{`#${order.number}`}</Text>}
          />
          <Row
            title={t('shop.total')}
            trailing={<Text variant="heading">{formatMoney(order.totalMinor)}</Text>}
          />
        </RowGroup>
        <PaymentBanner />
      </ScrollContent>
      <Footer>
        <Button
          label={t('shop.placed.view')}
          onPress={() => navigation.replace('OrderDetail', { orderId: order.id })}
        />
        <Button
          isCompact
          label={t('common.actions.done')}
          onPress={() => navigation.goBack()}
          variant="text"
        />
      </Footer>
    </Screen>
  );
}
