import {BASIC_JOB, expect, test} from './support/app';

const CHANGED_WARNING = 'The report content has changed since signing.';
const SIGNED_JOB = {defects: [{title: 'Leak'}], signatures: [{signerName: 'Rita Meyer'}]};

test('the summary shows the job’s content but not the private notes', async ({app}) => {
  await app.launchWithJob({
    job: {...BASIC_JOB, notes: 'Key safe 4711', workDone: 'Cleaned the burner.'},
    timeEntries: [{startedAt: '2026-03-04T08:00', endedAt: '2026-03-04T10:05'}],
    defects: [{title: 'Leak'}],
    materials: [{name: 'Gasket', quantity: 3}],
    readings: [{name: 'pressure', value: '1.5', unit: 'bar'}],
  });
  await app.tapButton('Sign-off');
  await expect(app.getControl('heading', 'Summary')).toBeVisible();
  const screenText = await app.getScreenText();
  expect(screenText).toMatch(/Cleaned the burner.*2 h 05 min.*Leak.*3 pcs.*1\.5 bar/);
  expect(screenText).not.toContain('4711');
});

test('a running timer is paused before the summary', async ({app}) => {
  const jobId = await app.launchWithJob({
    timeEntries: [{source: 'timer', startedAt: '2026-03-04T08:00'}],
  });
  await app.tapButton('Sign-off');
  await expect(app.getDialog()).toContainText('The timer was paused');
  expect((await app.readRecords(jobId)).timeEntries[0].endedAt).not.toBeNull();
});

test('Android’s Back never leads past the hand-back step', async ({app, device}) => {
  await app.launchWithJob();
  await app.tapButton('Sign-off');
  await expect(app.getControl('heading', 'Summary')).toBeVisible();
  for (let index = 0; index < 3; index++) {
    await device.pressBack();
    await expect(app.getText('Please hand the phone back.')).toBeVisible();
  }
});

test('a signature needs a name and a stroke', async ({app}) => {
  await app.launchWithJob();
  await app.openSignaturePad();
  await app.tapButton('Save');
  await expect(app.getText('Fill in this field.')).toBeVisible();
  await expect(app.getText('Please sign in the box.')).toBeVisible();
});

test('Clear removes the strokes', async ({app}) => {
  await app.launchWithJob();
  await app.openSignaturePad();
  await app.drawSignature();
  await app.tapButton('Clear');
  await app.tapButton('Save');
  await expect(app.getText('Please sign in the box.')).toBeVisible();
});

test('Back asks before it discards a drawn signature', async ({app, device}) => {
  await app.launchWithJob();
  await app.openSignaturePad();
  await app.drawSignature();
  await device.pressBack();
  await expect(app.getControl('dialog', 'Discard the signature?')).toBeVisible();
});

test('the prefilled name follows the role', async ({app}) => {
  await app.launchWithJob({
    job: {...BASIC_JOB, contactName: 'Rita Meyer'},
    settings: {technicianName: 'Jan Nowak'},
  });
  await app.openSignaturePad();
  await expect(app.getField('Name')).toHaveValue('Rita Meyer');
  await app.getControl('radio', 'Technician').tap();
  await expect(app.getField('Name')).toHaveValue('Jan Nowak');
});

test('an edit after signing shows a warning until it is undone', async ({app}) => {
  await app.launchWithJob(SIGNED_JOB);
  await app.getControl('switch', 'Resolved: Leak').tap();
  await expect(app.getText(CHANGED_WARNING)).toBeVisible();
  await app.getControl('switch', 'Resolved: Leak').tap();
  await expect(app.getText(CHANGED_WARNING)).toBeHidden();
});
