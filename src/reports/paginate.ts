import type {TextMeasure} from '../drawing/fonts';
import {sum} from '../utils/collections';
import {
  getItemHeight,
  PAGE,
  TEXT_STYLES,
  type Item,
  type ReportDocument,
  type ReportPage,
  type Row,
} from './model';
import {wrapText} from './wrap';

/** A row up to this height moves to the next page whole. A longer one flows on. */
const SHORT_ROW = 140;
/** The least of a long row that is worth beginning on a page. */
const FIRST_LINES = 60;
const UNDER_HEADER = 10;

const wrapRow = (row: Row, measure: TextMeasure): Row => ({
  ...row,
  cells: row.cells.map(cell => ({
    ...cell,
    items: cell.items.flatMap((item): Item[] => {
      if (item.kind !== 'text') {
        return [item];
      }
      const {size, weight} = TEXT_STYLES[item.style];
      const room = cell.share * PAGE.width - PAGE.columnGap;
      return wrapText(item.text, room / size, part => measure(part, weight)).map(text => ({
        ...item,
        text,
      }));
    }),
  })),
});

const frameHeight = (row: Row): number => row.above + row.below + (row.rule ? 1 : 0);

export const getRowHeight = (row: Row): number =>
  frameHeight(row) + Math.max(0, ...row.cells.map(cell => sum(cell.items.map(getItemHeight))));

/** What fits into `room`, and the rest. */
const splitRow = (row: Row, room: number): [Row, Row] => {
  const counts = row.cells.map(cell => {
    let used = frameHeight(row);
    return cell.items.filter(item => (used += getItemHeight(item)) <= room).length;
  });
  return [
    {
      ...row,
      cells: row.cells.map((cell, index) => ({...cell, items: cell.items.slice(0, counts[index])})),
    },
    {
      ...row,
      cells: row.cells.map((cell, index) => ({...cell, items: cell.items.slice(counts[index])})),
    },
  ];
};

/** The room that must be left on a page for the row at `index` to begin there. */
const roomNeeded = (rows: readonly Row[], index: number, pageRoom: number): number => {
  const row = rows[index];
  if (!row) {
    return 0;
  }
  const height = getRowHeight(row);
  const hasPicture = row.cells.some(cell => cell.items.some(item => item.kind === 'image'));
  if (hasPicture) {
    // A picture stays with its whole caption, unless no page is long enough for both.
    return Math.min(height, pageRoom - 2 * SHORT_ROW * Number(height > pageRoom));
  }
  if (height > SHORT_ROW) {
    return FIRST_LINES;
  }
  return height + (row.keepWithNext ? roomNeeded(rows, index + 1, pageRoom) : 0);
};

/** The phones' print engines differ in how they break pages, so we break lines and pages ourselves. */
export const paginate = (document: ReportDocument, measure: TextMeasure): ReportPage[] => {
  const rows = document.rows.map(row => wrapRow(row, measure));
  const header = (page: number, count: number): Row =>
    wrapRow(document.header(page, count), measure);
  const pageRoom = PAGE.height - getRowHeight(header(1, 1));
  const pages: Row[][] = [];
  let page: Row[] = [];
  let room = 0;

  const put = (row: Row): void => {
    page.push(row);
    room -= getRowHeight(row);
  };
  const turnPage = (next: Row): Row => {
    pages.push((page = []));
    room = pageRoom;
    if (next.head) {
      put({...wrapRow(next.head, measure), above: UNDER_HEADER});
    }
    return next.head ? next : {...next, above: UNDER_HEADER};
  };

  rows.forEach((whole, index) => {
    // What a heading needs was checked with the heading, which must not be left behind.
    const followsHeading =
      page.length > 0 && page.every(row => row.keepWithNext) && room > pageRoom / 2;
    let row = roomNeeded(rows, index, pageRoom) > room && !followsHeading ? turnPage(whole) : whole;
    while (getRowHeight(row) > room) {
      const [fitting, rest] = splitRow(row, room);
      put(fitting);
      row = turnPage(rest);
    }
    put(row);
  });
  return pages.map((body, index) => [header(index + 1, pages.length), ...body]);
};

export const listImagePaths = (pages: readonly ReportPage[]): string[] => [
  ...new Set(
    pages
      .flat()
      .flatMap(row => row.cells.flatMap(cell => cell.items))
      .flatMap(item => (item.kind === 'image' ? [item.path] : [])),
  ),
];
