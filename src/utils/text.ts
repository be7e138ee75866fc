// Control characters, zero-width spaces and direction marks come along with pasted text.
// eslint-disable-next-line no-control-regex
const INVISIBLE = /[\u0000-\u0008\u000e-\u001f\u007f\u00ad\u200b\u200e\u200f\u202a-\u202e\ufeff]/g;

/** Typed or pasted text in the one form in which it is stored. Nothing visible is dropped. */
export const normalizeText = (text: string): string =>
  text
    .normalize('NFC')
    .replace(INVISIBLE, '')
    .replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n')
    .replace(/\t/g, ' ')
    .trim();

export const normalizeLine = (text: string): string => normalizeText(text).replace(/\s+/g, ' ');

/** The text's first characters, for names and labels. It never splits a surrogate pair. */
export const truncateText = (text: string, count: number): string =>
  Array.from(text).slice(0, count).join('');

export const joinPresent = (
  parts: readonly (string | null | undefined | false)[],
  separator: string = ' · ',
): string => parts.filter(Boolean).join(separator);
