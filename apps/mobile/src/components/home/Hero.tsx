import type { Couple } from '@duvak/api-types';
import { colors, gradients, radii, spacing } from '@duvak/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDateFormatter } from '../../hooks/use-date-formatter';
import { countDaysBetween } from '../../utils/dates';
import { fitNamesToLine } from '../../utils/hero-names';
import { formatPartnerNames } from '../../utils/text';
import { Gradient } from '../Gradient';
import { NotificationBell } from '../notifications/NotificationBell';
import { PhotoImage } from '../PhotoImage';
import { Text } from '../Text';
import { Veil } from '../Veil';
import { HeroTopBar } from './HeroTopBar';

/** Heights below the status bar. */
const VEIL_HEIGHT = 233;
const PHOTO_HEIGHT = 253;
/** The countdown and its gap, at font scale 1. */
const COUNTDOWN_WIDTH = 88;

interface HeroProps {
  /** Undefined until it has loaded. */
  couple: Couple | undefined;
  /** The studio's current date. Without it there is no countdown. */
  today: string | undefined;
  /** Shows only the top bar, so that an error's retry button is visible on a small phone. */
  isCollapsed?: boolean;
}

export function Hero({ couple, today, isCollapsed }: HeroProps) {
  const insets = useSafeAreaInsets();
  const photo = couple?.coverPhoto;
  const minHeight = isCollapsed ? 0 : insets.top + (photo ? PHOTO_HEIGHT : VEIL_HEIGHT);

  return (
    <View style={[styles.hero, { minHeight, paddingTop: insets.top + spacing.sm }]}>
      {photo ? (
        <>
          <PhotoImage
            path={photo.previewUrl}
            placeholderColor={photo.placeholder}
            style={StyleSheet.absoluteFill}
          />
          <Gradient direction="vertical" stops={gradients.photoScrim} />
        </>
      ) : (
        <Veil />
      )}
      <HeroTopBar>
        <NotificationBell variant="onPhoto" />
      </HeroTopBar>
      {couple && <HeroCaption couple={couple} today={today} />}
    </View>
  );
}

function HeroCaption({ couple, today }: HeroProps & { couple: Couple }) {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const names = formatPartnerNames(couple.partnerNames);
  const dayCount = today === undefined ? undefined : countDaysBetween(today, couple.weddingDate);
  const hasCountdown = dayCount !== undefined && dayCount > 0;
  const { width, fontScale } = useWindowDimensions();
  const namesWidth =
    (width - 2 * spacing.gutter) / fontScale - (hasCountdown ? COUNTDOWN_WIDTH : 0);

  function formatDateLine() {
    if (dayCount === undefined || hasCountdown)
      return formatDate(couple.weddingDate, 'withWeekday');
    const date = formatDate(couple.weddingDate, 'long');
    return dayCount === 0
      ? t('home.countdown.today', { date })
      : t('home.countdown.after', { date, count: -dayCount });
  }

  return (
    <View style={styles.caption}>
      <View style={styles.titles}>
        <Text
          color="textInverse"
          role="heading"
          style={[styles.names, fitNamesToLine(names, namesWidth)]}
          variant="display"
        >
          {names}
        </Text>
        <Text color="textInverse">{formatDateLine()}</Text>
      </View>
      {hasCountdown && (
        <View accessible style={styles.countdown}>
          <Text color="textInverse" variant="display">
            {dayCount}
          </Text>
          <Text color="textInverse">{t('home.countdown.before', { count: dayCount })}</Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    justifyContent: 'space-between',
    gap: spacing.xxl,
    padding: spacing.gutter,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    overflow: 'hidden',
  },
  caption: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  titles: { flex: 1 },
  // A second line of names reaches above the darkest part of the scrim.
  names: {
    textShadowColor: colors.scrim,
    textShadowOffset: { width: 0, height: 1 },
    textShadowRadius: 6,
  },
  countdown: { alignItems: 'flex-end' },
});
