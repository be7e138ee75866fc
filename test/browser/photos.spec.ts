import {createJpeg, createJpegWithExif, GPS_EXIF} from '../support/images';
import {readZip} from '../support/zip';
import {expect, test} from './support/app';
import {dragTouch, getPointMapper} from './support/touch';

const PHOTOS = [
  {file: 'boiler.jpg', category: 'before'},
  {file: 'meter.jpg', category: 'work', arrow: {from: [0.8, 0.8], to: [0.2, 0.2]}},
];

test.describe('library import', () => {
  test('names each skipped file with its cause', async ({app}) => {
    await app.launchWithJob();
    const jpeg = await createJpeg();
    await app.importPhotos({'a.jpg': jpeg, 'b.jpg': Buffer.from('Not a picture'), 'c.jpg': jpeg});
    await expect(app.getDialog()).toHaveText(
      /1 photo imported.*b\.jpg\sThis is not a JPEG.*c\.jpg\sIt is already in this job, as photo 1/s,
    );
  });

  test('shows the capture time from EXIF', async ({app}) => {
    await app.launchWithJob();
    await app.importPhotos({
      'a.jpg': await createJpegWithExif({IFD2: {DateTimeOriginal: '2026:03:04 09:15:00'}}),
    });
    await app.getThumbnail(1).tap();
    await expect(app.getText('Taken 4 March 2026, 09:15')).toBeVisible();
  });

  test('offers the system settings when access is refused', async ({app, device}) => {
    await device.setState({libraryPermission: 'refused'});
    await app.launchWithJob();
    await app.tapButton('Import');
    await app.tapButton('Open settings');
    await expect.poll(() => device.getEvents('openSettings')).toHaveLength(1);
  });
});

test.describe('the grid', () => {
  test.beforeEach(async ({app}) => {
    await app.seedJobs(1);
    await app.launchWithJob({photos: PHOTOS});
    await app.tapButton('Show all');
  });

  const selectPhoto = async (app, number) => {
    await app.tapButton('Select photos');
    await app.getThumbnail(number, 'checkbox').tap();
  };

  test('filters by category', async ({app}) => {
    await app.tapTab('Before · 1');
    await expect(app.getThumbnail(2)).toBeHidden();
    await expect(app.getThumbnail(1)).toBeVisible();
  });

  test('changes the category of all selected photos', async ({app}) => {
    await app.tapButton('Select photos');
    await app.tapButton('Select all');
    await app.tapButton('Category');
    await app.tapButton('Material');
    await expect(app.getControl('tab', 'Material · 2')).toBeVisible();
  });

  test('moves a photo to another job', async ({app}) => {
    await selectPhoto(app, 2);
    await app.tapMenuItem('Move to another job');
    await app.getRow('Job 1').tap();
    await app.tapButton('Back');
    await app.tapButton('Back');
    await expect(app.getRow('Job 1')).toContainText('1 photo');
  });

  test('leaves a photo out of reports', async ({app}) => {
    await selectPhoto(app, 1);
    await app.tapMenuItem('Leave out of reports');
    await expect(app.getButton('Photo 1, Before, Left out of reports')).toBeVisible();
  });

  test('deletes a photo after a confirmation', async ({app}) => {
    await selectPhoto(app, 1);
    await app.tapButton('Delete');
    await app.getControl('dialog', 'Delete 1 photo?').getByRole('button', {name: 'Delete'}).tap();
    await expect(app.getControl('tab', 'All · 1')).toBeVisible();
  });

  test('"Verify all" names each failed original', async ({app, device}) => {
    await device.alterOriginal(1);
    await device.removeOriginal(2);
    await app.tapMenuItem('Verify all');
    await expect(app.getDialog()).toHaveText(
      /Photo 1 · Original altered\sPhoto 2 · Original missing/,
    );
  });
});

for (const [choice, expectedNames] of [
  ['Leave them out', ['001-work.jpg', 'SHA256SUMS']],
  ['Include them', ['001-work.jpg', '002-work.jpg', 'SHA256SUMS']],
]) {
  test(`exporting a geotagged original follows "${choice}"`, async ({app}) => {
    await app.launchWithJob();
    await app.importPhotos({
      'a.jpg': await createJpeg(),
      'b.jpg': await createJpegWithExif(GPS_EXIF),
    });
    await app.tapButton('Show all');
    await app.tapMenuItem('Export originals');
    const archive = await app.receiveFile(app.getButton(choice));
    expect(Object.keys(await readZip(archive.path)).sort()).toEqual(expectedNames);
  });
}

test.describe('photo detail', () => {
  let photos;

  test.beforeEach(async ({app}) => {
    ({photos} = await app.readRecords(await app.launchWithJob({photos: PHOTOS})));
    await app.getThumbnail(2).tap();
  });

  const getViewer = app => app.getControl('img', 'Photo 2');
  const getImageWidth = async app => (await getViewer(app).locator('img').boundingBox()).width;

  test('a swipe shows the next photo', async ({app, page}) => {
    const toPoint = await getPointMapper(getViewer(app));
    await dragTouch(page, [toPoint([0.75, 0.5]), toPoint([0.2, 0.5])]);
    await expect(app.getControl('heading', 'Photo 1')).toBeVisible();
  });

  test('a pinch enlarges the photo', async ({app, page}) => {
    const toPoint = await getPointMapper(getViewer(app));
    const initialWidth = await getImageWidth(app);
    await dragTouch(
      page,
      [toPoint([0.45, 0.5]), toPoint([0.1, 0.5])],
      [toPoint([0.55, 0.5]), toPoint([0.9, 0.5])],
    );
    await expect.poll(() => getImageWidth(app)).toBeGreaterThan(1.3 * initialWidth);
  });

  test('opening a photo rechecks its original', async ({app, device}) => {
    await device.removeOriginal(1);
    await app.tapButton('Next photo');
    await expect(app.getText('Original missing')).toBeVisible();
  });

  test('the switch shows the picture without markup', async ({app}) => {
    const getSource = async () =>
      decodeURIComponent(await getViewer(app).locator('img').getAttribute('src'));
    await expect.poll(getSource).toContain(photos[1].workingPath);
    await app.getControl('switch', 'Without markup').tap();
    await expect.poll(getSource).toContain(photos[1].basePath);
  });

  test('Share sends the working copy', async ({app}) => {
    const file = await app.receiveFile(app.getButton('Share'));
    expect(file.bytes.equals(await app.readStoredFile(photos[1].workingPath))).toBe(true);
  });

  test('an edited comment is shown', async ({app}) => {
    await app.tapButton('Edit details');
    await app.getField('Comment').fill('Meter in the hall');
    await app.tapButton('Save');
    await expect(app.getButton('Markup')).toBeVisible();
    await expect(app.getText('Meter in the hall')).toBeVisible();
  });

  test('Delete returns to the job without the photo', async ({app}) => {
    await expect(getViewer(app)).toBeVisible();
    await app.tapMenuItem('Delete');
    await app.getControl('dialog', 'Delete 1 photo?').getByRole('button', {name: 'Delete'}).tap();
    await expect(app.getControl('tab', 'Photos · 1')).toBeVisible();
  });
});
