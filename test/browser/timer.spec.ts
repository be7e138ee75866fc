import {expect, MINUTE_MS, test} from './support/app';

const MORNING_ENTRY = {source: 'timer', startedAt: '2026-03-04T08:00', endedAt: '2026-03-04T10:00'};

test('a running timer keeps counting while the app is closed', async ({app, device, page}) => {
  await app.launchWithJob();
  await app.tapButton('Start');
  await expect(app.getButton('Pause')).toBeVisible();
  await device.advanceClock(25 * 60 * MINUTE_MS);
  await page.reload();
  await expect(page.getByRole('timer')).toHaveText(/^25:00:\d\d$/);
});

test('a double tap on Start leaves one running entry', async ({app, page}) => {
  const jobId = await app.launchWithJob();
  await app.getButton('Start').dblclick({delay: 60});
  await expect(page.getByRole('timer')).not.toHaveText('00:00:00');
  expect((await app.readRecords(jobId)).timeEntries).toMatchObject([{endedAt: null}]);
});

test('Pause works after the clock is set back', async ({app, device, page}) => {
  await app.launchWithJob();
  await app.tapButton('Start');
  await expect(app.getButton('Pause')).toBeVisible();
  await device.advanceClock(-60 * MINUTE_MS);
  await app.tapButton('Pause');
  await expect(app.getButton('Resume')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText('00:00:00');
});

test('starting a second timer offers to pause the first', async ({app, device}) => {
  const otherJob = await device.seedJob({
    job: {title: 'Roof', customerName: 'Nowak'},
    timeEntries: [{...MORNING_ENTRY, endedAt: null}],
  });
  await app.launchWithJob();
  await app.tapButton('Start');
  await app.tapButton('Pause it and start');
  await expect(app.getButton('Pause')).toBeVisible();
  expect((await app.readRecords(otherJob.jobId)).timeEntries[0].endedAt).not.toBeNull();
});

test('a forgotten timer can be ended at an earlier time', async ({app, page}) => {
  await app.launchWithJob({timeEntries: [{...MORNING_ENTRY, endedAt: null}]});
  await app.tapButton('Time entries');
  await app.getRow('Running since 08:00').tap();
  await app.tapButton('Pause');
  await page.getByLabel('End date').fill('2026-03-04');
  await page.getByLabel('End time').fill('16:30');
  await app.tapButton('Save');
  await expect(app.getRow('08:00 – 16:30')).toContainText('8 h 30 min');
});

test.describe('time entries', () => {
  test.beforeEach(async ({app}) => {
    await app.launchWithJob({timeEntries: [MORNING_ENTRY]});
    await app.tapButton('Time entries');
  });

  test('a corrected entry is marked as edited', async ({app, page}) => {
    await app.getRow('08:00 – 10:00').tap();
    await page.getByLabel('End time').fill('10:45');
    await app.tapButton('Save');
    await expect(app.getRow('08:00 – 10:45')).toHaveText(/2 h 45 min.*edited/);
  });

  test('an entry that ends before it starts is refused', async ({app, page}) => {
    await app.getRow('08:00 – 10:00').tap();
    await page.getByLabel('End time').fill('07:00');
    await app.tapButton('Save');
    await expect(page.getByRole('alert')).toHaveText('The end is before the start.');
  });

  test('an overlapping entry is refused', async ({app, page}) => {
    await app.tapButton('Add time');
    await page.getByLabel('Start date').fill('2026-03-04');
    await page.getByLabel('Start time').fill('09:00');
    await app.tapButton('Save');
    await expect(page.getByRole('alert')).toHaveText(
      'This overlaps the entry that starts at 08:00.',
    );
  });

  test('an entry can be added', async ({app}) => {
    await app.tapButton('Add time');
    await app.tapButton('Save');
    await expect(app.getRow('edited')).toBeVisible();
  });

  test('an entry can be deleted', async ({app}) => {
    await app.getRow('08:00 – 10:00').tap();
    await app.tapButton('Delete');
    await app.getDialog().getByRole('button', {name: 'Delete'}).tap();
    await expect(app.getText('No time recorded yet')).toBeVisible();
  });
});
