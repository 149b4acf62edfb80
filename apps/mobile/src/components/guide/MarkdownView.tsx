import { colors, fontFamilies, radii, spacing, tints, type TextVariant } from '@duvak/theme';
import { ScrollView, StyleSheet, View } from 'react-native';
import Markdown, { type ASTNode, type RenderRules } from 'react-native-markdown-display';

import { markdownParser } from '../../utils/markdown';
import { Text } from '../Text';
import { MarkdownImage, MarkdownLink } from './MarkdownElements';

const MIN_CELL_WIDTH = 100;

/** The variant of a text, by the type of its parent node. */
const TEXT_VARIANTS: Record<string, TextVariant> = {
  heading1: 'section',
  heading2: 'section',
  heading3: 'heading',
  heading4: 'bodyStrong',
  heading5: 'bodyStrong',
  heading6: 'bodyStrong',
  th: 'label',
  td: 'secondary',
};

function formatListMarker(item: ASTNode, list: ASTNode | undefined) {
  if (list?.type !== 'ordered_list') return '•';
  return `${Number(list.attributes.start ?? 1) + item.index}.`;
}

function renderCodeBlock({ key, content }: ASTNode) {
  return (
    <Text key={key} style={styles.codeBlock} variant="secondary">
      {content.trimEnd()}
    </Text>
  );
}

const RULES: RenderRules = {
  textgroup: ({ key }, children, [parent]) => (
    <Text
      key={key}
      role={parent?.type.startsWith('heading') ? 'heading' : undefined}
      variant={TEXT_VARIANTS[parent?.type ?? ''] ?? 'input'}
    >
      {children}
    </Text>
  ),
  // The text after a hard break is a new `textgroup`, which starts its own line.
  hardbreak: () => null,
  list_item: (item, children, [list]) => (
    <View key={item.key} style={styles.listItem}>
      <Text color="accent" style={styles.listMarker} variant="input">
        {formatListMarker(item, list)}
      </Text>
      <View style={styles.listContent}>{children}</View>
    </View>
  ),
  code_block: renderCodeBlock,
  fence: renderCodeBlock,
  table: ({ key }, children) => (
    <ScrollView contentContainerStyle={styles.tableContent} horizontal key={key}>
      <View style={styles.table}>{children}</View>
    </ScrollView>
  ),
  link: ({ key, attributes }, children) => (
    <MarkdownLink key={key} url={String(attributes.href)}>
      {children}
    </MarkdownLink>
  ),
  blocklink: ({ key, attributes }, children) => (
    <MarkdownLink isBlock key={key} url={String(attributes.href)}>
      {children}
    </MarkdownLink>
  ),
  image: ({ key, attributes }) => (
    <MarkdownImage description={String(attributes.alt)} key={key} url={String(attributes.src)} />
  ),
};

/** Renders Markdown in the app's typography. Raw HTML stays text, and only https URLs open. */
export function MarkdownView({ markdown }: { markdown: string }) {
  return (
    <Markdown markdownit={markdownParser} mergeStyle={false} rules={RULES} style={NODE_STYLES}>
      {markdown}
    </Markdown>
  );
}

const HEADING_STYLE = { marginTop: spacing.xs };
const CELL_STYLE = { width: MIN_CELL_WIDTH, flexGrow: 1, padding: spacing.sm };

/** By node type. Each entry replaces the library's style of that type. */
const NODE_STYLES = StyleSheet.create({
  body: { gap: spacing.md },
  heading1: HEADING_STYLE,
  heading2: HEADING_STYLE,
  heading3: HEADING_STYLE,
  heading4: HEADING_STYLE,
  heading5: HEADING_STYLE,
  heading6: HEADING_STYLE,
  paragraph: {},
  link: {},
  strong: { fontFamily: fontFamilies.semibold },
  em: { fontFamily: fontFamilies.medium, fontStyle: 'italic' },
  code_inline: { backgroundColor: tints.neutral.background },
  hr: { height: 1, marginVertical: spacing.xs, backgroundColor: colors.divider },
  blockquote: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.chip,
    backgroundColor: tints.warning.background,
  },
  bullet_list: { gap: spacing.sm },
  ordered_list: { gap: spacing.sm },
  thead: { backgroundColor: tints.info.background },
  tr: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.divider },
  th: CELL_STYLE,
  td: CELL_STYLE,
});

const styles = StyleSheet.create({
  listItem: { flexDirection: 'row', gap: spacing.xs },
  listMarker: { minWidth: spacing.lg },
  listContent: { flex: 1, gap: spacing.xs },
  codeBlock: {
    padding: spacing.md,
    borderRadius: radii.chip,
    backgroundColor: tints.neutral.background,
  },
  tableContent: { flexGrow: 1 },
  table: { flexGrow: 1 },
});
