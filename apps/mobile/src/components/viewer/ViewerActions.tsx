import type { Photo } from '@duvak/api-types';
import { colors, spacing } from '@duvak/theme';
import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOffline } from '../../hooks/use-connection';
import { useFavouriteToggle, useIsFavourite, useSelectionSummary } from '../../hooks/use-selection';
import { useAccountScope } from '../../stores/account-scope';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ExportActions } from './ExportActions';
import { ACTION_ICON_SIZE, actionStyles, ViewerAction } from './ViewerAction';

interface ViewerActionsProps {
  coupleId: string;
  photo: Photo;
}

/** The row under the filmstrip: the couple's actions on `photo`, or its filename for staff. */
export function ViewerActions(props: ViewerActionsProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (useAccountScope().account.role === 'staff') return <FileDetails {...props} />;
  return (
    <>
      <View style={styles.row}>
        <FavouriteAction {...props} />
        <ExportActions key={props.photo.id} photo={props.photo} />
        <RetouchAction {...props} />
        <OrderAction {...props} />
      </View>
      {isOffline && (
        <Text color="textInverseSecondary" isCentered style={styles.note} variant="secondary">
          {t('gallery.viewer.offline')}
        </Text>
      )}
    </>
  );
}

function FavouriteAction({ coupleId, photo }: ViewerActionsProps) {
  const { t } = useTranslation();
  const { isFavourite, isLocked, toggleFavourite } = useFavouriteToggle(coupleId, photo.id);
  const { count, limit } = useSelectionSummary(coupleId);
  const caption = t(isLocked ? 'gallery.card.status.submitted' : 'gallery.counter', {
    count,
    limit,
  });
  return (
    <Touchable
      aria-checked={isFavourite}
      aria-label={t('gallery.viewer.favourite', { caption })}
      disabled={isLocked}
      onPress={toggleFavourite}
      role="checkbox"
      style={actionStyles.action}
    >
      <Heart
        color={isFavourite ? colors.accentInverse : colors.textInverse}
        fill={isFavourite ? colors.accentInverse : 'none'}
        opacity={isLocked && !isFavourite ? 0.4 : 1}
        size={ACTION_ICON_SIZE}
        strokeWidth={1.6}
      />
      <Text color="textInverse" isCentered variant="chip">
        {caption}
      </Text>
    </Touchable>
  );
}

function RetouchAction({ photo }: ViewerActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ViewerAction
      icon={WandSparkles}
      label={t('messages.categories.retouch')}
      onPress={() =>
        navigation.navigate('NewRequest', { category: 'retouch', photoIds: [photo.id] })
      }
    />
  );
}

function OrderAction({ photo }: ViewerActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ViewerAction
      icon={ShoppingBag}
      label={t('shop.order')}
      onPress={() => navigation.navigate('ChooseProduct', { photo })}
    />
  );
}

function FileDetails({ coupleId, photo }: ViewerActionsProps) {
  const { t } = useTranslation();
  const isFavourite = useIsFavourite(coupleId, photo.id);
  return (
    <View style={styles.details}>
      <Text color="textInverse" isCentered selectable variant="bodyStrong">
        {photo.filename}
      </Text>
      <Text color={isFavourite ? 'accentInverse' : 'textInverseSecondary'} variant="secondary">
        {t(isFavourite ? 'gallery.viewer.chosen' : 'gallery.viewer.notChosen')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: spacing.sm },
  note: { paddingHorizontal: spacing.gutter },
  details: {
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
  },
});
