import { MarkdownIt } from 'react-native-markdown-display';

interface Token {
  type: string;
  content: string;
  children: Token[] | null;
}

/** The part of markdown-it that the app uses. The package has no type declarations. */
const createParser = MarkdownIt as (options: {
  html: boolean;
  linkify: boolean;
  typographer: boolean;
}) => { parse: (source: string, environment: object) => Token[] };

/** Raw HTML stays text. */
export const markdownParser = createParser({ html: false, linkify: true, typographer: true });

export function isHttpsUrl(url: string) {
  return /^https:\/\//i.test(url);
}

/** Returns the text of the first paragraph or list item, without markup. */
export function getMarkdownExcerpt(markdown: string) {
  const tokens = markdownParser.parse(markdown, {});
  const paragraphs = tokens.filter((_, index) => tokens[index - 1]?.type === 'paragraph_open');
  const texts = paragraphs.map(({ children }) =>
    (children ?? []).map(getPlainText).join('').trim(),
  );
  return texts.find((text) => text !== '');
}

function getPlainText({ type, content }: Token) {
  if (type === 'image') return '';
  return type === 'softbreak' || type === 'hardbreak' ? ' ' : content;
}
