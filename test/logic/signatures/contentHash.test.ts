import {serializePrintableContent} from '../../../src/data/signatures/contentHash';
import {markupSchema} from '../../../src/types/markup';
import {hashBytes} from '../../support/storedState';

// The pinned hash depends on every value here, so these records are not shared with other tests.
const createSignedRecords = () => ({
  job: {
    title: 'Unterverteilung',
    customerName: 'Bäckerei Łódź',
    siteAddress: 'Mühlenstraße 12',
    projectNumber: '2027-014',
    workDone: 'Getauscht.\nGeprüft.',
    contactName: 'Anna Weber',
    contactPhone: '030 23125 114',
    contactEmail: null,
  },
  timeEntries: [{startedAt: '2027-01-05T08:00:30+01:00', endedAt: '2027-01-05T10:05:00+01:00'}],
  photos: [
    {
      id: 'after',
      number: 2,
      sha256: 'a'.repeat(64),
      category: 'after',
      comment: 'Neu',
      takenAt: '2027-01-05T10:00:00+01:00',
      latitude: 52.5,
      longitude: 13.25,
      beforePhotoId: 'before',
      inReport: true,
      // Parsing orders the keys as in the schema, as it does for a stored row.
      markup: markupSchema.parse([
        {kind: 'arrow', color: 'red', weight: 'thin', from: [0.5, 0.5], to: [0.1, 0.1]},
        {kind: 'pen', color: 'blue', weight: 'thick', points: [[0.25, 0.75]]},
        {kind: 'text', color: 'white', at: [0, 1], size: 0.04, text: 'L1'},
      ]),
    },
    {
      id: 'before',
      number: 1,
      sha256: 'b'.repeat(64),
      category: 'before',
      comment: null,
      takenAt: null,
      addedAt: '2027-01-05T08:10:00+01:00',
      latitude: null,
      longitude: null,
      beforePhotoId: null,
      inReport: true,
      markup: [],
    },
  ],
  defects: [
    {
      title: 'Klemme lose',
      description: 'Brandspuren',
      severity: 'critical',
      status: 'resolved',
      resolvedAt: '2027-01-05T09:00:00+01:00',
      photoIds: ['before'],
    },
  ],
  readings: [
    {
      name: 'loopImpedance',
      bound: '<',
      value: 0.3,
      decimals: 2,
      unit: 'ohm',
      note: 'Ofen',
      photoId: 'after',
    },
  ],
  materials: [{name: 'LS-Schalter', partNumber: 'B16', quantity: 3, decimals: 0, unit: 'piece'}],
});

test('the hash is a stored format: changing it would outdate every existing signature', () => {
  expect(hashBytes(serializePrintableContent(createSignedRecords()))).toBe(
    '6ab7087d0ed764d984fb6a38760e6ff1c7c96b4f821643982d213a91fa3ce8ec',
  );
});

const CHANGED_VALUES = {
  job: {
    title: 'x',
    customerName: 'x',
    siteAddress: 'x',
    projectNumber: 'x',
    workDone: 'x',
    contactName: 'x',
    contactPhone: 'x',
    contactEmail: 'x',
  },
  timeEntries: {startedAt: '2027-01-05T08:01:00+01:00', endedAt: '2027-01-05T10:06:00+01:00'},
  photos: {
    number: 3,
    sha256: 'c'.repeat(64),
    category: 'work',
    comment: 'x',
    latitude: 1,
    longitude: 1,
    beforePhotoId: null,
    inReport: false,
    markup: [],
  },
  defects: {
    title: 'x',
    description: 'x',
    severity: 'note',
    status: 'open',
    resolvedAt: '2027-01-06T09:00:00+01:00',
    photoIds: [],
  },
  readings: {name: 'x', bound: '>', value: 0.31, decimals: 1, unit: 'x', note: 'x', photoId: null},
  materials: {name: 'x', partNumber: 'x', quantity: 4, decimals: 1, unit: 'x'},
};

test.each(Object.keys(CHANGED_VALUES))(
  'the content covers each editable field of %s',
  recordType => {
    const originalContent = serializePrintableContent(createSignedRecords());

    const ignoredFields = Object.entries(CHANGED_VALUES[recordType]).filter(([field, value]) => {
      const records = createSignedRecords();
      const record = recordType === 'job' ? records.job : records[recordType][0];
      record[field] = value;
      return serializePrintableContent(records) === originalContent;
    });

    expect(ignoredFields).toEqual([]);
  },
);

test('the content does not depend on the order of creation', () => {
  const reorderedRecords = createSignedRecords();
  reorderedRecords.photos.reverse();

  expect(serializePrintableContent(reorderedRecords)).toBe(
    serializePrintableContent(createSignedRecords()),
  );
});
