import sharp from 'sharp';
import {createImage, readColorName} from '../support/images';
import {expect, test} from './support/app';
import {createGreyJpeg, drawOnPhoto, getPhotoPointMapper, launchWithPhoto} from './support/markup';

const TOP_LEFT = [0.2, 0.2];
const CENTRE = [0.5, 0.5];
const BOTTOM_RIGHT = [0.8, 0.8];
const DIAGONAL = [TOP_LEFT, BOTTOM_RIGHT];
const THIN_ARROW = {kind: 'arrow', color: 'red', weight: 'thin', from: [0.2, 0.5], to: [0.8, 0.5]};

const nearPoint = point => point.map(value => expect.closeTo(value, 1.7));

const openEditor = async (app, photoOptions?) => {
  const readPhoto = await launchWithPhoto(app, photoOptions);
  await app.tapButton('Markup');
  return readPhoto;
};

/** Saves, and returns the photo's record with the bytes of its working copy. */
const saveMarkup = async (app, readPhoto) => {
  await app.tapButton('Save');
  await expect(app.getButton('Verify')).toBeVisible();
  const photo = await readPhoto();
  return {...photo, bytes: await app.readStoredFile(photo.workingPath ?? photo.basePath)};
};

for (const {tool, markedPoint, unmarkedPoint} of [
  {tool: 'Arrow', markedPoint: CENTRE, unmarkedPoint: [0.8, 0.2]},
  {tool: 'Circle', markedPoint: [0.5, 0.2], unmarkedPoint: TOP_LEFT},
  {tool: 'Rectangle', markedPoint: [0.8, 0.2], unmarkedPoint: CENTRE},
  {tool: 'Pen', markedPoint: CENTRE, unmarkedPoint: [0.8, 0.2]},
]) {
  test(`the ${tool} tool paints red pixels into the working copy`, async ({app}) => {
    const readPhoto = await openEditor(app);
    await app.getControl('radio', tool).tap();
    await drawOnPhoto(app, DIAGONAL);
    const {bytes, markup} = await saveMarkup(app, readPhoto);
    expect(markup).toMatchObject([{kind: tool.toLowerCase()}]);
    expect(await readColorName(bytes, markedPoint)).toBe('red');
    expect(await readColorName(bytes, unmarkedPoint)).toBe('grey');
  });
}

test('the Text tool paints red text on a white plate', async ({app}) => {
  const readPhoto = await openEditor(app);
  await app.getControl('radio', 'Text').tap();
  await drawOnPhoto(app, [TOP_LEFT]);
  await app.getField('Text').fill('ŁĄĘŻ MΩ µF CO₂');
  await app.tapButton('Done');
  const {bytes} = await saveMarkup(app, readPhoto);
  const rowColors = await Promise.all(
    Array.from({length: 60}, (_, index) => readColorName(bytes, [0.21 + index * 0.003, 0.24])),
  );
  expect(rowColors).toEqual(expect.arrayContaining(['red', 'white']));
});

test.describe('a saved arrow, selected by a tap beside its line', () => {
  let readPhoto;

  test.beforeEach(async ({app}) => {
    readPhoto = await openEditor(app, {markup: [THIN_ARROW]});
    await drawOnPhoto(app, [[0.5, 0.58]]);
    await expect(app.getButton('Delete mark')).toBeVisible();
  });

  test('moves with a drag', async ({app}) => {
    await drawOnPhoto(app, [CENTRE, [0.5, 0.2]]);
    expect((await saveMarkup(app, readPhoto)).markup).toMatchObject([
      {from: nearPoint(TOP_LEFT), to: nearPoint([0.8, 0.2])},
    ]);
  });

  test('resizes by a handle', async ({app}) => {
    await drawOnPhoto(app, [THIN_ARROW.to, BOTTOM_RIGHT]);
    expect((await saveMarkup(app, readPhoto)).markup).toMatchObject([
      {from: THIN_ARROW.from, to: nearPoint(BOTTOM_RIGHT)},
    ]);
  });

  test('takes a new colour', async ({app}) => {
    await app.getControl('radio', 'Blue').tap();
    expect(await readColorName((await saveMarkup(app, readPhoto)).bytes, CENTRE)).toBe('blue');
  });

  test('can be deleted', async ({app}) => {
    await app.tapButton('Delete mark');
    expect(await saveMarkup(app, readPhoto)).toMatchObject({markup: [], workingPath: null});
  });
});

test('saved text can be edited', async ({app}) => {
  const readPhoto = await openEditor(app, {
    markup: [{kind: 'text', color: 'red', at: TOP_LEFT, size: 0.04, text: 'Old'}],
  });
  await drawOnPhoto(app, [TOP_LEFT]);
  await app.tapButton('Edit text');
  await app.getField('Text').fill('New');
  await app.tapButton('Done');
  expect((await saveMarkup(app, readPhoto)).markup).toMatchObject([{text: 'New'}]);
});

test('Undo and Redo step through the shapes', async ({app}) => {
  const readPhoto = await openEditor(app);
  await drawOnPhoto(app, DIAGONAL);
  await app.getControl('radio', 'Circle').tap();
  await drawOnPhoto(app, DIAGONAL);
  await app.tapButton('Undo');
  await app.tapButton('Undo');
  await app.tapButton('Redo');
  expect((await saveMarkup(app, readPhoto)).markup).toMatchObject([{kind: 'arrow'}]);
});

test('a pinch zooms in and leaves no mark', async ({app}) => {
  const readPhoto = await openEditor(app);
  await drawOnPhoto(app, [[0.35, 0.35], TOP_LEFT], [[0.65, 0.65], BOTTOM_RIGHT]);
  await drawOnPhoto(app, DIAGONAL);
  expect((await saveMarkup(app, readPhoto)).markup).toMatchObject([
    {from: nearPoint([0.35, 0.35])},
  ]);
});

test('the zoom button doubles the scale', async ({app}) => {
  const readPhoto = await openEditor(app);
  await expect(app.getControl('img', 'Photo to draw on')).toBeVisible();
  await app.tapButton('Zoom');
  await drawOnPhoto(app, DIAGONAL);
  expect((await saveMarkup(app, readPhoto)).markup).toMatchObject([
    {from: nearPoint([0.35, 0.35])},
  ]);
});

test('a stroke from the left edge keeps its start when the window is resized', async ({
  app,
  page,
}) => {
  const readPhoto = await openEditor(app);
  const start = (await getPhotoPointMapper(app))([0.005, 0.5]);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + 100, start.y, {steps: 3});
  await page.setViewportSize({width: 740, height: 600});
  await page.mouse.move(370, 200, {steps: 3});
  await page.mouse.up();
  expect((await saveMarkup(app, readPhoto)).markup).toMatchObject([
    {from: nearPoint([0.005, 0.5])},
  ]);
});

test('the working copy has the same size in a small and a large window', async ({app, page}) => {
  const readPhoto = await launchWithPhoto(app, {bytes: await createGreyJpeg(4000)});
  for (const viewport of [
    {width: 360, height: 740},
    {width: 820, height: 1180},
  ]) {
    await page.setViewportSize(viewport);
    await app.tapButton('Markup');
    await drawOnPhoto(app, DIAGONAL);
    const {workingPath} = await saveMarkup(app, readPhoto);
    expect(await sharp(await app.readStoredFile(workingPath)).metadata()).toMatchObject({
      width: 2048,
      height: 1536,
    });
  }
});

test('the tool and colour are remembered', async ({app}) => {
  await openEditor(app);
  await app.getControl('radio', 'Pen').tap();
  await app.getControl('radio', 'Yellow').tap();
  await app.tapButton('Close');
  await app.tapButton('Markup');
  await expect(app.getControl('radio', 'Pen')).toBeChecked();
  await expect(app.getControl('radio', 'Yellow')).toBeChecked();
});

test('Reset discards saved markup after a confirmation', async ({app}) => {
  const readPhoto = await openEditor(app, {markup: [THIN_ARROW]});
  await app.tapButton('Reset');
  await app.getDialog().getByRole('button', {name: 'Reset'}).tap();
  await expect.poll(readPhoto).toMatchObject({markup: [], workingPath: null});
});

test('leaving with unsaved marks asks first', async ({app, device}) => {
  await openEditor(app);
  await drawOnPhoto(app, DIAGONAL);
  await expect(app.getButton('Undo')).toBeEnabled();
  await device.pressBack();
  await expect(app.getControl('dialog', 'Discard changes?')).toBeVisible();
});

test('a failed save keeps the marks for a retry', async ({app, device, page}) => {
  const readPhoto = await openEditor(app);
  await drawOnPhoto(app, DIAGONAL);
  await device.setState({diskFull: true});
  await app.tapButton('Save');
  await expect(page.getByRole('status')).toHaveText(/storage is full/);
  await device.setState({diskFull: false});
  expect((await saveMarkup(app, readPhoto)).markup).toHaveLength(1);
});

/** Where each EXIF orientation displays the stored image's top-left quadrant. */
const BLUE_QUADRANT_CENTRES = {
  1: [0.25, 0.25],
  2: [0.75, 0.25],
  3: [0.75, 0.75],
  4: [0.25, 0.75],
  5: [0.25, 0.25],
  6: [0.75, 0.25],
  7: [0.75, 0.75],
  8: [0.25, 0.75],
};

for (const [orientation, target] of Object.entries(BLUE_QUADRANT_CENTRES)) {
  test(`the editor and the working copy agree for EXIF orientation ${orientation}`, async ({
    app,
    page,
  }) => {
    const storedSize =
      Number(orientation) < 5 ? {width: 800, height: 600} : {width: 600, height: 800};
    const bytes = await createImage(storedSize)
      .withMetadata({orientation: Number(orientation)})
      .jpeg()
      .toBuffer();
    const readPhoto = await openEditor(app, {bytes});
    const beyondTarget = target.map(value => 0.5 + (value - 0.5) * 1.6);
    const readColors = image =>
      Promise.all([target, beyondTarget].map(point => readColorName(image, point)));
    const toPoint = await getPhotoPointMapper(app);
    const [origin, corner] = [toPoint([0, 0]), toPoint([1, 1])];
    const clip = {...origin, width: corner.x - origin.x, height: corner.y - origin.y};

    await drawOnPhoto(app, [CENTRE, target]);

    await expect
      .poll(async () => readColors(await page.screenshot({clip})))
      .toEqual(['red', 'blue']);
    expect(await readColors((await saveMarkup(app, readPhoto)).bytes)).toEqual(['red', 'blue']);
  });
}
