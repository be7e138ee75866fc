import {mkdir, readdir, rename, rmdir} from 'node:fs/promises';
import {join} from 'node:path';
import {expect, test} from './support/app';

test('a database of a newer version is refused with its cause', async ({app, device}) => {
  await app.seedJobs(1);
  await device.services.sql.execute('PRAGMA user_version = 999');
  await app.launch();
  await expect(app.getText(app.t('errors.newerDatabase'))).toBeVisible();
});

test('unreadable settings offer a retry that keeps Pro', async ({app, device}) => {
  await device.seedSettings({isPro: true});
  const {keyValueDirectory} = device.services.disk;
  const fileName = (await readdir(keyValueDirectory)).find(name => name.includes('settings'));
  const path = join(keyValueDirectory, fileName);
  await rename(path, `${path}.saved`);
  await mkdir(path);

  await app.launch();
  await expect(app.getButton('Try again')).toBeVisible();
  await rmdir(path);
  await rename(`${path}.saved`, path);
  await app.tapButton('Try again');

  await app.tapTab('Settings');
  await expect(app.getText(app.t('pro.active'))).toBeVisible();
});

test('a free user with five jobs sees them all and cannot add one', async ({app}) => {
  await app.seedJobs(5);
  await app.launch();
  await expect(app.getText('5 jobs')).toBeVisible();
  await app.tapButton('New job');
  await expect(app.getControl('heading', 'Chalkline Pro')).toBeVisible();
});

test('no draft of a deleted job remains in storage', async ({app, device}) => {
  const readDraft = () => device.services.keyValue.getItem('persist:draft');
  await app.launchWithJob();
  await app.tapButton('Edit job');
  await app.getField('Private notes').fill('Key safe 4711');
  await expect.poll(readDraft).toContain('4711');
  await app.tapButton('Save');
  await app.tapMenuItem('Delete job');
  await app.tapButton('Delete');
  await expect.poll(readDraft).not.toContain('4711');
});
