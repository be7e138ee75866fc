import fc from 'fast-check';
import {deleteJob} from '../../../src/data/jobs/writes';
import {
  completeJob,
  listOtherRunningJobs,
  pauseTimer,
  reopenJob,
  startTimer,
} from '../../../src/data/timer/timer';
import {getElapsedMs, getWorkedMinutes, isRunning} from '../../../src/utils/workTime';
import {bootDevice, START_TIME} from '../../support/device';
import {addJob, ENGLISH, readRecords} from '../../support/records';

let device, repository, job;

beforeEach(async () => {
  device = await bootDevice();
  ({repository} = device);
  job = await addJob(device);
});

const readEntries = async () => (await readRecords(device, job)).timeEntries;
const readWorkedMinutes = async () => getWorkedMinutes(await readEntries(), repository.now());

test('any sequence of timer actions and clock changes matches a reference model', async () => {
  const actions = {start: startTimer, pause: pauseTimer, finish: completeJob};
  const stepArbitrary = fc.record({
    action: fc.constantFrom(...Object.keys(actions)),
    clockChangeMinutes: fc.integer({min: -600, max: 3000}),
    timeZone: fc.constantFrom('Europe/Berlin', 'America/New_York', 'Asia/Kathmandu'),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary), async steps => {
      job = await addJob(device);
      device.setTime('2026-10-24T20:00:00+02:00');
      const model = {status: 'open', closedMinutes: 0, openMinutes: null};
      const getModelMinutes = () => model.closedMinutes + Math.max(0, model.openMinutes ?? 0);

      for (const {action, clockChangeMinutes, timeZone} of steps) {
        await actions[action](repository, job.id);
        device.advanceMinutes(clockChangeMinutes);
        device.state.timeZone = timeZone;

        if (action === 'start') {
          model.status = 'inProgress';
          model.openMinutes = (model.openMinutes ?? 0) + clockChangeMinutes;
        } else {
          model.status = action === 'finish' ? 'completed' : model.status;
          model.closedMinutes = getModelMinutes();
          model.openMinutes = null;
        }

        const records = await readRecords(device, job);
        expect(records.job.status).toBe(model.status);
        expect(records.timeEntries.filter(isRunning)).toHaveLength(action === 'start' ? 1 : 0);
        expect(getElapsedMs(records.timeEntries, repository.now())).toBe(
          getModelMinutes() * 60_000,
        );
      }
    }),
    {numRuns: 40},
  );
});

test('the total excludes pauses', async () => {
  await startTimer(repository, job.id);
  device.advanceMinutes(2);
  await pauseTimer(repository, job.id);
  device.advanceMinutes(15);
  await startTimer(repository, job.id);
  device.advanceMinutes(1);
  await completeJob(repository, job.id);
  expect(await readWorkedMinutes()).toBe(3);
});

test('a double tap on Start opens one entry', async () => {
  await Promise.all([startTimer(repository, job.id), startTimer(repository, job.id)]);
  expect(await readEntries()).toHaveLength(1);
});

test('the timer keeps counting while the app is closed for 25 hours', async () => {
  await startTimer(repository, job.id);
  await device.close();
  device.advanceMinutes(25 * 60);
  await device.boot();
  expect(ENGLISH.format.duration(await readWorkedMinutes())).toMatch(/^25\sh$/);
});

test.each([
  ['2026-10-25T01:30:00+02:00', '2026-10-25T03:30:00+01:00', 180],
  ['2027-03-28T01:50:00+01:00', '2027-03-28T03:15:00+02:00', 25],
])('across daylight saving, %s to %s is %d minutes', async (startedAt, endedAt, expected) => {
  device.setTime(startedAt);
  await startTimer(repository, job.id);
  device.setTime(endedAt);
  await pauseTimer(repository, job.id);
  expect(await readEntries()).toMatchObject([{startedAt, endedAt}]);
  expect(await readWorkedMinutes()).toBe(expected);
});

test('with the clock set back, Pause ends the entry at its start', async () => {
  await startTimer(repository, job.id);
  device.advanceMinutes(-90);
  await pauseTimer(repository, job.id);
  expect(await readEntries()).toMatchObject([{startedAt: START_TIME, endedAt: START_TIME}]);
});

test('reopening a completed job clears its completion time', async () => {
  await completeJob(repository, job.id);
  await reopenJob(repository, job.id);
  expect((await readRecords(device, job)).job).toMatchObject({
    status: 'inProgress',
    completedAt: null,
  });
});

test('other running jobs are listed', async () => {
  const otherJob = await addJob(device);
  await addJob(device);
  await startTimer(repository, job.id);
  await startTimer(repository, otherJob.id);
  expect(await listOtherRunningJobs(repository, job.id)).toMatchObject([{id: otherJob.id}]);
});

test('starting a job can pause another at the same instant', async () => {
  await startTimer(repository, job.id);
  device.advanceMinutes(10);
  await startTimer(repository, (await addJob(device)).id, [job.id]);
  expect(await readEntries()).toMatchObject([{endedAt: '2027-01-05T08:10:00+01:00'}]);
});

test('starting a deleted job reports that it no longer exists', async () => {
  await deleteJob(repository, job.id);
  await expect(startTimer(repository, job.id)).rejects.toMatchObject({code: 'gone'});
});
