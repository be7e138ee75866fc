import {saveDefect} from '../../../src/data/defects/writes';
import {readPhotoSummary} from '../../../src/data/jobs/records';
import {deletePhotos, editPhotos, movePhotos} from '../../../src/data/photos/edits';
import {selectTiles} from '../../../src/data/photos/tiles';
import {saveReading} from '../../../src/data/readings/writes';
import {findPhotoPairs} from '../../../src/utils/photoPairs';
import {bootDevice} from '../../support/device';
import {addJob, capturePhoto, DEFECT, READING, readPhoto, readRecords} from '../../support/records';

const UNLINKED_RECORDS = {
  defects: [{photoIds: []}],
  readings: [{photoId: null}],
  photos: [{beforePhotoId: null}],
};

let device, repository, job, targetJob, beforePhoto, afterPhoto;

beforeEach(async () => {
  device = await bootDevice();
  ({repository} = device);
  job = await addJob(device);
  targetJob = await addJob(device);
  beforePhoto = await capturePhoto(device, job, {category: 'before'});
  afterPhoto = await capturePhoto(device, job, {category: 'after', beforePhotoId: beforePhoto.id});
  await saveDefect(repository, job.id, null, {...DEFECT, photoIds: [beforePhoto.id]});
  await saveReading(repository, job.id, null, {...READING, photoId: beforePhoto.id});
});

const moveToTarget = (...photos) =>
  movePhotos(
    repository,
    job.id,
    photos.map(photo => photo.id),
    targetJob.id,
  );

describe('editing', () => {
  test('changes every selected photo', async () => {
    const edit = {category: 'defect', inReport: false};
    await editPhotos(repository, job.id, [beforePhoto.id, afterPhoto.id], edit);
    expect((await readRecords(device, job)).photos).toMatchObject([edit, edit]);
  });

  test('with no fields changes nothing', async () => {
    await editPhotos(repository, job.id, [beforePhoto.id], {});
    expect(await readPhoto(device, beforePhoto)).toEqual(beforePhoto);
  });

  test('the category of a paired photo dissolves the pair', async () => {
    expect(findPhotoPairs((await readRecords(device, job)).photos)).toHaveLength(1);
    await editPhotos(repository, job.id, [beforePhoto.id], {category: 'work'});
    expect(findPhotoPairs((await readRecords(device, job)).photos)).toEqual([]);
  });
});

describe('deleting', () => {
  test('keeps the linked defect, reading and after photo, unlinked', async () => {
    await deletePhotos(repository, job.id, [beforePhoto.id]);
    expect(await readRecords(device, job)).toMatchObject(UNLINKED_RECORDS);
  });

  test('does not free the photo’s number', async () => {
    await deletePhotos(repository, job.id, [afterPhoto.id]);
    expect((await capturePhoto(device, job)).number).toBe(3);
  });
});

describe('moving', () => {
  test('assigns the next number of the target job', async () => {
    await capturePhoto(device, targetJob);
    await moveToTarget(beforePhoto);
    expect(await readPhoto(device, beforePhoto)).toEqual({
      ...beforePhoto,
      jobId: targetJob.id,
      number: 2,
    });
  });

  test('clears defect, reading and pair links to the photo', async () => {
    await moveToTarget(beforePhoto);
    expect(await readRecords(device, job)).toMatchObject(UNLINKED_RECORDS);
  });

  test('clears the photo’s own pair link', async () => {
    await moveToTarget(afterPhoto);
    expect((await readPhoto(device, afterPhoto)).beforePhotoId).toBeNull();
  });

  test('keeps the photos in order, whatever the selection order', async () => {
    await moveToTarget(afterPhoto, beforePhoto);
    expect((await readRecords(device, targetJob)).photos).toMatchObject([
      {id: beforePhoto.id},
      {id: afterPhoto.id},
    ]);
  });

  test('twice by a double tap assigns one number', async () => {
    await Promise.all([moveToTarget(beforePhoto), moveToTarget(beforePhoto)]);
    expect((await readPhoto(device, beforePhoto)).number).toBe(1);
  });

  test('does not free the number in the source job', async () => {
    await moveToTarget(afterPhoto);
    expect((await capturePhoto(device, job)).number).toBe(3);
  });
});

test('tiles are listed newest first with their comment flag', async () => {
  await editPhotos(repository, job.id, [beforePhoto.id], {comment: 'Corroded'});
  expect(await selectTiles(repository.db, job.id)).toMatchObject([
    {number: 2, hasComment: false},
    {number: 1, hasComment: true},
  ]);
});

test('the job overview counts all photos and loads the newest six', async () => {
  await Promise.all(Array.from({length: 5}, () => capturePhoto(device, job)));
  const {photoCount, latestPhotos} = await readPhotoSummary(repository, job.id);
  expect(photoCount).toBe(7);
  expect(latestPhotos.map(photo => photo.number)).toEqual([7, 6, 5, 4, 3, 2]);
});
