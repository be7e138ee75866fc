import type {PixelSize} from '../types/photo';

/**
 * A page in CSS pixels. A4 with 15 mm margins is 680 × 1009 of them in Chromium
 * and about 638 × 946 on iOS, so a page is planned a little smaller than both.
 */
export const PAGE = {width: 630, height: 900, columnGap: 14} as const;

export const REPORT_COLORS = {
  text: '#181B1F',
  soft: '#475467',
  accent: '#014A82',
  rule: '#C5CDD8',
} as const;

/** Emphasis is weight alone, never a fill: phones print no backgrounds, and paper is often grey. */
export const TEXT_STYLES = {
  title: {size: 22, height: 28, weight: 'bold', color: REPORT_COLORS.text},
  heading: {size: 15, height: 22, weight: 'bold', color: REPORT_COLORS.accent},
  strong: {size: 12.5, height: 17, weight: 'bold', color: REPORT_COLORS.text},
  body: {size: 12.5, height: 17, weight: 'regular', color: REPORT_COLORS.text},
  alert: {size: 12.5, height: 17, weight: 'bold', color: '#7F1D1D'},
  label: {size: 10.5, height: 14, weight: 'bold', color: REPORT_COLORS.soft},
  note: {size: 10.5, height: 14, weight: 'regular', color: REPORT_COLORS.soft},
} as const;
export type TextStyleName = keyof typeof TEXT_STYLES;

export interface TextItem {
  kind: 'text';
  text: string;
  style: TextStyleName;
}

/** The image is `width` × `pictureHeight`, aligned to the bottom of a box that is `height` tall. */
export interface ImageItem extends PixelSize {
  kind: 'image';
  /** Relative to the data folder. */
  path: string;
  pictureHeight: number;
}

/** Empty space, or a signature line drawn along the top of that space. */
export interface SpaceItem {
  kind: 'gap' | 'line';
  height: number;
}

export type Item = TextItem | ImageItem | SpaceItem;

export interface Cell {
  /** A fraction of the page width. Cells have no padding: text wraps `columnGap` short of it. */
  share: number;
  items: Item[];
  align?: 'right';
}

/** Everything in a report is a row of cells, each a stack of items. */
export interface Row {
  cells: Cell[];
  /** Padding above and below the items. */
  above: number;
  below: number;
  /** A line under the row. */
  rule?: keyof typeof REPORT_COLORS;
  /** The next row starts on the same page. */
  keepWithNext?: boolean;
  /** The table head to repeat when this row opens a page. */
  head?: Row;
}

export interface ReportDocument {
  title: string;
  /** The head of a page, given its number and the count of pages. */
  header(page: number, pageCount: number): Row;
  rows: Row[];
}

/** The header comes first. In a page's rows, each text item is one line that fits its cell. */
export type ReportPage = Row[];

export const getItemHeight = (item: Item): number =>
  item.kind === 'text' ? TEXT_STYLES[item.style].height : item.height;
