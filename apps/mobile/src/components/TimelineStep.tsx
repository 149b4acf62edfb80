import { colors, radii, spacing, tints } from '@duvak/theme';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

const MARKER_SIZE = 22;

export type StepStatus = 'completed' | 'current' | 'upcoming' | 'cancelled';

interface TimelineStepProps {
  name: string;
  status: StepStatus;
  /** Tells screen readers what the marker shows. */
  statusLabel?: string;
  date?: string;
  description?: string;
  isLast: boolean;
}

/** One item of a vertical timeline, whose parent has the role `list`. */
export function TimelineStep({
  name,
  status,
  statusLabel,
  date,
  description,
  isLast,
}: TimelineStepProps) {
  const label = [name, statusLabel, date, description].filter(Boolean);

  return (
    <View accessible aria-label={label.join(', ')} role="listitem" style={styles.step}>
      <View style={styles.rail}>
        <View style={[styles.marker, markerStyles[status]]}>
          {status === 'completed' && <Check color={colors.textInverse} size={13} strokeWidth={3} />}
          {status === 'cancelled' && <X color={colors.textInverse} size={13} strokeWidth={3} />}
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
        {!!description && (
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
  cancelled: { backgroundColor: colors.textMuted },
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
