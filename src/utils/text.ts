// Control characters, soft hyphens, zero-width spaces and bidirectional marks in pasted text.
const INVISIBLE_CHARACTERS =
  // eslint-disable-next-line no-control-regex
  /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const LINE_ENDINGS = /\r\n?|[\v\f\u0085\u2028\u2029]/g;

/** Converts typed or pasted text to its stored form: NFC, trimmed, with line feeds. */
export const normalizeText = (text: string): string =>
  text
    .replace(LINE_ENDINGS, '\n')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\t/g, ' ')
    .normalize('NFC')
    .trim();

export const normalizeLine = (text: string): string => normalizeText(text).replace(/\s+/g, ' ');

/** The text's first characters, for names and labels. It never splits a surrogate pair. */
export const truncateText = (text: string, count: number): string =>
  Array.from(text).slice(0, count).join('');

export const joinPresent = (
  parts: readonly (string | null | undefined | false)[],
  separator: string = ' · ',
): string => parts.filter(Boolean).join(separator);
