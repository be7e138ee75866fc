import {ASSISTANT_TIMEOUT} from '../../src/data/assistant/suggestions';
import {BASIC_JOB, expect, test} from './support/app';

for (const [isPro, assistant] of [
  [false, 'works'],
  [true, 'unsupported'],
]) {
  test(`the assistant is hidden for isPro ${isPro} and a model that is "${assistant}"`, async ({
    app,
    device,
  }) => {
    await device.seedSettings({isPro});
    await device.setState({assistant});
    await app.launchWithJob();
    await expect(app.getRow('Work carried out')).toBeVisible();
    await expect(app.getButton('Assistant')).toBeHidden();
  });
}

test.describe('for Pro on a supported device', () => {
  let jobId;
  const readJob = async app => (await app.readRecords(jobId)).job;

  test.beforeEach(async ({app, device}) => {
    await device.seedSettings({isPro: true});
    jobId = await app.launchWithJob({job: {...BASIC_JOB, reportLanguage: 'de'}});
  });

  const requestDraft = async app => {
    await app.tapButton('Assistant');
    await app.tapButton('Draft report text');
  };

  test('Apply writes the draft in the report language', async ({app}) => {
    await requestDraft(app);
    await app.tapButton('Apply');
    await expect
      .poll(() => readJob(app))
      .toMatchObject({workDone: expect.stringContaining('Kunde: Meyer GmbH')});
  });

  test('Edit changes the draft before it is applied', async ({app}) => {
    await requestDraft(app);
    await app.tapButton('Edit');
    await app.getField('Suggestion').fill('Kessel gewartet.');
    await app.tapButton('Apply');
    await expect.poll(() => readJob(app)).toMatchObject({workDone: 'Kessel gewartet.'});
  });

  test('Back asks before it discards an edited draft', async ({app, device}) => {
    await requestDraft(app);
    await app.tapButton('Edit');
    await app.getField('Suggestion').fill('Kessel gewartet.');
    await device.pressBack();
    await expect(app.getControl('dialog', 'Discard changes?')).toBeVisible();
  });

  test('Discard writes nothing', async ({app}) => {
    await requestDraft(app);
    await app.tapButton('Discard');
    await expect(app.getButton('Draft report text')).toBeVisible();
    expect((await readJob(app)).workDone).toBeNull();
  });

  test('a failure shows "Suggestion unavailable"', async ({app, device, page}) => {
    await device.setState({assistant: 'fails'});
    await requestDraft(app);
    await expect(page.getByRole('alert')).toHaveText('Suggestion unavailable');
  });

  test.describe('with a fake clock', () => {
    test.use({isolatedPage: true});

    test('a late reply is dropped', async ({app, device, page}) => {
      await page.clock.install();
      await device.setState({assistant: 'late'});
      await requestDraft(app);
      await page.clock.fastForward(ASSISTANT_TIMEOUT);
      await expect(page.getByRole('alert')).toHaveText('Suggestion unavailable');
      await page.clock.fastForward(2 * ASSISTANT_TIMEOUT);
      await expect(app.getButton('Apply')).toBeHidden();
      expect((await readJob(app)).workDone).toBeNull();
    });
  });

  test('an applied answer goes to the private notes', async ({app}) => {
    await app.tapButton('Assistant');
    await app.getField('Question about this job').fill('Who is the customer?');
    await app.tapButton('Ask');
    await app.tapButton('Apply');
    await expect
      .poll(() => readJob(app))
      .toMatchObject({notes: expect.stringContaining('Meyer GmbH'), workDone: null});
  });

  test('"Improve wording" replaces the description on Apply', async ({app}) => {
    await app.tapButton('Add defect');
    await app.getField('Description').fill('Rohr undicht');
    await app.tapButton('Improve wording');
    await app.tapButton('Apply');
    await expect(app.getField('Description')).toHaveValue(
      'Bei der Prüfung festgestellt:\nRohr undicht',
    );
  });
});
