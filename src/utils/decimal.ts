/** A number with the count of decimals that was typed, so that "0,30" never becomes "0,3". */
export interface Decimal {
  value: number;
  decimals: number;
}

export interface NumberMarks {
  decimalMark: ',' | '.';
  groupMark: ',' | '.' | ' ';
}

export type ParsedDecimal =
  | {kind: 'number'; number: Decimal}
  | {kind: 'ambiguous'; whole: Decimal; fraction: Decimal}
  | {kind: 'invalid' | 'tooLong'};

/** A double holds this many decimal digits exactly. */
export const MAX_DIGITS = 15;

const UNGROUPED = /^(\d*)(?:([.,])(\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}([., '])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

const build = (sign: string, whole: string, fraction: string = ''): Decimal => ({
  // Adding zero turns -0 into 0.
  value: Number(`${sign}${whole.replace(/\D/g, '') || '0'}.${fraction || '0'}`) + 0,
  decimals: fraction.length,
});

/** Comma and point are both decimal marks. `marks` only decides what counts as ambiguous. */
export const parseDecimal = (typed: string, marks: NumberMarks): ParsedDecimal => {
  const text = typed.trim().replace(/\s+/g, ' ').replace(/’/g, "'");
  const sign = /^[-−–]/.test(text) ? '-' : '';
  const digits = text.replace(/^[-−–+] ?/, '');
  const plain = UNGROUPED.exec(digits);
  const grouped = GROUPED.exec(digits);
  const match = plain ?? grouped;
  const digitCount = digits.replace(/\D/g, '').length;
  if (!match || digitCount === 0) {
    return {kind: 'invalid'};
  }
  if (digitCount > MAX_DIGITS) {
    return {kind: 'tooLong'};
  }
  const number = build(sign, match[1] ?? '', match[3]);
  return plain && grouped && plain[2] === marks.groupMark
    ? {kind: 'ambiguous', whole: build(sign, digits), fraction: number}
    : {kind: 'number', number};
};

/** Ungrouped, because "1.250" means different things to different readers. */
export const formatDecimal = ({value, decimals}: Decimal, marks: NumberMarks): string =>
  value.toFixed(decimals).replace('.', marks.decimalMark);
