import { colors, spacing } from '@duvak/theme';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { FocusedStatusBar } from '../../components/FocusedStatusBar';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ExportActions } from '../../components/viewer/ExportActions';
import { ViewerControls } from '../../components/viewer/ViewerControls';
import { ViewerPager } from '../../components/viewer/ViewerPager';
import type { ScreenProps } from '../../navigation/stack';

/** The pager has one page, so its index never changes. */
function ignoreIndexChange() {}

/** The image of an order line, with zoom. Save and Share export its full-size file. */
export function OrderImageScreen({ navigation, route }: ScreenProps<'OrderImage'>) {
  const { t } = useTranslation();
  const { image } = route.params;
  const viewport = useSafeAreaFrame();
  const dismissY = useSharedValue(0);
  const [hasControls, setHasControls] = useState(true);
  const toggleControls = useCallback(() => setHasControls((isVisible) => !isVisible), []);
  const closeViewer = useCallback(() => navigation.goBack(), [navigation]);

  return (
    <View onAccessibilityEscape={closeViewer} style={styles.screen}>
      <FocusedStatusBar isOnDark />
      <ViewerPager
        dismissY={dismissY}
        index={0}
        onChangeIndex={ignoreIndexChange}
        onDismiss={closeViewer}
        onTap={toggleControls}
        photos={[image]}
        positionText={image.filename}
        viewport={viewport}
      />
      <ViewerControls
        dismissY={dismissY}
        isVisible={hasControls}
        onClose={closeViewer}
        subtitle={t('orders.staff.imageSize', { width: image.width, height: image.height })}
        title={image.filename}
      >
        <OfflineBanner />
        <View style={styles.actions}>
          <ExportActions photo={image} />
        </View>
      </ViewerControls>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.backgroundInverse },
  actions: { flexDirection: 'row', paddingHorizontal: spacing.xxl },
});
