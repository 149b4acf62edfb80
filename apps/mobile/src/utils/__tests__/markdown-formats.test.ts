import { toggleMarkdownFormat, type MarkdownFormat } from '../markdown-formats';

/** Square brackets mark the selection in the input and in the result. */
function applyFormat(markedText: string, format: MarkdownFormat) {
  const { text, selection } = toggleMarkdownFormat(
    {
      text: markedText.replace(/[[\]]/g, ''),
      selection: { start: markedText.indexOf('['), end: markedText.indexOf(']') - 1 },
    },
    format,
  );
  const { start, end } = selection;
  return `${text.slice(0, start)}[${text.slice(start, end)}]${text.slice(end)}`;
}

it.each<[string, MarkdownFormat, string, string]>([
  ['wraps the selection', 'bold', 'the [rings]', 'the **[rings]**'],
  ['leaves whitespace outside the markers', 'italic', 'a[ veil ]too', 'a _[veil]_ too'],
  ['puts the cursor between new markers', 'bold', 'the []', 'the **[]**'],
  ['removes existing markers', 'bold', '**[rings]**', '[rings]'],
  ['prefixes the line of the cursor', 'heading', 'a\nri[]ngs\nb', 'a\n## rings[]\nb'],
  ['prefixes an empty text', 'bullets', '[]', '- []'],
  ['prefixes each selected line once', 'bullets', '[- a\nb\n]c', '- a\n- b[]\nc'],
  ['removes an existing prefix', 'quote', '> t[]ip', 'tip[]'],
])('%s', (_, format, input, expected) => {
  expect(applyFormat(input, format)).toBe(expected);
});
