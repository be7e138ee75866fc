import fc from 'fast-check';
import {createGraphics} from '../../../dev/node/graphics';
import {loadTextMeasure} from '../../../src/drawing/fonts';
import {buildDocument} from '../../../src/reports/document';
import {PAGE, TEXT_STYLES} from '../../../src/reports/model';
import {getRowHeight, paginate} from '../../../src/reports/paginate';
import {TEXT_LIMITS} from '../../../src/types/fields';
import {REPORT_TYPES} from '../../../src/types/report';
import {sum} from '../../../src/utils/collections';
import {repeatToLength, reportSourceArbitrary} from '../../support/reportArbitraries';
import {
  createDefect,
  createMaterial,
  createPhoto,
  createRecords,
  createReportSource,
  createSignature,
  listItems,
  listTexts,
} from '../../support/reportSource';

let measure;

beforeAll(async () => {
  measure = await loadTextMeasure(await createGraphics());
});

const createSourceAtTextLimits = type => {
  const [line, comment, prose] = [TEXT_LIMITS.line, TEXT_LIMITS.comment, TEXT_LIMITS.prose].map(
    length => repeatToLength('配電盤の交換工事 ', length),
  );
  const records = createRecords({
    job: {title: line, customerName: line, projectNumber: line, workDone: prose},
    photos: [createPhoto(1, {comment})],
    defects: [createDefect({title: line, description: prose, photoIds: ['photo-1']})],
    materials: [createMaterial({name: line, partNumber: line})],
    signatures: [createSignature({signerName: line})],
  });
  return createReportSource(type, records, {
    companyName: line,
    logo: {path: 'logo.png', width: 600, height: 100},
  });
};

/** Asserts that `listViolations(pages, document)` is empty for generated reports. */
const expectNoViolations = listViolations =>
  fc.assert(
    fc.property(reportSourceArbitrary, source => {
      const document = buildDocument(source);
      expect(listViolations(paginate(document, measure), document)).toEqual([]);
    }),
    {
      numRuns: 100,
      endOnFailure: true,
      examples: REPORT_TYPES.map(type => [createSourceAtTextLimits(type)]),
    },
  );

const getBodyRows = page => page.slice(1);
const isPhoto = item => item.kind === 'image' && item.path.startsWith('photo');
const paginateRecords = (type, records) =>
  paginate(buildDocument(createReportSource(type, records)), measure);

describe('for any job', () => {
  test('no page exceeds the page height', () => {
    expectNoViolations(pages =>
      pages.map(page => sum(page.map(getRowHeight))).filter(height => height > PAGE.height),
    );
  });

  test('no line or image is wider than its cell', () => {
    const getItemWidth = ({text, style, width = 0}) =>
      style ? measure(text, TEXT_STYLES[style].weight) * TEXT_STYLES[style].size : width;
    const listOverflowingItems = cell =>
      cell.items.filter(item => getItemWidth(item) > Math.round(cell.share * PAGE.width));

    expectNoViolations(pages =>
      pages.flat().flatMap(row => row.cells.flatMap(listOverflowingItems)),
    );
  });

  test('no page is blank', () => {
    expectNoViolations(pages => pages.filter(page => listTexts(getBodyRows(page)).join('') === ''));
  });

  test('no page ends with a heading or a table head', () => {
    const isHeading = row =>
      row.keepWithNext && listItems([row]).every(item => ['heading', 'label'].includes(item.style));

    expectNoViolations(pages => pages.map(page => page.at(-1)).filter(isHeading));
  });

  test('each column keeps all of its text, in order', () => {
    // Labels are excluded because table heads repeat on each page.
    const getColumnText = (rows, columnIndex) =>
      rows
        .flatMap(row => row.cells[columnIndex]?.items ?? [])
        .filter(item => item.kind === 'text' && item.style !== 'label')
        .map(item => item.text.replace(/\s/g, ''))
        .join('');

    expectNoViolations((pages, document) =>
      [0, 1, 2, 3, 4].filter(
        index =>
          getColumnText(pages.flatMap(getBodyRows), index) !== getColumnText(document.rows, index),
      ),
    );
  });

  test('each photo is on the same page as the title of its caption', () => {
    const lacksCaption = row =>
      listItems([row]).filter(isPhoto).length > listTexts([row], 'strong').length;

    expectNoViolations(pages => pages.flat().filter(lacksCaption));
  });
});

test('a heading, a tall photo row and its whole caption share a page at every start position', () => {
  const photos = [
    createPhoto(1, {
      width: 3000,
      height: 4000,
      comment: repeatToLength('Lose Klemme. ', TEXT_LIMITS.comment),
    }),
  ];

  for (let lineCount = 1; lineCount <= 60; lineCount++) {
    const pages = paginateRecords(
      'full',
      createRecords({job: {workDone: 'a\n'.repeat(lineCount)}, photos}),
    );
    const photoPage = pages.find(page => listItems(page).some(isPhoto));

    expect(listTexts(photoPage)).toEqual(
      expect.arrayContaining(['Photos', expect.stringMatching(/SHA-256\s0123456789ab$/)]),
    );
  }
});

test('a full page holds six landscape photos without comments', () => {
  const photos = Array.from({length: 16}, (_, index) => createPhoto(index + 1));
  const [, secondPage] = paginateRecords('photos', createRecords({photos}));
  expect(listItems(secondPage).filter(isPhoto)).toHaveLength(6);
});

test('a table repeats its head on each page', () => {
  const materials = Array.from({length: 80}, () => createMaterial());

  const pages = paginateRecords('workRecord', createRecords({materials}));

  expect(pages.map(page => listTexts(page).includes('Part number'))).toEqual([true, true, true]);
});

test('a long text starts on the first page and continues on the next', () => {
  const pages = paginateRecords(
    'workRecord',
    createRecords({job: {workDone: 'Step\n'.repeat(60)}}),
  );

  expect(pages.map(page => listTexts(page).includes('Step'))).toEqual([true, true]);
});
