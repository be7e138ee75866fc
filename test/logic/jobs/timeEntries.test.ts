import {
  deleteTimeEntry,
  resolveEditedTimestamp,
  saveTimeEntry,
} from '../../../src/data/timer/entries';
import {pauseTimer, startTimer} from '../../../src/data/timer/timer';
import {groupEntriesByDay} from '../../../src/utils/workTime';
import {bootDevice} from '../../support/device';
import {addJob, readRecords} from '../../support/records';

let device, repository, job, entry;

const buildTimestamp = time => `2027-01-05T${time}:00+01:00`;
const buildSpan = (start, end) => ({
  startedAt: buildTimestamp(start),
  endedAt: end && buildTimestamp(end),
});
const readEntries = async () => (await readRecords(device, job)).timeEntries;

// The timer ran from 08:00 to 09:00:30, and the time is now 12:00.
beforeEach(async () => {
  device = await bootDevice();
  ({repository} = device);
  job = await addJob(device);
  await startTimer(repository, job.id);
  device.advanceMinutes(60.5);
  await pauseTimer(repository, job.id);
  device.setTime(buildTimestamp('12:00'));
  [entry] = await readEntries();
});

test('a corrected entry is marked as edited', async () => {
  const span = buildSpan('07:30', '09:15');
  await saveTimeEntry(repository, job.id, entry.id, span);
  expect(await readEntries()).toEqual([{...entry, ...span, edited: true}]);
});

test('an entry saved without a change is not marked as edited', async () => {
  await saveTimeEntry(repository, job.id, entry.id, {
    startedAt: resolveEditedTimestamp(repository, '2027-01-05T08:00:00', entry.startedAt),
    endedAt: resolveEditedTimestamp(repository, '2027-01-05T09:00:00', entry.endedAt),
  });
  expect(await readEntries()).toEqual([{...entry, edited: false}]);
});

test('an added entry may start in the minute in which another ends', async () => {
  const span = buildSpan('09:00', '10:00');
  await saveTimeEntry(repository, job.id, null, span);
  expect(await readEntries()).toMatchObject([entry, {...span, edited: true}]);
});

test.each([
  ['07:00', '08:01'],
  ['08:59', '10:00'],
  ['08:15', '08:30'],
  ['07:00', '10:00'],
])('%s to %s is rejected, naming the overlapped entry', async (start, end) => {
  await expect(
    saveTimeEntry(repository, job.id, null, buildSpan(start, end)),
  ).rejects.toMatchObject({code: 'overlap', values: {start: '08:00'}});
});

test('an entry that ends before it starts is rejected', async () => {
  await expect(
    saveTimeEntry(repository, job.id, entry.id, buildSpan('08:00', '07:59')),
  ).rejects.toMatchObject({code: 'endsBeforeStart'});
});

test('an entry can be deleted', async () => {
  await deleteTimeEntry(repository, entry);
  expect(await readEntries()).toEqual([]);
});

test('entries are grouped by their start date, oldest first', async () => {
  const span = {startedAt: '2027-01-04T23:00:00+01:00', endedAt: buildTimestamp('01:00')};
  await saveTimeEntry(repository, job.id, null, span);
  expect(groupEntriesByDay(await readEntries())).toMatchObject([
    ['2027-01-04', [span]],
    ['2027-01-05', [entry]],
  ]);
});

describe('a running entry', () => {
  let runningEntry;

  beforeEach(async () => {
    await startTimer(repository, job.id);
    [, runningEntry] = await readEntries();
  });

  test('keeps running when its start is corrected', async () => {
    await saveTimeEntry(repository, job.id, runningEntry.id, buildSpan('11:00', null));
    expect((await readEntries())[1]).toMatchObject(buildSpan('11:00', null));
  });

  test('cannot start in the future', async () => {
    await expect(
      saveTimeEntry(repository, job.id, runningEntry.id, buildSpan('12:01', null)),
    ).rejects.toMatchObject({code: 'startsInFuture'});
  });

  test('overlaps every later entry', async () => {
    await expect(
      saveTimeEntry(repository, job.id, null, buildSpan('15:00', '16:00')),
    ).rejects.toMatchObject({code: 'overlap'});
  });
});

test.each([
  [
    'keeps the offset of another time zone',
    '2027-01-05T08:00:00-05:00',
    '2027-01-05T08:30:00-05:00',
  ],
  ['follows a daylight saving change', '2026-10-25T01:30:00+02:00', '2026-10-25T03:30:00+01:00'],
  ['stays in the first repeated hour', '2026-10-25T02:10:00+02:00', '2026-10-25T02:15:00+02:00'],
  ['stays in the second repeated hour', '2026-10-25T02:10:00+01:00', '2026-10-25T02:15:00+01:00'],
])('a corrected time %s', (_, previous, expected) => {
  expect(resolveEditedTimestamp(repository, expected.slice(0, 19), previous)).toBe(expected);
});
