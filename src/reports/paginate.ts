import type {TextMeasure} from '../drawing/fonts';
import {sum} from '../utils/collections';
import {
  getItemHeight,
  PAGE,
  TEXT_STYLES,
  type Cell,
  type ImageItem,
  type Item,
  type ReportDocument,
  type ReportPage,
  type Row,
} from './model';
import {createGap} from './parts';
import {wrapText} from './wrap';

/** A text row up to this height is never split across pages. */
const MAX_UNSPLIT_HEIGHT = 140;
/** The minimum height of text before a page break inside a row. */
const MIN_FRAGMENT_HEIGHT = 60;
/** Replaces `above` of the first row under a page's header. */
const TOP_SPACING = 16;

/** Rows that start on the same page: `row` and the `keepWithNext` rows before it. */
interface Block {
  leadingRows: Row[];
  row: Row;
}

const wrapCell = (cell: Cell, measure: TextMeasure): Cell => {
  const maxWidth = cell.share * PAGE.width - PAGE.columnGap;
  const items = cell.items.flatMap((item): Item[] => {
    if (item.kind !== 'text') {
      return [item];
    }
    const {size, weight} = TEXT_STYLES[item.style];
    const lines = wrapText(item.text, maxWidth, text => measure(text, weight) * size);
    return lines.map(text => ({...item, text}));
  });
  return {...cell, items};
};

const wrapRow = (row: Row, measure: TextMeasure): Row => ({
  ...row,
  cells: row.cells.map(cell => wrapCell(cell, measure)),
  head: row.head && wrapRow(row.head, measure),
});

const listImages = (row: Row): ImageItem[] =>
  row.cells.flatMap(cell => cell.items).filter(item => item.kind === 'image');

const getCellHeight = (cell: Cell): number => sum(cell.items.map(getItemHeight));

const getInsetHeight = (row: Row): number => row.above + row.below + (row.rule ? 1 : 0);

export const getRowHeight = (row: Row): number =>
  getInsetHeight(row) + Math.max(0, ...row.cells.map(getCellHeight));

const isSplittable = (row: Row): boolean => getRowHeight(row) > MAX_UNSPLIT_HEIGHT;

/** The height of the smallest first fragment of `row`: its images and a few lines of text. */
const getMinStartHeight = (row: Row): number => {
  if (!isSplittable(row)) {
    return getRowHeight(row);
  }
  const imageHeight = Math.max(0, ...listImages(row).map(getItemHeight));
  return Math.min(getRowHeight(row), imageHeight + MIN_FRAGMENT_HEIGHT);
};

/** A row with images counts in full, so its captions are split only if a new page is too short. */
const getBlockStartHeight = ({leadingRows, row}: Block): number =>
  sum(leadingRows.map(getRowHeight)) +
  (listImages(row).length > 0 ? getRowHeight(row) : getMinStartHeight(row));

const groupIntoBlocks = (rows: readonly Row[]): Block[] => {
  const blocks: Block[] = [];
  let leadingRows: Row[] = [];
  for (const [index, row] of rows.entries()) {
    if (row.keepWithNext && !isSplittable(row) && index < rows.length - 1) {
      leadingRows.push(row);
    } else {
      blocks.push({leadingRows, row});
      leadingRows = [];
    }
  }
  return blocks;
};

/** At least 1, so that every split makes progress. */
const countFittingItems = ({items}: Cell, maxHeight: number): number => {
  let height = 0;
  for (const [index, item] of items.entries()) {
    height += getItemHeight(item);
    if (height > maxHeight) {
      return Math.max(1, index);
    }
  }
  return items.length;
};

const splitRow = (row: Row, maxHeight: number): {fragment: Row; remainder: Row} => {
  const fragment: Row = {...row, cells: []};
  const remainder: Row = {...row, cells: []};
  for (const cell of row.cells) {
    const itemCount = countFittingItems(cell, maxHeight - getInsetHeight(row));
    fragment.cells.push({...cell, items: cell.items.slice(0, itemCount)});
    remainder.cells.push({...cell, items: cell.items.slice(itemCount)});
  }
  return {fragment, remainder};
};

/** Returns the rows of each page, without its header. */
const distributeRows = (rows: readonly Row[], bodyHeight: number): Row[][] => {
  const pages: Row[][] = [];
  let page: Row[] = [];

  const getFreeHeight = (): number => bodyHeight - sum(page.map(getRowHeight));
  const finishPage = (): void => {
    pages.push(page);
    page = [];
  };
  const reserveHeight = (height: number): void => {
    if (page.length > 0 && height > getFreeHeight()) {
      finishPage();
    }
  };
  /** On an empty page, repeats the table head of `row` or returns `row` with the top spacing. */
  const preparePageFor = (row: Row): Row => {
    if (page.length === 0 && row.head) {
      page.push({...row.head, above: TOP_SPACING});
    }
    return page.length === 0 ? {...row, above: TOP_SPACING} : row;
  };
  const appendRow = (row: Row): void => {
    let pendingRow = preparePageFor(row);
    while (getRowHeight(pendingRow) > getFreeHeight()) {
      const {fragment, remainder} = splitRow(pendingRow, getFreeHeight());
      if (remainder.cells.every(cell => cell.items.length === 0)) {
        break;
      }
      page.push(fragment);
      finishPage();
      pendingRow = preparePageFor(remainder);
    }
    page.push(pendingRow);
  };

  for (const block of groupIntoBlocks(rows)) {
    reserveHeight(getBlockStartHeight(block));
    block.leadingRows.forEach(appendRow);
    // Breaks the page only if a very tall header leaves too little height for the whole block.
    reserveHeight(getMinStartHeight(block.row));
    appendRow(block.row);
  }
  finishPage();
  return pages;
};

const centerCellsVertically = (row: Row): Row => {
  const contentHeight = getRowHeight(row) - getInsetHeight(row);
  const cells = row.cells.map(cell => {
    const topGap = createGap(Math.floor((contentHeight - getCellHeight(cell)) / 2));
    return {...cell, items: [topGap, ...cell.items]};
  });
  return {...row, cells};
};

/** Computes all line and page breaks, because the print engines of iOS and Android differ. */
export const paginate = (document: ReportDocument, measure: TextMeasure): ReportPage[] => {
  const buildHeader = (pageNumber: number, pageCount: number): Row =>
    centerCellsVertically(wrapRow(document.header(pageNumber, pageCount), measure));
  const rows = document.rows.map(row => wrapRow(row, measure));
  const bodies = distributeRows(rows, PAGE.height - getRowHeight(buildHeader(1, 1)));
  return bodies.map((body, index) => [buildHeader(index + 1, bodies.length), ...body]);
};

export const listImagePaths = (pages: readonly ReportPage[]): string[] => {
  const images = pages.flat().flatMap(listImages);
  return [...new Set(images.map(image => image.path))];
};
