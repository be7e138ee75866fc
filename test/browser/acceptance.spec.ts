import {createHash} from 'node:crypto';
import {BASIC_JOB, expect, MINUTE_MS, test} from './support/app';
import {drawOnPhoto, launchWithPhoto} from './support/markup';

// The twelve acceptance checks of the specification.

const A4_SIZE_MM = [210, 297];

const getSha256 = bytes => createHash('sha256').update(bytes).digest('hex');

test('1. Empty start', async ({app}) => {
  await app.launch();
  await expect(app.getText('No jobs yet — create your first job.')).toBeVisible();
});

test('2. Free limit', async ({app}) => {
  await app.seedJobs(3);
  await app.launch();
  await expect(app.getText('3 of 3 free jobs')).toBeVisible();
  await app.tapButton('New job');
  await expect(app.getControl('heading', 'Chalkline Pro')).toBeVisible();
  await app.tapButton('Close');
  await expect(app.getText('3 jobs')).toBeVisible();
});

test('3. Timer total', async ({app, device, page}) => {
  await app.launch();
  await app.createJob();
  await app.tapButton('Start');
  await expect(app.getButton('Pause')).toBeVisible();
  await device.advanceClock(2 * MINUTE_MS);
  await app.tapButton('Pause');
  await app.tapButton('Resume');
  await expect(app.getButton('Pause')).toBeVisible();
  await device.advanceClock(MINUTE_MS);
  await app.tapButton('Finish');
  await app.getDialog().getByRole('button', {name: 'Finish'}).tap();
  await expect(app.getText('Completed')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/^00:03:[0-2]\d$/);
});

test('4. Photo capture', async ({app}) => {
  const jobId = await app.launchWithJob();
  await app.takePhoto('Defect');
  await app.tapButton('Photo 1, Defect');
  const [photo] = (await app.readRecords(jobId)).photos;
  await expect(app.getText(getSha256(await app.readStoredFile(photo.originalPath)))).toBeVisible();
  await expect(app.getText('Intact')).toBeVisible();
});

test('5. Markup keeps the original', async ({app, page}) => {
  const readPhoto = await launchWithPhoto(app);
  const originalBytes = await app.readStoredFile((await readPhoto()).originalPath);
  await app.tapButton('Markup');
  await drawOnPhoto(app, [
    [0.8, 0.8],
    [0.2, 0.2],
  ]);
  await app.tapButton('Save');
  await app.tapButton('Verify');
  await expect(page.getByRole('status')).toHaveText('Intact');
  const photo = await readPhoto();
  expect(photo.markup).toMatchObject([{kind: 'arrow'}]);
  expect(await app.readStoredFile(photo.originalPath)).toEqual(originalBytes);
});

test('6. Tampered original', async ({app, device, page}) => {
  await launchWithPhoto(app);
  await expect(app.getText('Intact')).toBeVisible();
  await device.alterOriginal();
  await app.tapButton('Verify');
  await expect(page.getByRole('status')).toHaveText('Original altered');
  await expect(app.getText('Intact')).toBeHidden();
});

test.describe('7. Defect validation', () => {
  test('a reading with the value "abc" is blocked', async ({app, page}) => {
    const jobId = await app.launchWithJob();
    await app.tapButton('Add reading');
    await app.getRow('Voltage').tap();
    await app.getField('Value').fill('abc');
    await app.tapButton('Save');
    await expect(page.getByRole('alert')).toHaveText('Enter a number, such as 12 or 0.5.');
    expect((await app.readRecords(jobId)).readings).toEqual([]);
  });

  test('a critical open defect is first in the defect report', async ({app}) => {
    await app.launchWithJob({
      defects: [
        {title: 'Old leak', severity: 'critical', status: 'resolved'},
        {title: 'Loose cover', severity: 'major'},
      ],
    });
    await app.tapButton('Add defect');
    await app.getField('Title').fill('Live wire');
    await app.getControl('radio', 'Critical').tap();
    await app.tapButton('Save');
    expect((await app.shareReport('defects')).text).toMatch(/Live wire.*Loose cover.*Old leak/);
  });
});

test('8. Signatures', async ({app}) => {
  await app.launchWithJob();
  await app.openSignaturePad();
  await app.saveSignature('Rita Meyer');
  await app.tapButton('Add another signature');
  await app.getControl('radio', 'Technician').tap();
  await app.saveSignature('Jan Nowak');
  await app.finishSignOff();
  const pdf = await app.shareReport();
  expect(pdf.text).toMatch(/Rita Meyer Customer · \d+ \w+ \d{4}, \d\d:\d\d/);
  expect(pdf.text).toMatch(/Jan Nowak Technician · \d+ \w+ \d{4}, \d\d:\d\d/);
});

test('9. Report language', async ({app}) => {
  await app.launchWithJob();
  await app.tapButton('Reports');
  await app.getRow('Report language').tap();
  await app.getControl('radio', 'Deutsch').tap();
  await app.tapButton('Back');
  const pdf = await app.shareReport();
  expect(pdf.text).toMatch(/Gesamtbericht.*Kunde/);
  expect(pdf.pages.map(({sizeMm}) => sizeMm)).toEqual([A4_SIZE_MM]);
});

test('10. Offline operation', async ({app, device}) => {
  await device.setState({connected: false});
  await app.launch();
  await app.createJob();
  await app.takePhoto('After');
  await app.openSignaturePad();
  await app.saveSignature('Rita Meyer');
  await app.finishSignOff();
  expect((await app.shareReport()).text).toMatch(/Boiler service.*Photo 1.*Rita Meyer/);
});

test('11. Backup round trip', async ({app, device}) => {
  const readPhotos = () =>
    device.services.sql.execute('SELECT sha256, originalPath FROM photos ORDER BY id');
  await device.loadDemoJobs();
  const expectedChecksums = (await readPhotos()).map(photo => photo.sha256);
  await app.launch();
  await app.tapTab('Settings');
  const backup = await app.receiveFile(app.getRow('Save backup'));
  await expect(app.getText('Backup saved')).toBeVisible();

  await device.reset();
  await expect(app.getText('No jobs yet — create your first job.')).toBeVisible();
  await app.tapTab('Settings');
  await app.pickFiles(app.getButton('Import backup'), {[backup.name]: backup.bytes});
  await app.tapButton('Replace all');
  await app.tapTab('Jobs');

  await expect(app.getText('3 jobs')).toBeVisible();
  const originals = await Promise.all(
    (await readPhotos()).map(photo => app.readStoredFile(photo.originalPath)),
  );
  expect(originals).toHaveLength(6);
  expect(originals.map(getSha256)).toEqual(expectedChecksums);
});

test('12. Purchase unlock', async ({app}) => {
  await app.seedJobs(3);
  await app.launch();
  await expect(app.getText('3 of 3 free jobs')).toBeVisible();
  await app.tapButton('New job');
  await app.tapButton('Buy for €29.99');
  await expect.poll(() => app.readSetting('isPro')).toBe(true);
  await app.createJob(BASIC_JOB);
  await expect(app.getButton('Assistant')).toBeVisible();
});
