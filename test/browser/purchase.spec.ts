import {expect, test} from './support/app';

const BUY_LABEL = 'Buy for €29.99';
const PRO_ACTIVE = 'Pro is unlocked. Thank you.';

const openUpgrade = async (app, state) => {
  await app.device.setState(state);
  await app.launch();
  await app.tapTab('Settings');
  await app.getRow('Unlock Pro').tap();
};

for (const [purchaseResult, expectedMessage] of [
  ['cancelled', 'The purchase was not completed.'],
  ['refused', 'The store did not complete the purchase.'],
  ['unavailable', 'The store cannot be reached. Try again later.'],
]) {
  test(`a ${purchaseResult} purchase shows its cause and does not unlock Pro`, async ({
    app,
    page,
  }) => {
    await openUpgrade(app, {purchaseResult});
    await app.tapButton(BUY_LABEL);
    await expect(page.getByRole('alert')).toHaveText(expectedMessage);
    expect(await app.readSetting('isPro')).toBe(false);
  });
}

test('a slow store shows progress and disables Buy', async ({app}) => {
  await openUpgrade(app, {purchaseResult: 'slow'});
  await app.tapButton(BUY_LABEL);
  await expect(app.getText('Waiting for the store…')).toBeVisible();
  await expect(app.getButton(BUY_LABEL)).toBeDisabled();
});

test('a purchase stores its token', async ({app}) => {
  await openUpgrade(app, {});
  await app.tapButton(BUY_LABEL);
  await expect.poll(() => app.readSetting('purchaseToken')).toBe('local-purchase-token');
});

test('Buy is disabled until the connection returns', async ({app, device}) => {
  await openUpgrade(app, {connected: false});
  await expect(app.getText(app.t('pro.offline'))).toBeVisible();
  await expect(app.getButton('Buy')).toBeDisabled();
  await device.setState({connected: true});
  await expect(app.getButton(BUY_LABEL)).toBeEnabled();
});

test('a build without billing offers no Buy', async ({app}) => {
  await openUpgrade(app, {hasBillingModule: false});
  await expect(app.getText(app.t('pro.noBilling'))).toBeVisible();
  await expect(app.getRow('Buy')).toBeHidden();
});

test('the assistant is not promised on an unsupported device', async ({app}) => {
  await openUpgrade(app, {assistant: 'unsupported'});
  await expect(app.getButton(BUY_LABEL)).toBeVisible();
  expect(await app.getScreenText()).not.toContain('assistant');
});

test('Restore unlocks an earlier purchase', async ({app, device}) => {
  await device.setState({ownsPro: true});
  await app.launch();
  await app.tapTab('Settings');
  await app.tapButton('Restore purchase');
  await expect(app.getText(PRO_ACTIVE)).toBeVisible();
});

test('Restore while offline does not clear Pro', async ({app, device, page}) => {
  await device.seedSettings({isPro: true});
  await device.setState({connected: false});
  await app.launch();
  await app.tapTab('Settings');
  await app.tapButton('Restore purchase');
  await expect(page.getByRole('alert')).toHaveText(/cannot be reached/);
  await expect(app.getText(PRO_ACTIVE)).toBeVisible();
});
