import {createMaterialFormSchema, toMaterialFormValues} from '../../../src/data/materials/input';
import {saveMaterial} from '../../../src/data/materials/writes';
import {createReadingFormSchema, toReadingFormValues} from '../../../src/data/readings/input';
import {saveReading} from '../../../src/data/readings/writes';
import {layOutReport} from '../../../src/data/reports/reports';
import {LANGUAGES} from '../../../src/i18n/languages';
import {getLocale} from '../../../src/i18n/locale';
import {REPORT_TYPES} from '../../../src/types/report';
import {bootDevice} from '../../support/device';
import {addJob, addPopulatedJob, addSignature, MATERIAL, READING} from '../../support/records';
import {createReportRequest} from '../../support/reportInputs';
import {listTexts} from '../../support/reportSource';

const LANGUAGE_CODES = LANGUAGES.map(({code}) => code);

const layOutPages = async (device, job, fields) =>
  (await layOutReport(device.repository, createReportRequest(job, fields))).pages;

/** Sets the app language, then submits a reading and a material as they are typed in it. */
const enterFindings = async (device, job, appLanguage) => {
  await device.saveSettings({appLanguage});
  const locale = getLocale(appLanguage);
  const reading = createReadingFormSchema(locale).parse(toReadingFormValues(locale, READING));
  const material = createMaterialFormSchema(locale).parse(
    toMaterialFormValues(locale, {...MATERIAL, quantity: 3}),
  );
  await saveReading(device.repository, job.id, null, reading);
  await saveMaterial(device.repository, job.id, null, material);
};

test('each type in each report language is identical under all app languages', async () => {
  const template = await bootDevice();
  const {job} = await addPopulatedJob(template);
  const variants = REPORT_TYPES.flatMap(type => LANGUAGE_CODES.map(language => ({type, language})));
  const layOutVariants = async appLanguage => {
    const device = await bootDevice(template);
    await enterFindings(device, job, appLanguage);
    return Promise.all(variants.map(variant => layOutPages(device, job, variant)));
  };
  const [firstLanguage, ...otherLanguages] = LANGUAGE_CODES;

  const expectedReports = await layOutVariants(firstLanguage);

  for (const appLanguage of otherLanguages) {
    expect(await layOutVariants(appLanguage)).toEqual(expectedReports);
  }
});

test('a job entered in Polish prints German units, dates, roles and severities', async () => {
  const device = await bootDevice();
  const {job} = await addPopulatedJob(device);
  await enterFindings(device, job, 'pl');

  const pages = await layOutPages(device, job, {language: 'de'});

  expect(listTexts(pages.flat())).toEqual(
    expect.arrayContaining([
      '3\u00a0Stk.',
      'Druck',
      '1,50\u00a0bar',
      'Erheblich',
      'Dienstag, 5. Januar 2027',
      'Kunde · 05.01.2027, 08:30',
    ]),
  );
  expect(device.getSettings().appLanguage).toBe('pl');
});

test('a signature from Berlin prints its Berlin time in New York', async () => {
  const device = await bootDevice();
  device.setTime('2027-01-06T00:30:00+01:00');
  const job = await addJob(device);
  await addSignature(device, job);
  device.state.timeZone = 'America/New_York';

  const pages = await layOutPages(device, job, {language: 'en'});

  expect(device.repository.now()).toBe('2027-01-05T18:30:00-05:00');
  expect(listTexts(pages.flat())).toContain('Customer · 6 January 2027, 00:30');
});
