import {setTimeout as waitForTimers} from 'node:timers/promises';
import {cache, createQueryHook, sameJob} from '../../../src/data/cache';
import {deleteJob, editJob} from '../../../src/data/jobs/writes';
import {jobTable} from '../../../src/data/tables';
import {bootDevice} from '../../support/device';
import {addJob, addPhoto} from '../../support/records';

const readTitle = jest.fn();
createQueryHook('title', readTitle, sameJob);
const endpoint = cache.endpoints.title;

let device, repository, store, job;

beforeEach(async () => {
  device = await bootDevice();
  ({repository, store} = device);
  job = await addJob(device, {title: 'Old'});
  readTitle.mockReset().mockImplementation(async ({db}, id) => (await jobTable.get(db, id)).title);
});

afterEach(() => {
  store.dispatch(cache.util.resetApiState());
});

const subscribeToTitle = () => store.dispatch(endpoint.initiate({arg: job.id}));

const readSettledQuery = async () => {
  const selectQuery = endpoint.select({arg: job.id});
  do {
    await waitForTimers(0);
  } while (selectQuery(store.getState()).isLoading);
  return selectQuery(store.getState());
};

test('a commit reloads the queries of its job', async () => {
  await subscribeToTitle();
  await editJob(repository, job.id, {title: 'New'});
  expect((await readSettledQuery()).data).toBe('New');
});

test('a photo series does not reload the queries of other jobs', async () => {
  const otherJob = await addJob(device);
  await subscribeToTitle();
  await addPhoto(device, otherJob);
  await addPhoto(device, otherJob);
  await readSettledQuery();
  expect(readTitle).toHaveBeenCalledTimes(1);
});

test('a commit during the first load is not missed', async () => {
  readTitle.mockImplementationOnce(async () => {
    await editJob(repository, job.id, {title: 'New'});
    return 'Old';
  });
  await subscribeToTitle();
  expect((await readSettledQuery()).data).toBe('New');
});

test('a failed query reloads at the next commit', async () => {
  readTitle.mockRejectedValueOnce(new Error('Injected failure'));
  expect((await subscribeToTitle()).isError).toBe(true);
  await editJob(repository, job.id, {title: 'New'});
  expect((await readSettledQuery()).data).toBe('New');
});

test('a deleted job leaves the cache with its last subscriber', async () => {
  const subscription = subscribeToTitle();
  await subscription;
  await deleteJob(repository, job.id);
  await readSettledQuery();
  subscription.unsubscribe();
  expect((await readSettledQuery()).data).toBeUndefined();
});
