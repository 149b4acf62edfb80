import type { Couple } from '@duvak/api-types';
import { spacing } from '@duvak/theme';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSeedCouple } from '../../hooks/use-couples';
import { useDateFormatter } from '../../hooks/use-date-formatter';
import { parseCalendarDate } from '../../utils/dates';
import { formatPartnerNames } from '../../utils/text';
import { Card } from '../Card';
import { Text } from '../Text';
import { CoupleAvatar } from './CoupleAvatar';
import { CoupleBadges } from './CoupleBadges';
import { StageBar } from './StageBar';

export const CoupleCard = memo(function CoupleCard({ couple }: { couple: Couple }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useDateFormatter();
  const seedCouple = useSeedCouple();
  const date = formatDate(couple.weddingDate, getDateFormat(couple.weddingDate));

  function openCouple() {
    seedCouple(couple);
    navigation.navigate('CoupleDetail', { coupleId: couple.id });
  }

  return (
    <Card onPress={openCouple} style={styles.card}>
      <CoupleAvatar couple={couple} />
      <View style={styles.details}>
        <View style={styles.titleLine}>
          <Text numberOfLines={2} style={styles.names} variant="bodyStrong">
            {formatPartnerNames(couple.partnerNames)}
          </Text>
          <CoupleBadges couple={couple} />
        </View>
        <Text color="textSecondary" style={styles.subtitle} variant="secondary">
          {`${date} · ${t(`common.stages.${couple.stage}`)}`}
        </Text>
        <StageBar stage={couple.stage} />
      </View>
    </Card>
  );
});

function getDateFormat(calendarDate: string) {
  const isThisYear = parseCalendarDate(calendarDate).getFullYear() === new Date().getFullYear();
  return isThisYear ? 'short' : 'shortWithYear';
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  details: { flex: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  names: { flexGrow: 1, flexShrink: 1 },
  subtitle: { marginTop: 2, marginBottom: spacing.sm },
});
