import { spacing } from '@duvak/theme';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { ErrorState } from '../../components/ErrorState';
import { Hero } from '../../components/home/Hero';
import { HeroScrollScreen } from '../../components/home/HeroScrollScreen';
import { Timeline } from '../../components/home/Timeline';
import { UpNext } from '../../components/home/UpNext';
import { SectionLabel } from '../../components/SectionLabel';
import { SkeletonCards } from '../../components/Skeleton';
import { useIsOffline } from '../../hooks/use-connection';
import { useHome } from '../../hooks/use-home';

export function HomeScreen() {
  const { t } = useTranslation();
  const { couple, today, pendingCards, hasMissingCards, queries } = useHome();
  const isOffline = useIsOffline();

  function refetchAll() {
    queries.forEach((query) => void query.refetch());
  }

  return (
    <HeroScrollScreen
      hero={<Hero couple={couple.data} isCollapsed={couple.isLoadingError} today={today} />}
      refreshQueries={queries}
    >
      {couple.isLoadingError && <ErrorState error={couple.error} onRetry={refetchAll} />}
      {!couple.isLoadingError && !pendingCards && (
        <>
          <SectionLabel>{t('home.upNext')}</SectionLabel>
          <View style={styles.skeleton}>
            <SkeletonCards cardCount={couple.data ? 1 : 4} />
          </View>
        </>
      )}
      {pendingCards && <UpNext cards={pendingCards} />}
      {couple.data && (
        <>
          {hasMissingCards && !isOffline && (
            <Banner icon={CloudOff} message={t('home.partlyLoaded')} tint="warning" />
          )}
          <SectionLabel>{t('home.progress')}</SectionLabel>
          <Timeline couple={couple.data} />
        </>
      )}
    </HeroScrollScreen>
  );
}

const styles = StyleSheet.create({
  // `SkeletonCards` has gutters of its own.
  skeleton: { marginHorizontal: -spacing.gutter },
});
