import {BASIC_JOB, expect, test} from './support/app';

const KNOWN_SITE = {
  ...BASIC_JOB,
  siteAddress: 'Hauptstraße 1',
  contactName: 'Rita Meyer',
  contactPhone: '+49 (0) 30 / 123-456',
  contactEmail: 'rita@meyer.example',
};

test('a repeat call needs only the title and at most five taps to a running timer', async ({
  app,
  device,
  page,
}) => {
  await device.seedJob({job: KNOWN_SITE});
  await app.launch();
  await app.startCountingTaps();

  await app.tapButton('New job');
  await expect(app.getField('Title')).toBeFocused();
  await page.keyboard.type('No hot water');
  await app.getRow('Meyer GmbH').tap();
  await app.tapButton('Save');
  await app.tapButton('Start');

  await expect(app.getButton('Pause')).toBeVisible();
  await expect(app.getText('Hauptstraße 1')).toBeVisible();
  await expect(app.getText('Rita Meyer')).toBeVisible();
  expect(await app.getTapCount()).toBe(4);
});

test('a suggested customer does not overwrite a typed site', async ({app, device}) => {
  await device.seedJob({job: KNOWN_SITE});
  await app.launch();
  await app.tapButton('New job');
  await app.getField('Site address').fill('Nebenweg 2');
  await app.getField('Customer').fill('mey');
  await app.getRow('Meyer GmbH').tap();
  await expect(app.getField('Contact name')).toHaveValue('Rita Meyer');
  await expect(app.getField('Site address')).toHaveValue('Nebenweg 2');
});

test.describe('a new job form with a typed title', () => {
  test.beforeEach(async ({app}) => {
    await app.launch();
    await app.tapButton('New job');
    await app.getField('Title').fill('Half typed');
  });

  test('shows each error beside its field', async ({app, page}) => {
    await app.getField('E-mail').fill('rita@');
    await app.tapButton('Save');
    await expect(page.getByRole('alert')).toHaveText(['Fill in this field.', /Enter an e-mail/]);
  });

  test('keeps pasted text that is over the limit', async ({app, page}) => {
    await app.getField('Customer').fill('x'.repeat(301));
    await app.tapButton('Save');
    await expect(page.getByRole('alert')).toHaveText(/301, limit: 300/);
    await expect(app.getField('Customer')).toHaveValue('x'.repeat(301));
  });

  test('moves to the next field on the keyboard’s Next key', async ({app}) => {
    await app.getField('Title').press('Enter');
    await expect(app.getField('Customer')).toBeFocused();
  });

  test('keeps the focused field and Save visible when the window shrinks', async ({app, page}) => {
    await app.getField('Project number').focus();
    await page.setViewportSize({width: 360, height: 340});
    await expect(app.getField('Project number')).toBeInViewport({ratio: 1});
    await expect(app.getButton('Save')).toBeInViewport({ratio: 1});
  });

  test('asks before Android’s Back discards it', async ({app, device}) => {
    await device.pressBack();
    await app.tapButton('Keep editing');
    await expect(app.getField('Title')).toHaveValue('Half typed');
  });

  test('is restored after a kill', async ({app, device, page}) => {
    await device.setPhase('background');
    await expect
      .poll(() => device.services.keyValue.getItem('persist:draft'))
      .toContain('Half typed');
    await page.reload();
    await expect(app.getField('Title')).toHaveValue('Half typed');
  });

  test('starts empty again after it is discarded', async ({app}) => {
    await app.tapButton('Close');
    await app.tapButton('Discard');
    await app.tapButton('New job');
    await expect(app.getField('Title')).toHaveValue('');
  });

  test('stays open on a full disk and saves on a retry', async ({app, device, page}) => {
    await app.getField('Customer').fill('Meyer');
    await device.setState({diskFull: true});
    await app.tapButton('Save');
    await expect(page.getByRole('status')).toHaveText(/storage is full/);
    await device.setState({diskFull: false});
    await app.tapButton('Save');
    await expect(app.getControl('heading', 'Half typed')).toBeVisible();
  });

  test('creates one job on a double tap', async ({app, device}) => {
    await app.getField('Customer').fill('Meyer');
    await app.getButton('Save').dblclick();
    await expect(app.getField('Title')).toBeHidden();
    expect(await device.services.sql.execute('SELECT id FROM jobs')).toHaveLength(1);
  });
});

test.describe('an existing job', () => {
  test.beforeEach(({app}) => app.launchWithJob({job: KNOWN_SITE, defects: [{title: 'Leak'}]}));

  test('shows an edit in the list', async ({app}) => {
    await app.tapButton('Edit job');
    await app.getField('Title').fill('Pump swap');
    await app.tapButton('Save');
    await app.tapButton('Back');
    await expect(app.getRow('Pump swap')).toBeVisible();
  });

  test('shows the work carried out after it is saved', async ({app}) => {
    await app.getRow('Work carried out').tap();
    await app.getField('Work carried out').fill('Cleaned the burner.');
    await app.tapButton('Save');
    await expect(app.getRow('Cleaned the burner.')).toBeVisible();
  });

  test('starts a new job at its site', async ({app}) => {
    await app.tapMenuItem('New job at this site');
    await expect(app.getField('Site address')).toHaveValue('Hauptstraße 1');
    await expect(app.getField('Title')).toHaveValue('');
  });

  test('opens the dialler and the mail app', async ({app, device}) => {
    await app.getRow('Call +49').tap();
    await app.getRow('Write to rita').tap();
    await expect
      .poll(() => device.getEvents('openLink'))
      .toEqual(['tel:+4930123456', 'mailto:rita@meyer.example']);
  });

  test('is in progress after Mark complete and Reopen', async ({app}) => {
    await app.tapMenuItem('Mark complete');
    await expect(app.getText('Completed')).toBeVisible();
    await app.tapButton('Reopen');
    await expect(app.getText('In progress')).toBeVisible();
  });

  test('is deleted after a confirmation that names its records', async ({app}) => {
    await app.tapMenuItem('Delete job');
    await expect(app.getDialog()).toContainText('Defects (1)');
    await app.tapButton('Delete');
    await expect(app.getText('No jobs yet — create your first job.')).toBeVisible();
  });
});
