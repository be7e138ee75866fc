import type {PixelSize} from '../types/photo';
import {isPresent} from '../utils/collections';
import {PAGE, type Cell, type ImageItem, type Item, type Row, type TextStyleName} from './model';

/** The items of a cell from top to bottom. Falsy entries are omitted. */
export type Stack = (Item | null | false | undefined)[];

/** Every table has the same three columns, so that they align down the page. */
export const COLUMN_SHARES = {subject: 0.56, detail: 0.27, value: 0.17} as const;
export type TableColumns<T> = Record<keyof typeof COLUMN_SHARES, T>;

export const createText = (
  text: string | null | false | undefined,
  style: TextStyleName = 'body',
): Item | null => (text ? {kind: 'text', text, style} : null);

export const createGap = (height: number): Item => ({kind: 'gap', height});

/** Scales `size` to fit `maxSize`, preserving the aspect ratio. */
export const createImage = (path: string, size: PixelSize, maxSize: PixelSize): ImageItem => {
  const scale = Math.min(maxSize.width / size.width, maxSize.height / size.height);
  const width = Math.max(1, Math.round(size.width * scale));
  const height = Math.max(1, Math.round(size.height * scale));
  return {kind: 'image', path, width, height, pictureHeight: height};
};

export const createCell = (share: number, stack: Stack, align?: 'right'): Cell => ({
  share,
  align,
  items: stack.filter(isPresent),
});

export const createParagraph = (stack: Stack, above: number = 6): Row => ({
  cells: [createCell(1, stack)],
  above,
  below: 0,
});

/** A heading followed by `rows`. Empty if `rows` is empty. */
export const createSection = (title: string, rows: readonly Row[]): Row[] => {
  const heading: Row = {
    ...createParagraph([createText(title, 'heading')], 16),
    below: 2,
    rule: 'accent',
    keepWithNext: true,
  };
  return rows.length === 0 ? [] : [heading, ...rows];
};

/** The page width minus the gutters between `columnCount` columns. */
export const getGridWidth = (columnCount: number): number =>
  PAGE.width - (columnCount - 1) * PAGE.columnGap;

/** Separates `columns` with empty gutter cells, so that the last one can end at the right margin. */
export const createGridRow = (
  columns: readonly {width: number; stack: Stack}[],
  above: number,
): Row => {
  const gutter = createCell(PAGE.columnGap / PAGE.width, []);
  const cells = columns.flatMap(({width, stack}, index) => {
    const cell = createCell(width / PAGE.width, stack);
    return index === 0 ? [cell] : [gutter, cell];
  });
  return {cells, above, below: 0};
};

export const createTableRow = ({subject, detail, value}: TableColumns<Stack>): Row => ({
  cells: [
    createCell(COLUMN_SHARES.subject, subject),
    createCell(COLUMN_SHARES.detail, detail),
    createCell(COLUMN_SHARES.value, value, 'right'),
  ],
  above: 3,
  below: 3,
  rule: 'rule',
});

/** A head with `titles` followed by `rows`. Empty if `rows` is empty. */
export const createTable = (titles: TableColumns<string>, rows: readonly Row[]): Row[] => {
  const {cells} = createTableRow({
    subject: [createText(titles.subject, 'label')],
    detail: [createText(titles.detail, 'label')],
    value: [createText(titles.value, 'label')],
  });
  const head: Row = {cells, above: 5, below: 0, keepWithNext: true};
  // The last row, often a total, is never the table's only row on a page.
  const bodyRows = rows.map((row, index) =>
    index === rows.length - 2 ? {...row, head, keepWithNext: true} : {...row, head},
  );
  return rows.length === 0 ? [] : [head, ...bodyRows];
};
