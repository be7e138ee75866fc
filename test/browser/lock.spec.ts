import {createJpeg} from '../support/images';
import {expect, test, toFilePayloads} from './support/app';

const getLockScreen = app => app.getControl('dialog', 'Chalkline is locked');

for (const lockEnabled of [false, true]) {
  test(`switching the lock ${lockEnabled ? 'off' : 'on'} needs a passed prompt`, async ({
    app,
    device,
    page,
  }) => {
    await device.seedSettings({lockEnabled});
    await app.launch();
    await app.tapTab('Settings');
    await device.setState({authentication: 'fail'});
    await page.getByRole('switch').tap();
    await expect
      .poll(() => device.getEvents('authenticate'))
      .toContain('Confirm to change the app lock');
    await expect(page.getByRole('switch')).toBeChecked({checked: lockEnabled});
    await device.setState({authentication: 'pass'});
    await page.getByRole('switch').tap();
    await expect(page.getByRole('switch')).toBeChecked({checked: !lockEnabled});
  });
}

test.describe('with the lock on', () => {
  test.beforeEach(({device}) => device.seedSettings({lockEnabled: true}));

  for (const authentication of ['fail', 'error']) {
    test(`the app stays locked at launch when the prompt ends in "${authentication}"`, async ({
      app,
      device,
    }) => {
      await device.setState({authentication});
      await app.launch();
      await expect(getLockScreen(app)).toContainText('That did not unlock the app.');
    });
  }

  test('a phone without a passcode opens', async ({app, device}) => {
    await device.setState({authentication: 'noPasscode'});
    await app.launch();
    await expect(app.getButton('New job')).toBeVisible();
  });

  test('the app switcher is told to hide the app', async ({app, device}) => {
    await app.launch();
    await expect.poll(() => device.getEvents('hideFromSwitcher')).toEqual(['true']);
  });

  for (const durationMs of [30_000, -3_600_000]) {
    test(`${durationMs} ms in the background locks`, async ({app, device}) => {
      await app.launchWithJob();
      await device.setState({authentication: 'fail'});
      await app.suspendApp(durationMs);
      await expect(getLockScreen(app)).toBeVisible();
    });
  }

  test.describe('with a fake clock', () => {
    test.use({isolatedPage: true});

    test('29000 ms in the background does not lock', async ({app, device, page}) => {
      await page.clock.setFixedTime(Date.now());
      await app.launchWithJob();
      await device.setState({authentication: 'fail'});
      await app.suspendApp(29_000);
      await app.tapButton('Edit job');
      await expect(app.getField('Title')).toBeVisible();
    });
  });

  test('an open dialog is hidden from screen readers, and returns after unlocking', async ({
    app,
    device,
    page,
  }) => {
    await app.launchWithJob();
    await app.tapMenuItem('Delete job');
    await device.setState({authentication: 'fail'});
    await app.suspendApp(30_000);
    await expect(getLockScreen(app)).toBeInViewport({ratio: 1});
    expect(await page.locator('body').ariaSnapshot()).not.toMatch(/Boiler|Meyer/);

    await device.pressBack();
    await device.setState({authentication: 'pass'});
    await app.tapButton('Unlock');
    await expect(app.getControl('dialog', 'Delete “Boiler service”?')).toBeVisible();
  });

  test('photos picked during 45 s in the library reach their job', async ({app, device, page}) => {
    await app.launchWithJob();
    const fileChooser = page.waitForEvent('filechooser');
    await app.tapButton('Import');
    await device.setState({authentication: 'fail'});
    await app.suspendApp(45_000);
    const [a, b, c] = await Promise.all([1, 2, 3].map(variant => createJpeg({variant})));
    await (await fileChooser).setFiles(toFilePayloads({'a.jpg': a, 'b.jpg': b, 'c.jpg': c}));
    await expect(app.getText('That did not unlock the app. Try again.')).toBeVisible();
    await device.setState({authentication: 'pass'});
    await app.tapButton('Unlock');
    await app.getControl('dialog', '3 photos').getByRole('button', {name: 'Import'}).tap();
    await expect(app.getControl('tab', 'Photos · 3')).toBeVisible();
  });

  test('unlocking from Settings leads to Jobs', async ({app}) => {
    await app.launch();
    await app.tapTab('Settings');
    await expect(app.getControl('heading', 'Settings')).toBeVisible();
    await app.suspendApp(30_000);
    await expect(app.getControl('heading', 'Jobs')).toBeVisible();
  });
});
