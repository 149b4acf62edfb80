import { stageValues, type Couple, type Stage } from '@duvak/api-types';
import { colors, radii, spacing, tints } from '@duvak/theme';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDateFormatter } from '../../hooks/use-date-formatter';
import { getStageNumber } from '../../utils/couples';
import { isInCurrentYear } from '../../utils/dates';
import { Card } from '../Card';
import { Text } from '../Text';

const MARKER_SIZE = 22;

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
          <TimelineStep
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

interface TimelineStepProps {
  stage: Stage;
  status: StageStatus;
  /** Undefined for a skipped or upcoming stage. */
  reachedOn: string | undefined;
}

function TimelineStep({ stage, status, reachedOn }: TimelineStepProps) {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const isLast = stage === stageValues.at(-1);
  const name = t(`common.stages.${stage}`);
  const date =
    reachedOn && formatDate(reachedOn, isInCurrentYear(reachedOn) ? 'short' : 'shortWithYear');
  const description = status === 'current' && t(`home.stageDescriptions.${stage}`);
  const label = [name, t(`home.stageStatuses.${status}`), date, description].filter(Boolean);

  return (
    <View accessible aria-label={label.join(', ')} role="listitem" style={styles.step}>
      <View style={styles.rail}>
        <View style={[styles.marker, markerStyles[status]]}>
          {status === 'completed' && <Check color={colors.textInverse} size={13} strokeWidth={3} />}
        </View>
        {!isLast && <View style={[styles.line, status === 'completed' && styles.completedLine]} />}
      </View>
      <View style={[styles.texts, !isLast && styles.spacedTexts]}>
        <View style={styles.titleLine}>
          <Text
            color={status === 'upcoming' ? 'textMuted' : 'text'}
            style={styles.name}
            variant={status === 'current' ? 'bodyStrong' : 'body'}
          >
            {name}
          </Text>
          <Text color="textSecondary" variant="secondary">
            {date}
          </Text>
        </View>
        {description && (
          <Text color="textSecondary" variant="secondary">
            {description}
          </Text>
        )}
      </View>
    </View>
  );
}

const markerStyles = StyleSheet.create({
  completed: { backgroundColor: colors.primary },
  current: {
    zIndex: 1,
    borderWidth: 6,
    borderColor: colors.accent,
    boxShadow: `0 0 0 4px ${tints.accent.background}`,
  },
  upcoming: { borderWidth: 1, borderColor: colors.inputBorder },
});

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  line: { flex: 1, width: 2, backgroundColor: colors.track },
  completedLine: { backgroundColor: colors.primary },
  texts: { flex: 1 },
  spacedTexts: { paddingBottom: spacing.md },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
});
