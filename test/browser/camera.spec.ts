import {createJpeg} from '../support/images';
import {expect, test} from './support/app';

const openCamera = async app => {
  const jobId = await app.launchWithJob();
  await app.tapButton('Camera');
  return async () => (await app.readRecords(jobId)).photos;
};

test('a series takes 20 photos in 20 taps', async ({app}) => {
  const readPhotos = await openCamera(app);
  await app.getControl('checkbox', 'Before').tap();
  await app.startCountingTaps();
  for (let index = 0; index < 20; index++) {
    await app.tapButton('Take photo');
  }
  await expect(app.getButton('Last photo. Photos in this job: 20')).toBeVisible();
  expect(await app.getTapCount()).toBe(20);
  expect((await readPhotos()).map(photo => photo.category)).toEqual(Array(20).fill('before'));
});

test('a photo survives a kill before its category is chosen', async ({app, page}) => {
  await openCamera(app);
  await app.tapButton('Take photo');
  await expect(app.getDialog()).toBeVisible();
  await page.reload();
  await app.getRow('Boiler service').tap();
  await app.getThumbnail(1).tap();
  await expect(app.getControl('img', 'Photo 1')).toBeVisible();
  await expect(app.getText('Intact')).toBeVisible();
});

test('Android’s Back on the category sheet keeps the comment', async ({app, device}) => {
  const readPhotos = await openCamera(app);
  await app.tapButton('Take photo');
  await app.getField('Comment').fill('Behind the boiler');
  await device.pressBack();
  await expect.poll(readPhotos).toMatchObject([{comment: 'Behind the boiler'}]);
});

test('a defect photo offers a defect that links only that photo', async ({app}) => {
  await openCamera(app);
  await app.tapButton('Take photo');
  await app.tapButton('Done');
  await app.tapButton('Take photo');
  await app.getControl('radio', 'Defect').tap();
  await app.tapButton('Add defect');
  await expect(app.getButton('Unlink photo 2')).toBeVisible();
  await app.getField('Title').fill('Leak');
  await app.tapButton('Save');
  await expect(app.getField('Title')).toBeHidden();
  await app.tapButton('Close');
  await expect(app.getRow('Leak')).toContainText('1 photo');
});

test('an after photo is framed over its before photo and paired with it', async ({app}) => {
  await app.launchWithJob({photos: [{file: 'boiler.jpg', category: 'before'}]});
  await app.getThumbnail(1).tap();
  await app.tapButton('Take after photo');
  await expect(app.getControl('img', 'Before').first()).toBeAttached();
  await app.tapButton('Take photo');
  await expect(app.getControl('heading', 'Before and after')).toBeVisible();
  await expect(app.getButton('Photo 2, After')).toBeVisible();
});

test('the zoom button steps through the zoom factors', async ({app}) => {
  await openCamera(app);
  await app.tapButton('Zoom 1×');
  await app.tapButton('Zoom 2×');
  await expect(app.getButton('Zoom 4×')).toBeVisible();
});

test('a full disk at the shutter is reported and stores nothing', async ({app, device, page}) => {
  const readPhotos = await openCamera(app);
  await device.setState({diskFull: true});
  await app.tapButton('Take photo');
  await expect(page.getByRole('status')).toHaveText(/storage is full/);
  expect(await readPhotos()).toEqual([]);
});

test.describe('location', () => {
  test('is stored only after it is switched on', async ({app}) => {
    const readPhotos = await openCamera(app);
    await app.tapButton('Take photo');
    await app.tapButton('Done');
    await app.tapButton('Take photo');
    await app.getDialog().getByRole('switch').tap();
    await expect.poll(readPhotos).toMatchObject([{latitude: null}, {latitude: expect.any(Number)}]);
  });

  for (const [state, expectedNote] of [
    [{position: 'stale'}, 'there was no current position'],
    [{position: 'none'}, 'there was no current position'],
    [{locationPermission: 'refused'}, 'access to it is off'],
  ]) {
    test(`is left out with a note for ${JSON.stringify(state)}`, async ({app, device}) => {
      await device.setState(state);
      await device.seedSettings({photoLocation: true});
      const readPhotos = await openCamera(app);
      await app.tapButton('Take photo');
      await expect(app.getDialog()).toContainText(expectedNote);
      expect(await readPhotos()).toMatchObject([{latitude: null}]);
    });
  }
});

test.describe('permission', () => {
  test('granting it starts the camera', async ({app, device}) => {
    await device.setState({cameraPermission: 'askable'});
    await openCamera(app);
    await app.tapButton('Allow camera');
    await expect(app.getButton('Take photo')).toBeEnabled();
  });

  test('a refusal offers the system settings', async ({app, device}) => {
    await device.setState({cameraPermission: 'refused'});
    await openCamera(app);
    await app.tapButton('Open settings');
    await expect.poll(() => device.getEvents('openSettings')).toHaveLength(1);
  });

  for (const [state, title] of [
    [{cameraPermission: 'askable'}, 'Chalkline needs the camera'],
    [{cameraPermission: 'refused'}, 'Camera access is off'],
    [{camera: 'absent'}, 'No camera found'],
  ]) {
    test(`library import works under "${title}"`, async ({app, device}) => {
      await device.setState(state);
      await openCamera(app);
      await expect(app.getText(title)).toBeVisible();
      await app.pickFiles(app.getButton('Import from library'), {'a.jpg': await createJpeg()});
      await app.tapButton('Import');
      await expect(app.getText('1 photo imported')).toBeVisible();
    });
  }
});
