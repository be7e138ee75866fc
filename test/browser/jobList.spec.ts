import {rm} from 'node:fs/promises';
import {readZip} from '../support/zip';
import {BASIC_JOB, expect, test} from './support/app';

const JOBS = [
  {title: 'Roof repair', customerName: 'Müller', siteAddress: 'Łódź', at: '2026-03-04T09:00'},
  {
    title: 'Gas check',
    customerName: 'Dubois',
    at: '2026-05-06T09:00',
    completedAt: '2026-05-06T10:00',
  },
  {title: 'New socket', customerName: 'Müller', projectNumber: 'P-17'},
];

const expectTitles = (page, titles) =>
  expect(page.getByText(/^(Roof repair|Gas check|New socket)$/)).toHaveText(titles);

test.describe('search and filters', () => {
  test.beforeEach(async ({app, device}) => {
    for (const job of JOBS) {
      await device.seedJob({job});
    }
    await app.launch();
  });

  test('search matches words in any order, without accents', async ({app, page}) => {
    await app.getField('Search jobs').pressSequentially('lodz mueller');
    await expectTitles(page, ['Roof repair']);
    await expect(app.getText('Showing 1 of 3')).toBeVisible();
  });

  test('the status chip filters by status', async ({app, page}) => {
    await app.tapButton('Status');
    await app.getControl('checkbox', 'Completed').tap();
    await app.tapButton('Apply');
    await expectTitles(page, ['Gas check']);
  });

  test('the customer chip filters by customer', async ({app, page}) => {
    await app.tapButton('Customer');
    await app.getControl('radio', 'Dubois').tap();
    await expectTitles(page, ['Gas check']);
  });

  test('a date preset filters by date', async ({app, page}) => {
    await app.tapButton('Date');
    await app.getControl('radio', 'Last 7 days').tap();
    await expectTitles(page, ['New socket']);
  });

  test('a reversed custom range is put in order', async ({app, page}) => {
    await app.tapButton('Date');
    await app.getControl('radio', 'Custom range').tap();
    await page.getByLabel('From', {exact: true}).fill('2026-03-31');
    await page.getByLabel('To', {exact: true}).fill('2026-03-01');
    await app.tapButton('Apply');
    await expectTitles(page, ['Roof repair']);
  });

  test('the empty result clears the search and the filters', async ({app}) => {
    await app.tapButton('Customer');
    await app.getControl('radio', 'Dubois').tap();
    await app.getField('Search jobs').fill('roof');
    await app.tapButton('Clear search and filters');
    await expect(app.getText('3 jobs')).toBeVisible();
  });
});

test('the card of a running job opens the camera', async ({app}) => {
  await app.launchWithJob();
  await app.tapButton('Start');
  await app.tapButton('Back');
  await app.tapButton('Take photo: Boiler service');
  await expect(app.getButton('Take photo')).toBeEnabled();
});

test('scrolling loads the jobs beyond the first page', async ({app, page}) => {
  await app.seedJobs(45);
  await app.launch();
  await app.getRow('Job 45').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(app.getText('Job 1')).toBeVisible({timeout: 300});
  }).toPass({intervals: [0]});
});

test('photos that outlive the database can be exported', async ({app, device}) => {
  await device.seedJob({job: BASIC_JOB, photos: [{file: 'boiler.jpg'}]});
  await rm(device.services.disk.databasePath);
  await device.launchApp();
  const archive = await app.receiveFile(app.getButton('Export files'));
  expect(Object.keys(await readZip(archive.path))).toEqual([expect.stringMatching(/\.jpg$/)]);
});
