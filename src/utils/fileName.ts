import {truncateText, normalizeLine} from './text';

// What file systems forbid, and what the share libraries would read as part of an address.
const UNSAFE = /[/\\:*?"<>|#%]+/g;
// At four bytes each, this keeps a name with one typed part under the limit of 255 bytes.
const PART_LENGTH = 48;

/** A readable name that is valid on every system, whatever was typed into its parts. */
export const buildFileName = (parts: readonly string[], extension: string): string => {
  const cleaned = parts.map(part =>
    truncateText(normalizeLine(part).replace(UNSAFE, '-'), PART_LENGTH).replace(
      /^[-. ]+|[-. ]+$/g,
      '',
    ),
  );
  return `${cleaned.filter(Boolean).join(' ')}.${extension}`;
};
