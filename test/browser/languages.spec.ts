import {getLocale} from '../../src/i18n/locale';
import {BASIC_JOB, expect, test} from './support/app';

const german = getLocale('de').t;
const polish = getLocale('pl').t;

for (const [locale, expectedTitle] of [
  ['pl-PL', 'Zlecenia'],
  ['ja-JP', 'Jobs'],
]) {
  test.describe(`on a phone set to ${locale}`, () => {
    test.use({locale, isolatedPage: true});

    test(`the first launch shows "${expectedTitle}"`, async ({app, page}) => {
      await page.goto('/');
      await expect(app.getControl('heading', expectedTitle)).toBeVisible();
    });
  });
}

test('a new app language applies at once and leaves the report language', async ({app}) => {
  await app.launch();
  await app.tapTab('Settings');
  await app.getRow('App language').tap();
  await app.getControl('radio', 'Polski').tap();
  await expect(app.getRow(polish('languages.defaultReport'))).toContainText('English');
});

test('a new report language leaves the app language', async ({app}) => {
  await app.launch();
  await app.tapTab('Settings');
  await app.getRow('Default report language').tap();
  await app.getControl('radio', 'Deutsch').tap();
  await expect(app.getRow('Default report language')).toContainText('Deutsch');
  await expect(app.getRow('App language')).toContainText('English');
});

test.describe('with the app in Polish', () => {
  test.beforeEach(async ({app, device}) => {
    app.setLanguage('pl');
    await device.seedSettings({appLanguage: 'pl', reportLanguage: 'pl'});
  });

  const selectGerman = async (app, label = polish('languages.report')) => {
    await app.getRow(label).tap();
    await app.getControl('radio', 'Deutsch').tap();
  };

  // Each starts and ends on the job detail screen.
  const ENTRY_POINTS = {
    'the job form': async app => {
      await app.tapButton(polish('job.edit'));
      await selectGerman(app);
      await app.tapButton(polish('common.save'));
    },
    'sign-off': async app => {
      await app.tapButton(polish('signOff.title'));
      await selectGerman(app);
      await app.tapButton(german('common.back'));
      await app.tapButton(polish('signOff.backToJob'));
    },
    reports: async app => {
      await app.tapButton(polish('reports.title'));
      await selectGerman(app);
      await app.tapButton(polish('common.back'));
    },
    settings: async app => {
      await app.tapButton(polish('common.back'));
      await app.tapTab(polish('settings.title'));
      await selectGerman(app, polish('languages.defaultReport'));
      await app.tapTab(polish('jobs.title'));
      await app.getRow(BASIC_JOB.title).tap();
    },
  };

  for (const [name, setReportLanguage] of Object.entries(ENTRY_POINTS)) {
    test(`German set in ${name} gives a German report`, async ({app}) => {
      await app.launchWithJob({
        materials: [{name: 'B16', quantity: 3, unit: 'szt.'}],
        defects: [{title: 'N', severity: 'critical'}],
        signatures: [{signerName: 'Jan', role: 'technician'}],
      });
      await expect(app.getRow('3 szt.')).toBeVisible();
      await setReportLanguage(app);
      const pdf = await app.shareReport();
      expect(pdf.name).toMatch(/^Gesamtbericht .* \d\d\.\d\d\.\d{4}\.pdf$/);
      expect(pdf.text).toMatch(/Kritisch.*3 Stk\..*Techniker · \d\d\.\d\d\.\d{4}/);
      await expect(app.getControl('heading', 'Raporty')).toBeVisible();
    });
  }

  test.describe('and a German job', () => {
    test.beforeEach(({app}) => app.launchWithJob({job: {...BASIC_JOB, reportLanguage: 'de'}}));

    const openGermanPad = async app => {
      await app.tapButton(polish('signOff.title'));
      app.setLanguage('de');
      await app.tapButton(german('customer.toSignature'));
    };

    test('the signature pad validates in German', async ({app}) => {
      await openGermanPad(app);
      await app.tapButton('Speichern');
      await expect(app.getText(german('validation.required'))).toBeVisible();
      await expect(app.getText(german('customer.strokeRequired'))).toBeVisible();
    });

    test('the signature pad reports a full disk in German', async ({app, device, page}) => {
      await openGermanPad(app);
      await app.getField('Name').fill('Rita');
      await app.drawSignature();
      await device.setState({diskFull: true});
      await app.tapButton('Speichern');
      await expect(page.getByRole('status')).toHaveText(german('serviceErrors.diskFull'));
    });

    test('a hint says that typed text is not translated', async ({app}) => {
      await app.getRow(polish('job.workDone')).tap();
      await expect(app.getText(polish('languages.asTyped', {language: 'Deutsch'}))).toBeVisible();
    });
  });
});
