import type { GuideNote } from '@duvak/api-types';
import { colors, radii, sizes, tints } from '@duvak/theme';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { getMarkdownExcerpt } from '../../utils/markdown';
import { Card } from '../Card';
import { Text } from '../Text';

interface GuideNoteCardProps {
  note: GuideNote;
  /** The position in the guide, from 1. */
  number: number;
  onPress: () => void;
}

export function GuideNoteCard({ note, number, onPress }: GuideNoteCardProps) {
  const excerpt = getMarkdownExcerpt(note.bodyMarkdown);
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.number}>
        <Text allowFontScaling={false} color="primary" variant="section">
          {number}
        </Text>
      </View>
      <View style={styles.texts}>
        <Text variant="bodyStrong">{note.title}</Text>
        {!!excerpt && (
          <Text color="textSecondary" numberOfLines={2} variant="secondary">
            {excerpt}
          </Text>
        )}
      </View>
      <ChevronRight color={colors.textMuted} size={18} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  number: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: tints.info.background,
  },
  texts: { flex: 1, gap: 2 },
});
