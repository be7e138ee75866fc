import AxeBuilder from '@axe-core/playwright';
import {LANGUAGES} from '../../src/i18n/languages';
import {expect, test} from './support/app';
import {findSmallTargets, findTextProblems, scaleText} from './support/layoutAudit';
import {visitAllScreens} from './support/screenTour';

const MIN_TARGET_SIZE = 48;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

test.describe.configure({timeout: 300_000});
test.use({isolatedPage: true});

for (const {code, name} of LANGUAGES) {
  test(`no screen has a raw key, clipped text or a small target in ${name}`, async ({
    app,
    page,
  }) => {
    await visitAllScreens(app, code, async screenName => {
      expect.soft(await findTextProblems(page), screenName).toEqual([]);
      expect.soft(await findSmallTargets(page, MIN_TARGET_SIZE), screenName).toEqual([]);
    });
  });
}

test('no screen has clipped text in German at a text size of 125%', async ({app, page}) => {
  await scaleText(page, 1.25);
  await visitAllScreens(app, 'de', async screenName => {
    expect.soft(await findTextProblems(page), screenName).toEqual([]);
  });
});

test('no screen has an axe violation', async ({app, page}) => {
  await visitAllScreens(app, 'en', async screenName => {
    const {violations} = await new AxeBuilder({page})
      .setLegacyMode()
      .options({resultTypes: ['violations']})
      .withTags(WCAG_TAGS)
      .analyze();
    const descriptions = violations.map(
      ({id, nodes}) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`,
    );
    expect.soft(descriptions, screenName).toEqual([]);
  });
});
