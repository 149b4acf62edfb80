import type { Photo } from '@duvak/api-types';
import { colors, spacing } from '@duvak/theme';
import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFavouriteToggle, useIsFavourite, useSelectionSummary } from '../../hooks/use-selection';
import { useAccountScope } from '../../stores/account-scope';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface ViewerActionsProps {
  coupleId: string;
  photo: Photo;
}

/** The row under the filmstrip: the couple's actions on `photo`, or its filename for staff. */
export function ViewerActions(props: ViewerActionsProps) {
  const isStaff = useAccountScope().account.role === 'staff';
  return (
    <View style={styles.row}>
      {isStaff ? (
        <FileDetails {...props} />
      ) : (
        <>
          <FavouriteAction {...props} />
          <RetouchAction {...props} />
        </>
      )}
    </View>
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
      style={styles.action}
    >
      <Heart
        color={isFavourite ? colors.accentInverse : colors.textInverse}
        fill={isFavourite ? colors.accentInverse : 'none'}
        opacity={isLocked && !isFavourite ? 0.4 : 1}
        size={26}
        strokeWidth={1.8}
      />
      <Text color="textInverse" variant="chip">
        {caption}
      </Text>
    </Touchable>
  );
}

function RetouchAction({ photo }: ViewerActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('NewRequest', { category: 'retouch', photoIds: [photo.id] })
      }
      style={styles.action}
    >
      <WandSparkles color={colors.textInverse} size={26} strokeWidth={1.8} />
      <Text color="textInverse" variant="chip">
        {t('messages.categories.retouch')}
      </Text>
    </Touchable>
  );
}

function FileDetails({ coupleId, photo }: ViewerActionsProps) {
  const { t } = useTranslation();
  const isFavourite = useIsFavourite(coupleId, photo.id);
  return (
    <View style={styles.action}>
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
  row: { flexDirection: 'row', justifyContent: 'space-evenly', paddingHorizontal: spacing.sm },
  action: {
    minWidth: 72,
    minHeight: 52,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
