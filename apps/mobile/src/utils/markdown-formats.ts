export interface TextSelection {
  start: number;
  end: number;
}

interface TextEdit {
  text: string;
  selection: TextSelection;
}

const INLINE_MARKERS = { bold: '**', italic: '_' };
const LINE_PREFIXES = { heading: '## ', bullets: '- ', quote: '> ' };

export type MarkdownFormat = keyof typeof INLINE_MARKERS | keyof typeof LINE_PREFIXES;

/** Adds `format` to the selected text or lines, or removes it if they already have it. */
export function toggleMarkdownFormat(edit: TextEdit, format: MarkdownFormat): TextEdit {
  return format === 'bold' || format === 'italic'
    ? toggleInlineMarker(edit, INLINE_MARKERS[format])
    : toggleLinePrefix(edit, LINE_PREFIXES[format]);
}

function toggleInlineMarker({ text, selection }: TextEdit, marker: string): TextEdit {
  // Markdown ignores a marker that has whitespace on its inner side.
  const selectedText = text.slice(selection.start, selection.end);
  const content = selectedText.trim();
  const start = selection.start + selectedText.indexOf(content);
  const before = text.slice(0, start);
  const after = text.slice(start + content.length);

  const isMarked = before.endsWith(marker) && after.startsWith(marker);
  const nextBefore = isMarked ? before.slice(0, -marker.length) : before + marker;
  const nextAfter = isMarked ? after.slice(marker.length) : marker + after;
  return {
    text: nextBefore + content + nextAfter,
    selection: { start: nextBefore.length, end: nextBefore.length + content.length },
  };
}

function toggleLinePrefix({ text, selection }: TextEdit, prefix: string): TextEdit {
  const blockStart = text.slice(0, selection.start).lastIndexOf('\n') + 1;
  const blockEnd = `${text}\n`.indexOf('\n', Math.max(selection.start, selection.end - 1));
  const lines = text.slice(blockStart, blockEnd).split('\n');

  const hasPrefix = lines.every((line) => line.startsWith(prefix));
  const block = lines
    .map((line) => (line.startsWith(prefix) ? line.slice(prefix.length) : line))
    .map((line) => (hasPrefix ? line : prefix + line))
    .join('\n');
  const cursor = blockStart + block.length;
  return {
    text: text.slice(0, blockStart) + block + text.slice(blockEnd),
    selection: { start: cursor, end: cursor },
  };
}
