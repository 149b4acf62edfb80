import { stageValues, type Couple } from '@duvak/api-types';
import { spacing } from '@duvak/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getStageNumber } from '../../utils/couples';
import { Card } from '../Card';
import { Text } from '../Text';
import { ChangeStageButton } from './ChangeStageButton';
import { StageBar } from './StageBar';

export function StageCard({ couple }: { couple: Couple }) {
  const { t } = useTranslation();
  const { stage } = couple;
  return (
    <Card>
      <View style={styles.summary}>
        <View accessible style={styles.titles}>
          <Text color="textSecondary" variant="secondary">
            {t('couples.stagePosition', {
              number: getStageNumber(stage),
              total: stageValues.length,
            })}
          </Text>
          <Text variant="heading">{t(`common.stages.${stage}`)}</Text>
        </View>
        <ChangeStageButton couple={couple} />
      </View>
      <StageBar stage={stage} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
});
