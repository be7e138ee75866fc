import {makeCopies} from '../../../src/data/photos/copies';
import {deletePhotos, movePhotos} from '../../../src/data/photos/edits';
import {importPhoto} from '../../../src/data/photos/importing';
import {saveMarkup} from '../../../src/data/photos/markup';
import {bootDevice} from '../../support/device';
import {expectAtomicAction, FAULT_TYPES} from '../../support/faultInjection';
import {createJpeg, writeTempFile} from '../../support/images';
import {addJob, addPopulatedJob, ARROW, capturePhoto} from '../../support/records';

let template, job, photoIds;

beforeEach(async () => {
  template = await bootDevice();
  const records = await addPopulatedJob(template);
  job = records.job;
  photoIds = records.photos.map(photo => photo.id);
});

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
    const targetJob = await addJob(template);
    await expectAtomicAction(faultType, template, device =>
      movePhotos(device.repository, job.id, photoIds, targetJob.id),
    );
  });

  test('when deleting photos', async () => {
    await expectAtomicAction(faultType, template, device =>
      deletePhotos(device.repository, job.id, photoIds),
    );
  });

  test('when saving markup', async () => {
    await expectAtomicAction(faultType, template, device =>
      saveMarkup(device.repository, photoIds[0], [{...ARROW, kind: 'circle'}]),
    );
  });

  test('when resetting markup', async () => {
    await expectAtomicAction(faultType, template, device =>
      saveMarkup(device.repository, photoIds[0], []),
    );
  });
});
