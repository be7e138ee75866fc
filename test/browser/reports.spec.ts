import {BASIC_JOB, expect, test} from './support/app';

test('the preview follows the report type', async ({app}) => {
  await app.launchWithJob({materials: [{name: 'Gasket'}]});
  await app.tapButton('Reports');
  await expect(app.getText('Page 1 / 1')).toBeVisible();
  await expect(app.getText('Gasket')).toBeVisible();
  await app.getControl('combobox', 'Report type').selectOption('defects');
  await expect(app.getText('There is nothing to list in this report.')).toBeVisible();
});

test('the report type is remembered', async ({app}) => {
  await app.launchWithJob();
  await app.tapButton('Reports');
  await app.getControl('combobox', 'Report type').selectOption('service');
  await app.tapButton('Back');
  await app.tapButton('Reports');
  await expect(app.getControl('combobox', 'Report type')).toHaveValue('service');
});

test('a title with a slash is shared under a valid name, with no error', async ({
  app,
  device,
  page,
}) => {
  await app.launchWithJob({job: {...BASIC_JOB, title: 'Flat 3/4: <b>'}});
  await app.shareReport();
  expect(await device.getEvents('share')).toEqual([
    expect.stringMatching(/^Full job report Flat 3-4[^/:<>]+\.pdf$/),
  ]);
  await expect(page.getByRole('alert')).toBeHidden();
});

test('a saved PDF can be shared again', async ({app}) => {
  await app.launchWithJob();
  const {name} = await app.shareReport('service');
  await app.tapTab('Saved PDFs · 1');
  expect((await app.receiveFile(app.getButton('Share'))).name).toBe(name);
});

test('a saved PDF can be deleted', async ({app}) => {
  await app.launchWithJob();
  await app.tapButton('Reports');
  await app.tapButton('Create PDF');
  await app.tapTab('Saved PDFs · 1');
  await app.tapButton('Delete');
  await app.getDialog().getByRole('button', {name: 'Delete'}).tap();
  await expect(app.getText('No PDF yet')).toBeVisible();
});

test('a failed PDF names the cause and leaves no record', async ({app, device, page}) => {
  const jobId = await app.launchWithJob();
  await app.tapButton('Reports');
  await device.setState({diskFull: true});
  await app.tapButton('Create PDF');
  await expect(page.getByRole('status')).toHaveText(/storage is (too )?full/);
  expect((await app.readRecords(jobId)).reports).toEqual([]);
});
