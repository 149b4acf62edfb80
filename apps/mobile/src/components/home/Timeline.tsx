import { stageValues, type Couple, type Stage } from '@duvak/api-types';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDateFormatter } from '../../hooks/use-date-formatter';
import { getStageNumber } from '../../utils/couples';
import { isInCurrentYear } from '../../utils/dates';
import { Card } from '../Card';
import { TimelineStep } from '../TimelineStep';

type StageStatus = 'completed' | 'current' | 'upcoming';

function getStageStatus(stage: Stage, currentStage: Stage): StageStatus {
  if (stage === currentStage) return 'current';
  return getStageNumber(stage) < getStageNumber(currentStage) ? 'completed' : 'upcoming';
}

export function Timeline({ couple }: { couple: Couple }) {
  return (
    <Card>
      <View role="list">
        {stageValues.map((stage) => (
          <StageStep
            key={stage}
            reachedOn={couple.timeline.find((entry) => entry.stage === stage)?.reachedOn}
            stage={stage}
            status={getStageStatus(stage, couple.stage)}
          />
        ))}
      </View>
    </Card>
  );
}

interface StageStepProps {
  stage: Stage;
  status: StageStatus;
  /** Undefined for a skipped or upcoming stage. */
  reachedOn: string | undefined;
}

function StageStep({ stage, status, reachedOn }: StageStepProps) {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const date =
    reachedOn && formatDate(reachedOn, isInCurrentYear(reachedOn) ? 'short' : 'shortWithYear');

  return (
    <TimelineStep
      date={date}
      description={status === 'current' ? t(`home.stageDescriptions.${stage}`) : undefined}
      isLast={stage === stageValues.at(-1)}
      name={t(`common.stages.${stage}`)}
      status={status}
      statusLabel={t(`home.stageStatuses.${status}`)}
    />
  );
}
