import {createJpeg} from '../support/images';
import {expect, test} from './support/app';

test.beforeEach(async ({app}) => {
  await app.seedJobs(1);
  await app.launch();
  await app.tapTab('Settings');
});

test('the company name and logo reach the report', async ({app}) => {
  await app.getRow('Company and technician').tap();
  await app.getField('Company name').fill('Elektro Nowak');
  await app.tapButton('Save');
  await app.pickFiles(app.getRow('Choose logo'), {'logo.jpg': await createJpeg()});
  await expect(app.getButton('Remove logo')).toBeVisible();
  await app.tapTab('Jobs');
  await app.getRow('Job 1').tap();
  const pdf = await app.shareReport();
  expect(pdf.text).toContain('Elektro Nowak');
  expect(pdf.images).toHaveLength(1);
});

test('a confirmed save sets the date of the last backup', async ({app}) => {
  await app.receiveFile(app.getRow('Save backup'));
  await expect(app.getRow('Save backup')).toContainText('Last saved');
});

test('a dismissed save dialog and a share leave the date of the last backup', async ({
  app,
  device,
  page,
}) => {
  await device.setState({saveResult: 'cancelled'});
  await app.getRow('Save backup').tap();
  await expect.poll(() => device.getEvents('save')).toHaveLength(1);
  await app.receiveFile(app.getButton('Share backup'));
  await expect(app.getRow('Save backup')).toContainText('No backup saved yet');
  await expect(page.getByRole('status')).toHaveText('');
});

test('a file that is no backup is refused with its cause', async ({app, page}) => {
  await app.pickFiles(app.getButton('Import backup'), {'photo.zip': await createJpeg()});
  await expect(page.getByRole('status')).toHaveText(/is not a zip file/);
});

test('cancelling "Replace all" keeps the current jobs', async ({app}) => {
  const backup = await app.receiveFile(app.getButton('Share backup'));
  await app.tapTab('Jobs');
  await app.createJob();
  await app.tapButton('Back');
  await app.tapTab('Settings');
  await app.pickFiles(app.getButton('Import backup'), {[backup.name]: backup.bytes});
  await expect(app.getDialog()).toHaveText(/holds: 1 job, 0 photos.*now: 2 jobs, 0 photos/s);
  await app.tapButton('Cancel');
  await app.tapTab('Jobs');
  await expect(app.getText('2 jobs')).toBeVisible();
});
