import {createDefectFormSchema, toDefectFormValues} from '../../../src/data/defects/input';
import {
  createJobFormSchema,
  createWorkDoneFormSchema,
  toJobFormValues,
} from '../../../src/data/jobs/input';
import {createMaterialFormSchema, toMaterialFormValues} from '../../../src/data/materials/input';
import {createReadingFormSchema, toReadingFormValues} from '../../../src/data/readings/input';
import {createCompanyFormSchema} from '../../../src/data/settings/input';
import {getLocale} from '../../../src/i18n/locale';

const locale = getLocale('en');
const {t} = locale;

const FORMS = {
  job: [createJobFormSchema, toJobFormValues({title: 'Boiler', customerName: 'Acme'})],
  workDone: [createWorkDoneFormSchema, {workDone: ''}],
  defect: [createDefectFormSchema, toDefectFormValues({title: 'Leak'})],
  reading: [
    createReadingFormSchema,
    {...toReadingFormValues(locale), name: 'L1', value: '1', unit: 'V'},
  ],
  material: [createMaterialFormSchema, {...toMaterialFormValues(locale), name: 'Valve'}],
  company: [createCompanyFormSchema, {companyName: '', technicianName: ''}],
};

const parseField = (form, field, text) => {
  const [createSchema, validValues] = FORMS[form];
  return createSchema(locale).safeParse({...validValues, [field]: text});
};

/** The first message for `field`, which is the one that the form displays. */
const getFieldError = (form, field, text) =>
  parseField(form, field, text).error?.issues.find(issue => issue.path[0] === field)?.message;

test.each([
  ['job', 'title'],
  ['job', 'customerName'],
  ['defect', 'title'],
  ['reading', 'name'],
  ['reading', 'value'],
  ['reading', 'unit'],
  ['material', 'name'],
  ['material', 'quantity'],
  ['material', 'unit'],
])('%s.%s rejects blank text', (form, field) => {
  expect(getFieldError(form, field, ' \u200b\n')).toBe(t('validation.required'));
});

describe.each([
  ['job', 'title', 300],
  ['job', 'notes', 20000],
  ['workDone', 'workDone', 20000],
  ['defect', 'description', 20000],
  ['reading', 'note', 2000],
  ['material', 'unit', 40],
  ['company', 'companyName', 300],
])('%s.%s with its limit of %d characters', (form, field, limit) => {
  test('keeps text at the limit whole', () => {
    expect(parseField(form, field, 'x'.repeat(limit)).data[field]).toHaveLength(limit);
  });

  test('rejects longer text, naming both lengths', () => {
    expect(getFieldError(form, field, 'x'.repeat(limit + 1))).toBe(
      t('validation.tooLong', {length: limit + 1, limit}),
    );
  });
});

test.each(['abc', '12abc', '1,2,3', '>'])('%j is neither a reading nor a quantity', text => {
  expect(getFieldError('reading', 'value', text)).toBe(t('validation.notANumber'));
  expect(getFieldError('material', 'quantity', text)).toBe(t('validation.notANumber'));
});

test.each(['0', '0,00', '-1'])('the quantity %j is rejected', text => {
  expect(getFieldError('material', 'quantity', text)).toBe(t('validation.notPositive'));
});

test('an ambiguous number names both meanings', () => {
  expect(getFieldError('reading', 'value', '1,234')).toBe(
    t('validation.ambiguousNumber', {whole: '1234', fraction: '1.234'}),
  );
});

test.each([
  ['', null],
  [' info@bäckerei.example ', 'info@bäckerei.example'],
  ['mailto:ann@example.com', 'ann@example.com'],
  ['Ann Weber <ann@example.com>', 'ann@example.com'],
])('the e-mail address %j is stored as %j', (text, expected) => {
  expect(parseField('job', 'contactEmail', text).data.contactEmail).toBe(expected);
});

test.each(['ann', 'ann@example', 'ann@example,com', 'a b@example.com', 'mailto:'])(
  'the e-mail address %j is rejected',
  text => {
    expect(getFieldError('job', 'contactEmail', text)).toBe(t('validation.email'));
  },
);

test.each([
  ['pcs', 'piece'],
  ['M\u2126', 'megaohm'],
  ['m\u03a9', 'm\u03a9'],
  ['buckets', 'buckets'],
])('the unit %j is stored as %j', (text, expected) => {
  expect(parseField('material', 'unit', text).data.unit).toBe(expected);
});
