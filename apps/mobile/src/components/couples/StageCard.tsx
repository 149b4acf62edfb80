import { stageValues, type Couple } from '@duvak/api-types';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getStageNumber } from '../../utils/couples';
import { Card } from '../Card';
import { Text } from '../Text';
import { StageBar } from './StageBar';

export function StageCard({ couple: { stage } }: { couple: Couple }) {
  const { t } = useTranslation();
  return (
    <Card>
      <View accessible>
        <Text color="textSecondary" variant="secondary">
          {t('couples.stagePosition', { number: getStageNumber(stage), total: stageValues.length })}
        </Text>
        <Text variant="heading">{t(`common.stages.${stage}`)}</Text>
      </View>
      <StageBar stage={stage} />
    </Card>
  );
}
