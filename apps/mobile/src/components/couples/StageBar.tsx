import { stageValues, type Stage } from '@duvak/api-types';
import { colors, radii, spacing } from '@duvak/theme';
import { StyleSheet, View } from 'react-native';

import { getStageNumber } from '../../utils/couples';

/** One segment per stage. It is decorative, so name the stage beside it. */
export function StageBar({ stage }: { stage: Stage }) {
  return (
    <View aria-hidden style={styles.bar}>
      {stageValues.map((segmentStage) => (
        <View
          key={segmentStage}
          style={[
            styles.segment,
            getStageNumber(segmentStage) < getStageNumber(stage) && styles.completed,
            segmentStage === stage && styles.current,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.track },
  completed: { backgroundColor: colors.primary },
  current: { backgroundColor: colors.accent },
});
