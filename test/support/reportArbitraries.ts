import fc from 'fast-check';
import {LANGUAGES} from '../../src/i18n/languages';
import {getLocale} from '../../src/i18n/locale';
import {TEXT_LIMITS} from '../../src/types/fields';
import {DEFECT_STATUSES} from '../../src/types/findings';
import {REPORT_TYPES} from '../../src/types/report';
import {
  createDefect,
  createMaterial,
  createPhoto,
  createReading,
  createRecords,
  createReportSource,
  createSignature,
  createTimeEntry,
} from './reportSource';

const TEXT_PATTERNS = ['Klemme neu aufgelegt. ', 'W', 'WWWWWWWWWWW ', '配電盤の交換工事 '];
const MULTILINE_PATTERNS = [...TEXT_PATTERNS, 'a\n', `a${'\n'.repeat(80)}`];

export const repeatToLength = (pattern, length) => ''.padEnd(length, pattern).trim();

/** Mostly short texts, which vary the positions of page breaks, and some at `maxLength`. */
const createTextArbitrary = (patterns, maxLength) => {
  const length = fc.oneof(
    {weight: 6, arbitrary: fc.integer({min: 1, max: maxLength / 20})},
    {weight: 2, arbitrary: fc.integer({min: 1, max: 200})},
    {weight: 1, arbitrary: fc.constant(maxLength)},
  );
  return fc.tuple(fc.constantFrom(...patterns), length).map(args => repeatToLength(...args));
};

const createListArbitrary = (createRecord, fields, maxLength) =>
  fc.array(fc.record(fields).map(createRecord), {maxLength, size: 'max'});

const line = createTextArbitrary(TEXT_PATTERNS, TEXT_LIMITS.line);
const comment = fc.option(createTextArbitrary(MULTILINE_PATTERNS, TEXT_LIMITS.comment));
const prose = createTextArbitrary(MULTILINE_PATTERNS, TEXT_LIMITS.prose);
const edgeLength = fc.constantFrom(1, 3000, 4000, 12000);

const photos = fc
  .array(
    fc.record({
      width: edgeLength,
      height: edgeLength,
      comment,
      category: fc.constantFrom('before', 'after', 'work'),
    }),
  )
  .map(list =>
    list.map((fields, index) =>
      createPhoto(index + 1, {...fields, beforePhotoId: `photo-${index}`}),
    ),
  );

const records = fc
  .record({
    job: fc.record({
      title: line,
      customerName: line,
      siteAddress: line,
      projectNumber: fc.option(line),
      workDone: fc.option(prose),
    }),
    photos,
    timeEntries: createListArbitrary(createTimeEntry, {edited: fc.boolean()}, 40),
    defects: createListArbitrary(
      createDefect,
      {
        title: line,
        description: prose,
        status: fc.constantFrom(...DEFECT_STATUSES),
        photoIds: fc.subarray(['photo-1', 'photo-2', 'photo-3']),
      },
      4,
    ),
    readings: createListArbitrary(createReading, {name: line, note: comment}, 4),
    materials: createListArbitrary(createMaterial, {name: line, partNumber: line}, 10),
    signatures: createListArbitrary(createSignature, {signerName: line}, 5),
  })
  .map(createRecords);

export const reportSourceArbitrary = fc
  .tuple(
    fc.constantFrom(...REPORT_TYPES),
    records,
    fc.record({
      locale: fc.constantFrom(...LANGUAGES.map(({code}) => code)).map(getLocale),
      companyName: fc.option(line),
      logo: fc.option(
        fc.record({path: fc.constant('logo.png'), width: edgeLength, height: edgeLength}),
      ),
    }),
  )
  .map(args => createReportSource(...args));
