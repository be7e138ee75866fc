import {countRows} from '../../../src/data/database';
import {deleteJob} from '../../../src/data/jobs/writes';
import {generateFilePath} from '../../../src/data/writePath';
import {ServiceError} from '../../../src/services';
import {bootDevice, runBeforeNextCall} from '../../support/device';
import {writeTempFile} from '../../support/images';
import {addJob, addPhoto} from '../../support/records';
import {listDataFiles, readStoredState} from '../../support/storedState';

let device, repository, job;

beforeEach(async () => {
  device = await bootDevice();
  ({repository} = device);
  job = await addJob(device);
  await addPhoto(device, job);
});

const createNewFile = () => ({
  from: writeTempFile(device, 'x'),
  path: generateFilePath('copies', 'jpg'),
});

const deleteJobsAndFail = async sql => {
  await sql.execute('DELETE FROM jobs');
  throw new Error('Injected failure');
};

test('a failed change is rolled back together with its files', async () => {
  const expected = await readStoredState(device);
  await expect(repository.commit([job.id], deleteJobsAndFail, [createNewFile()])).rejects.toThrow(
    'Injected failure',
  );
  expect(await readStoredState(device)).toEqual(expected);
});

test('a failed change notifies no listener', async () => {
  const listener = jest.fn();
  repository.onChange(listener);
  await expect(repository.commit([job.id], deleteJobsAndFail)).rejects.toThrow();
  expect(listener).not.toHaveBeenCalled();
});

test('a read during a transaction does not see uncommitted rows', async () => {
  let pendingCount;
  const commit = repository.commit([job.id], async sql => {
    await sql.execute('DELETE FROM photos');
    pendingCount = countRows(repository.db, 'photos');
    await deleteJobsAndFail(sql);
  });
  await expect(commit).rejects.toThrow();
  expect(await pendingCount).toBe(1);
});

test('a commit accepts more files than a statement has parameters', async () => {
  const previousCount = listDataFiles(device).length;
  await repository.commit([], async () => undefined, Array.from({length: 1000}, createNewFile));
  expect(listDataFiles(device)).toHaveLength(previousCount + 1000);
});

describe('a file that cannot be removed', () => {
  beforeEach(async () => {
    runBeforeNextCall(device.services.files, 'remove', () =>
      Promise.reject(new ServiceError('failed')),
    );
    await deleteJob(repository, job.id);
  });

  test('does not block the removal of other files', () => {
    expect(listDataFiles(device)).toHaveLength(1);
  });

  test('is removed at the next launch', async () => {
    expect(listDataFiles(await device.boot())).toEqual([]);
  });
});
