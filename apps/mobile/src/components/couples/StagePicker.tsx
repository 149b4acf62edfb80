import { stageValues, type Couple, type Stage } from '@duvak/api-types';
import { colors, radii, spacing, tints } from '@duvak/theme';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDateFormatter } from '../../hooks/use-date-formatter';
import { getStageNumber } from '../../utils/couples';
import { Badge } from '../Badge';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface StagePickerProps {
  couple: Couple;
  onPick: (stage: Stage) => void;
}

/** The couple's timeline, in which every stage except the current one can be picked. */
export function StagePicker(props: StagePickerProps) {
  return (
    <View>
      {stageValues.map((stage) => (
        <StageOption {...props} key={stage} stage={stage} />
      ))}
    </View>
  );
}

function StageOption({ couple, stage, onPick }: StagePickerProps & { stage: Stage }) {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const number = getStageNumber(stage);
  const offset = number - getStageNumber(couple.stage);
  const reachedOn = couple.timeline.find((entry) => entry.stage === stage)?.reachedOn;

  return (
    <Touchable
      aria-checked={offset === 0}
      disabled={offset === 0}
      onPress={() => onPick(stage)}
      role="radio"
      style={[styles.option, offset === 1 && styles.nextOption]}
    >
      <View aria-hidden style={styles.rail}>
        <View style={[styles.line, number > 1 && (offset <= 0 ? styles.past : styles.future)]} />
        <View style={[styles.marker, offset < 0 && styles.past, offset === 0 && styles.current]}>
          {offset < 0 ? (
            <Check color={colors.textInverse} size={14} strokeWidth={3} />
          ) : (
            <Text
              allowFontScaling={false}
              color={offset === 0 ? 'textInverse' : 'textSecondary'}
              variant="badge"
            >
              {number}
            </Text>
          )}
        </View>
        <View
          style={[
            styles.line,
            number < stageValues.length && (offset < 0 ? styles.past : styles.future),
          ]}
        />
      </View>
      <Text style={styles.name} variant={offset === 0 || offset === 1 ? 'bodyStrong' : 'body'}>
        {t(`common.stages.${stage}`)}
      </Text>
      {offset < 0 && !!reachedOn && (
        <Text color="textSecondary" variant="secondary">
          {formatDate(reachedOn, 'shortWithYear')}
        </Text>
      )}
      {offset === 0 && <Badge label={t('couples.stage.current')} tint="accent" />}
      {offset === 1 && <Badge label={t('couples.stage.next')} tint="info" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  nextOption: { backgroundColor: tints.info.background },
  rail: { alignSelf: 'stretch', alignItems: 'center' },
  line: { flex: 1, width: 2 },
  marker: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  past: { borderColor: colors.primary, backgroundColor: colors.primary },
  current: { borderColor: colors.accent, backgroundColor: colors.accent },
  future: { backgroundColor: colors.inputBorder },
  name: { flex: 1 },
});
