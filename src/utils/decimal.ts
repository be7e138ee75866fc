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

const extractDigits = (text: string): string => text.replace(/\D/g, '');

const buildDecimal = (sign: string, integerDigits: string, fractionDigits: string): Decimal => ({
  // Adding zero turns -0 into 0.
  value: Number(`${sign}${integerDigits}.${fractionDigits || '0'}`) + 0,
  decimals: fractionDigits.length,
});

/** Comma and point are both decimal marks. `marks` only decides what counts as ambiguous. */
export const parseDecimal = (input: string, marks: NumberMarks): ParsedDecimal => {
  const text = input.trim().replace(/\s+/g, ' ').replace(/’/g, "'");
  const sign = /^[-−–]/.test(text) ? '-' : '';
  const unsigned = text.replace(/^[-−–+] ?/, '');
  const ungrouped = UNGROUPED.exec(unsigned);
  const grouped = GROUPED.exec(unsigned);
  const match = ungrouped ?? grouped;
  if (!match || extractDigits(unsigned) === '') {
    return {kind: 'invalid'};
  }
  // An omitted leading zero counts towards MAX_DIGITS, because `formatDecimal` writes it.
  const integerDigits = extractDigits(match[1] ?? '') || '0';
  const fractionDigits = match[3] ?? '';
  if (integerDigits.length + fractionDigits.length > MAX_DIGITS) {
    return {kind: 'tooLong'};
  }
  const number = buildDecimal(sign, integerDigits, fractionDigits);
  return ungrouped && grouped && ungrouped[2] === marks.groupMark
    ? {kind: 'ambiguous', whole: buildDecimal(sign, extractDigits(unsigned), ''), fraction: number}
    : {kind: 'number', number};
};

/** Ungrouped, because "1.250" means different things to different readers. */
export const formatDecimal = ({value, decimals}: Decimal, marks: NumberMarks): string =>
  value.toFixed(decimals).replace('.', marks.decimalMark);
