import {saveDefect} from '../../../src/data/defects/writes';
import {makeCopies} from '../../../src/data/photos/copies';
import {deletePhotos, movePhotos} from '../../../src/data/photos/edits';
import {importPhoto} from '../../../src/data/photos/importing';
import {saveMarkup} from '../../../src/data/photos/markup';
import {bootDevice} from '../../support/device';
import {expectAtomicAction, FAULT_TYPES} from '../../support/faultInjection';
import {createJpeg, writeTempFile} from '../../support/images';
import {addJob, addPhoto, ARROW, capturePhoto, DEFECT} from '../../support/records';

let template, job;

beforeEach(async () => {
  template = await bootDevice();
  job = await addJob(template);
});

const addLinkedPhotos = async () => {
  const photoIds = [(await addPhoto(template, job)).id, (await addPhoto(template, job)).id];
  await saveDefect(template.repository, job.id, null, {...DEFECT, photoIds});
  return photoIds;
};

const addPhotoWithMarkup = async () => {
  const photo = await addPhoto(template, job);
  await saveMarkup(template.repository, photo.id, [ARROW]);
  return photo;
};

describe.each(FAULT_TYPES)('a %s at any call leaves the old or the new state', faultType => {
  test('when capturing a photo', async () => {
    await expectAtomicAction(faultType, template, async device => {
      const photo = await capturePhoto(device, job);
      // The capture has succeeded at this point. The next launch retries failed copies.
      await Promise.allSettled([makeCopies(device.repository, photo.id)]);
    });
  });

  test('when importing a photo', async () => {
    const bytes = await createJpeg({variant: 1});
    await expectAtomicAction(faultType, template, device =>
      importPhoto(device.repository, writeTempFile(device, bytes), {
        jobId: job.id,
        category: 'work',
      }),
    );
  });

  test('when moving photos', async () => {
    const photoIds = await addLinkedPhotos();
    const targetJob = await addJob(template);
    await expectAtomicAction(faultType, template, device =>
      movePhotos(device.repository, job.id, photoIds, targetJob.id),
    );
  });

  test('when deleting photos', async () => {
    const photoIds = await addLinkedPhotos();
    await expectAtomicAction(faultType, template, device =>
      deletePhotos(device.repository, job.id, photoIds),
    );
  });

  test('when saving markup', async () => {
    const photo = await addPhotoWithMarkup();
    await expectAtomicAction(faultType, template, device =>
      saveMarkup(device.repository, photo.id, [{...ARROW, kind: 'circle'}]),
    );
  });

  test('when resetting markup', async () => {
    const photo = await addPhotoWithMarkup();
    await expectAtomicAction(faultType, template, device =>
      saveMarkup(device.repository, photo.id, []),
    );
  });
});
