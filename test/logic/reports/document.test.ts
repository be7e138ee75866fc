import {buildDocument} from '../../../src/reports/document';
import {listImagePaths} from '../../../src/reports/paginate';
import {REPORT_TYPES} from '../../../src/types/report';
import {
  createDefect,
  createPhoto,
  createPopulatedRecords,
  createRecords,
  createReportSource,
  createSignature,
  createTimeEntry,
  listTexts,
} from '../../support/reportSource';

const buildRows = (type, records) => buildDocument(createReportSource(type, records)).rows;

const listTextsAfter = (rows, firstText) => {
  const texts = listTexts(rows).map(text => text.replace(/\u00a0/g, ' '));
  return texts.slice(texts.indexOf(firstText) + 1);
};

const listImagePathsByRow = rows =>
  rows.map(row => listImagePaths([[row]])).filter(paths => paths.length > 0);

test.each([
  [
    'full',
    ['Work carried out', 'Work time', 'Defects', 'Readings', 'Materials', 'Photos', 'Signatures'],
  ],
  ['workRecord', ['Work carried out', 'Work time', 'Materials', 'Signatures']],
  ['photos', ['Before and after', 'Work', 'Defect']],
  ['defects', ['Open defects', 'Resolved defects']],
  [
    'service',
    ['Work carried out', 'Work time', 'Readings', 'Materials', 'Open defects', 'Signatures'],
  ],
])('the %s report has the sections %j', (type, expectedHeadings) => {
  expect(listTexts(buildRows(type, createPopulatedRecords()), 'heading')).toEqual(expectedHeadings);
});

describe.each(REPORT_TYPES)('the %s report', type => {
  test('starts with the key data', () => {
    const records = createPopulatedRecords({siteAddress: '12 Mill Road', projectNumber: 'P-14'});

    expect(listTexts(buildRows(type, records).slice(0, 2)).join('|')).toBe(
      'Fuse board|Customer|Acme|Site|12 Mill Road|Project number|P-14|' +
        'Date and status|8 January 2027 · Completed|Technician|Marek Nowak',
    );
  });

  test('has one line instead of sections if there is nothing to list', () => {
    expect(listTextsAfter(buildRows(type, createRecords()), 'Marek Nowak')).toEqual([
      'There is nothing to list in this report.',
    ]);
  });

  test('omits the private notes', () => {
    const document = buildDocument(
      createReportSource(type, createPopulatedRecords({notes: 'Key safe'})),
    );

    expect(JSON.stringify([document, document.header(1, 1)])).not.toContain('Key safe');
  });
});

describe('the page header', () => {
  const listHeaderTexts = job =>
    listTexts([buildDocument(createReportSource('service', createRecords({job}))).header(2, 3)]);

  test('names the company, report type, project and page', () => {
    expect(listHeaderTexts({projectNumber: 'P-14'})).toEqual([
      'Nowak Electric',
      'Service report',
      'P-14',
      'Page 2 / 3',
    ]);
  });

  test('has the start of the title if the job has no project number', () => {
    expect(listHeaderTexts({title: 'x'.repeat(300)})).toContain(`${'x'.repeat(34)}…`);
  });
});

describe('defects', () => {
  const records = createRecords({
    defects: [
      createDefect({title: 'D5', severity: 'critical', status: 'resolved'}),
      createDefect({title: 'D3', severity: 'minor'}),
      createDefect({title: 'D4', severity: 'note'}),
      createDefect({title: 'D1', severity: 'critical'}),
      createDefect({title: 'D2', severity: 'major'}),
    ],
  });
  const listDefectTitles = type =>
    listTexts(buildRows(type, records)).filter(text => /^D\d$/.test(text));

  test('are listed open first, from critical to note', () => {
    expect(listDefectTitles('defects')).toEqual(['D1', 'D2', 'D3', 'D4', 'D5']);
  });

  test('are omitted from the service report once resolved', () => {
    expect(listDefectTitles('service')).toEqual(['D1', 'D2', 'D3', 'D4']);
  });

  test('refer to their photos by number in the full report', () => {
    expect(listTextsAfter(buildRows('full', createPopulatedRecords()), 'Loose terminal')[0]).toBe(
      'Photo 2',
    );
  });
});

describe('work time', () => {
  const records = createRecords({
    timeEntries: [
      createTimeEntry({
        startedAt: '2027-01-06T09:00:00+01:00',
        endedAt: '2027-01-06T10:00:00+01:00',
        edited: true,
      }),
      createTimeEntry({
        startedAt: '2027-01-05T08:00:00+01:00',
        endedAt: '2027-01-05T10:05:00+01:00',
      }),
      createTimeEntry({
        startedAt: '2027-01-05T11:00:00+01:00',
        endedAt: '2027-01-05T11:30:00+01:00',
      }),
    ],
  });

  test('is listed by day with subtotals in the work record', () => {
    expect(listTextsAfter(buildRows('workRecord', records), 'Duration')).toEqual(
      [
        [expect.stringMatching(/^Tuesday,? 5 January 2027$/), '08:00 – 10:05', '2 h 05 min'],
        ['11:00 – 11:30', '30 min'],
        ['Day total', '2 h 35 min'],
        [expect.stringMatching(/^Wednesday,? 6 January 2027$/), '09:00 – 10:00 · edited', '1 h'],
        ['Total', '3 h 35 min'],
      ].flat(),
    );
  });

  test('is one total in the service report', () => {
    expect(listTextsAfter(buildRows('service', records), 'Work time')).toEqual([
      '5 January 2027, 6 January 2027',
      'Includes time that was entered or corrected by hand.',
      'Total',
      '3 h 35 min',
    ]);
  });
});

describe('photos', () => {
  const PORTRAIT = {width: 3000, height: 4000};

  test.each([
    ['full', [1, 4, 3, 2]],
    ['photos', [1, 4, 3, 2]],
    ['defects', [2]],
    ['workRecord', []],
    ['service', []],
  ])('in the %s report are %j', (type, expectedNumbers) => {
    const records = {...createPopulatedRecords(), signatures: []};

    expect(listImagePaths([buildRows(type, records)])).toEqual(
      expectedNumbers.map(number => `photo-${number}.jpg`),
    );
  });

  test.each(['full', 'photos', 'defects'])(
    'that are excluded leave no trace in the %s report',
    type => {
      const records = createRecords({
        photos: [createPhoto(1, {inReport: false})],
        defects: [createDefect({photoIds: ['photo-1']})],
      });

      expect(JSON.stringify(buildRows(type, records))).not.toMatch(/photo.1/i);
    },
  );

  test('have a caption with number, category, comment, time, position and checksum', () => {
    const photos = [createPhoto(7, {comment: 'Scorched', latitude: 52.5, longitude: 13.25})];

    expect(listTextsAfter(buildRows('full', createRecords({photos})), 'Photos')).toEqual([
      'Photo 7 · Work',
      'Scorched',
      '52.50000, 13.25000',
      'Taken 5 January 2027, 08:00   SHA-256 0123456789ab',
    ]);
  });

  test('without a report copy are listed with a notice', () => {
    const photos = [createPhoto(1, {reportPath: null})];

    expect(listTextsAfter(buildRows('full', createRecords({photos})), 'Photo 1 · Work')[0]).toBe(
      'No preview available',
    );
  });

  test('in portrait format are three to a row', () => {
    const photos = [1, 2, 3, 4].map(number => createPhoto(number, PORTRAIT));

    expect(listImagePathsByRow(buildRows('full', createRecords({photos})))).toEqual([
      ['photo-1.jpg', 'photo-2.jpg', 'photo-3.jpg'],
      ['photo-4.jpg'],
    ]);
  });

  test('of a before and after pair share a row', () => {
    const photos = [
      createPhoto(1, {...PORTRAIT, category: 'before'}),
      createPhoto(2, {...PORTRAIT, category: 'before'}),
      createPhoto(3, {...PORTRAIT, category: 'after', beforePhotoId: 'photo-1'}),
      createPhoto(4, {...PORTRAIT, category: 'after', beforePhotoId: 'photo-2'}),
    ];

    expect(listImagePathsByRow(buildRows('full', createRecords({photos})))).toEqual([
      ['photo-1.jpg', 'photo-3.jpg'],
      ['photo-2.jpg', 'photo-4.jpg'],
    ]);
  });
});

test('only a signature with another content hash has the changed-since-signing line', () => {
  const signatures = [
    createSignature({contentHash: 'a'.repeat(64)}),
    createSignature({signerName: 'Jan Lis', role: 'technician'}),
  ];

  expect(listTextsAfter(buildRows('full', createRecords({signatures})), 'Signatures')).toEqual([
    'I confirm that the details above are correct.',
    'Anna Weber',
    'Customer · 5 January 2027, 08:00',
    'The report content has changed since signing.',
    'Jan Lis',
    'Technician · 5 January 2027, 08:00',
  ]);
});
