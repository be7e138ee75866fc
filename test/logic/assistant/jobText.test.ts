import {getLocale} from '../../../src/i18n/locale';
import {JOB_TEXT_LIMIT, serializeJobAsText} from '../../../src/reports/plainText';
import {createPhoto, createPopulatedRecords, createRecords} from '../../support/reportSource';

const serializeInGerman = records =>
  serializeJobAsText(records, getLocale('de'), '2027-01-08T12:00:00+01:00').replace(/\u00a0/g, ' ');

test('the job text has the labels, terms and numbers of the requested language', () => {
  expect(serializeInGerman(createPopulatedRecords()).split(/ *\n/)).toEqual([
    'Titel: Fuse board',
    'Kunde: Acme',
    'Arbeitszeit: 2 h 05 min',
    'Durchgeführte Arbeiten: Replaced the board.',
    'Mängel:',
    '- Loose terminal, Erheblich, Offen',
    '- Broken cover, Erheblich, Behoben',
    'Messwerte:',
    '- Schleifenimpedanz, 0,30 Ω',
    'Material:',
    '- Circuit breaker, B16, 3 Stk.',
  ]);
});

test('the job text omits the comments of photos that are excluded from reports', () => {
  const photos = [
    createPhoto(1, {comment: 'Included'}),
    createPhoto(2, {comment: 'Excluded', inReport: false}),
  ];

  expect(serializeInGerman(createRecords({photos})).match(/\w+cluded/g)).toEqual(['Included']);
});

test('a long section is truncated to the limit without displacing the sections after it', () => {
  const text = serializeInGerman(createPopulatedRecords({workDone: 'x'.repeat(20000)}));

  expect(text.length).toBeLessThanOrEqual(JOB_TEXT_LIMIT);
  expect(text).toContain('Circuit breaker, B16, 3 Stk.');
});
