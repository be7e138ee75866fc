type MeasureWidth = (text: string) => number;

/** A word with its trailing spaces, or the indentation of a paragraph. */
const WORD_PATTERN = /[^ ]+ *| +/g;

const wrapParagraph = (
  paragraph: string,
  maxWidth: number,
  measureWidth: MeasureWidth,
): string[] => {
  const words: string[] = paragraph.match(WORD_PATTERN) ?? [];
  const segments = words.flatMap(word =>
    measureWidth(word.trimEnd()) > maxWidth ? Array.from(word) : [word],
  );
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const segment of segments) {
    const visibleWidth = measureWidth(segment.trimEnd());
    if (line && visibleWidth > 0 && lineWidth + visibleWidth > maxWidth) {
      lines.push(line.trimEnd());
      line = '';
      lineWidth = 0;
    }
    line += segment;
    lineWidth += measureWidth(segment);
  }
  return [...lines, line.trimEnd()];
};

/**
 * Breaks `text` at spaces and newlines, and inside a word only if it exceeds `maxWidth`.
 * Consecutive blank lines collapse into one, so that they cannot fill a page.
 */
export const wrapText = (text: string, maxWidth: number, measureWidth: MeasureWidth): string[] =>
  text
    .trim()
    .replace(/\n\s*\n/g, '\n\n')
    .split('\n')
    .flatMap(paragraph => wrapParagraph(paragraph, maxWidth, measureWidth));
