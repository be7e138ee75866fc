import {getLocale} from '../../src/i18n/locale';

// In-memory records for tests of the pure report code, which needs no database.

const TIMESTAMP = '2027-01-05T08:00:00+01:00';
const CONTENT_HASH = 'c'.repeat(64);

export const createTimeEntry = (fields = {}) => ({
  startedAt: TIMESTAMP,
  endedAt: '2027-01-05T10:05:00+01:00',
  edited: false,
  ...fields,
});

export const createPhoto = (number, fields = {}) => ({
  id: `photo-${number}`,
  number,
  category: 'work',
  comment: null,
  latitude: null,
  longitude: null,
  takenAt: TIMESTAMP,
  addedAt: TIMESTAMP,
  inReport: true,
  beforePhotoId: null,
  sha256: '0123456789abcdef'.repeat(4),
  width: 4000,
  height: 3000,
  integrity: 'intact',
  reportPath: `photo-${number}.jpg`,
  markup: [],
  ...fields,
});

export const createDefect = (fields = {}) => ({
  title: 'Loose terminal',
  description: '',
  severity: 'major',
  status: 'open',
  resolvedAt: null,
  photoIds: [],
  ...fields,
});

export const createReading = (fields = {}) => ({
  name: 'loopImpedance',
  bound: null,
  value: 0.3,
  decimals: 2,
  unit: 'ohm',
  note: null,
  photoId: null,
  recordedAt: TIMESTAMP,
  ...fields,
});

export const createMaterial = (fields = {}) => ({
  name: 'Circuit breaker',
  partNumber: 'B16',
  quantity: 3,
  decimals: 0,
  unit: 'piece',
  ...fields,
});

export const createSignature = (fields = {}) => ({
  signerName: 'Anna Weber',
  role: 'customer',
  imagePath: 'signature.png',
  signedAt: TIMESTAMP,
  contentHash: CONTENT_HASH,
  ...fields,
});

/** A job with only its required fields, and the record lists that are passed. */
export const createRecords = ({job = {}, ...lists} = {}) => ({
  job: {
    title: 'Fuse board',
    customerName: 'Acme',
    siteAddress: null,
    contactName: null,
    contactPhone: null,
    contactEmail: null,
    projectNumber: null,
    notes: null,
    workDone: null,
    status: 'completed',
    ...job,
  },
  timeEntries: [],
  photos: [],
  defects: [],
  readings: [],
  materials: [],
  signatures: [],
  ...lists,
});

/** A job with content for every section of every report type. */
export const createPopulatedRecords = (job = {}) =>
  createRecords({
    job: {workDone: 'Replaced the board.', ...job},
    timeEntries: [createTimeEntry()],
    photos: [
      createPhoto(1, {category: 'before'}),
      createPhoto(2, {category: 'defect'}),
      createPhoto(3, {category: 'work'}),
      createPhoto(4, {category: 'after', beforePhotoId: 'photo-1'}),
    ],
    defects: [
      createDefect({title: 'Broken cover', status: 'resolved', resolvedAt: TIMESTAMP}),
      createDefect({photoIds: ['photo-2']}),
    ],
    readings: [createReading()],
    materials: [createMaterial()],
    signatures: [createSignature()],
  });

export const createReportSource = (type, records, fields = {}) => ({
  type,
  records,
  locale: getLocale('en'),
  companyName: 'Nowak Electric',
  technicianName: 'Marek Nowak',
  logo: null,
  contentHash: CONTENT_HASH,
  now: '2027-01-08T12:00:00+01:00',
  ...fields,
});

export const listItems = rows => rows.flatMap(row => row.cells.flatMap(cell => cell.items));

/** The texts of `rows` in order, optionally only those of one style. */
export const listTexts = (rows, style?) =>
  listItems(rows)
    .filter(item => item.kind === 'text' && (!style || item.style === style))
    .map(item => item.text);
