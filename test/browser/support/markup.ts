import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import sharp from 'sharp';
import {dragTouch, getPointMapper} from './touch';

const ASPECT_RATIO = 4 / 3;

export const createGreyJpeg = (width = 800) =>
  sharp({create: {width, height: width / ASPECT_RATIO, channels: 3, background: 'grey'}})
    .jpeg()
    .toBuffer();

/** Opens the detail screen of a job's only photo. Returns a function that reads its record. */
export const launchWithPhoto = async (app, {bytes, markup} = {}) => {
  const file = join(app.device.directory, 'input.jpg');
  await writeFile(file, bytes ?? (await createGreyJpeg()));
  const jobId = await app.launchWithJob({photos: [{file, markup}]});
  await app.getThumbnail(1).tap();
  return async () => (await app.readRecords(jobId)).photos[0];
};

/** Maps `[x, y]` fractions of a 4:3 photo at zoom 1 to page coordinates. */
export const getPhotoPointMapper = app =>
  getPointMapper(app.getControl('img', 'Photo to draw on'), ASPECT_RATIO);

/** Each path is one finger's `[x, y]` fractions of the photo. A path of one point is a tap. */
export const drawOnPhoto = async (app, ...paths) => {
  const toPoint = await getPhotoPointMapper(app);
  await dragTouch(app.page, ...paths.map(path => path.map(toPoint)));
};
