import {saveDefect} from '../../../src/data/defects/writes';
import {listJobs} from '../../../src/data/jobs/list';
import {listSites} from '../../../src/data/jobs/sites';
import {editJob} from '../../../src/data/jobs/writes';
import {completeJob, pauseTimer, startTimer} from '../../../src/data/timer/timer';
import {bootDevice} from '../../support/device';
import {addJob, capturePhoto, DEFECT} from '../../support/records';

const EMPTY_FILTER = {search: '', statuses: [], customer: null, days: null};

let device, repository;

beforeEach(async () => {
  device = await bootDevice();
  ({repository} = device);
});

const readPage = (filter = {}, limit = 50) =>
  listJobs(repository, {filter: {...EMPTY_FILTER, ...filter}, limit});
const listTitles = async (filter?) => (await readPage(filter)).jobs.map(job => job.title);
const listTitlesOn = date => listTitles({days: {from: date, to: date}});

describe('order and counts', () => {
  test('a fresh installation has no jobs', async () => {
    expect(await readPage()).toEqual({jobs: [], matching: 0, total: 0});
  });

  test('the newest job comes first, also after the clock was set back', async () => {
    await addJob(device, {title: 'Older'});
    device.advanceMinutes(-600);
    await addJob(device, {title: 'Newer'});
    expect(await listTitles()).toEqual(['Newer', 'Older']);
  });

  test('a job with a running timer precedes newer jobs', async () => {
    const job = await addJob(device, {title: 'Running'});
    await addJob(device, {title: 'Newer'});
    await startTimer(repository, job.id);
    expect(await listTitles()).toEqual(['Running', 'Newer']);
  });

  test('the counts include jobs beyond the page limit', async () => {
    for (const title of ['Roof 1', 'Roof 2', 'Boiler']) {
      await addJob(device, {title});
    }
    expect(await readPage({search: 'roof'}, 1)).toMatchObject({
      jobs: [{title: 'Roof 2'}],
      matching: 2,
      total: 3,
    });
  });

  test('a summary counts photos and open defects', async () => {
    const job = await addJob(device);
    await capturePhoto(device, job);
    await capturePhoto(device, job);
    await saveDefect(repository, job.id, null, DEFECT);
    await saveDefect(repository, job.id, null, {...DEFECT, status: 'resolved'});
    expect((await readPage()).jobs).toMatchObject([{photoCount: 2, openDefectCount: 1}]);
  });
});

describe('search', () => {
  beforeEach(() => addJob(device, {title: 'Other'}));

  test.each([
    ['lodz', 'Łódź'],
    ['strasse', 'Straße'],
    ['oeuvre', 'Œuvre'],
    ['muller', 'MÜLLER'],
    ['mueller', 'Müller'],
    ['Müller', 'Mueller'],
    ['федоров', 'ФЁДОРОВ'],
    ['ΠΑΠΑΔΟΠΟΥΛΟΣ', 'Παπαδόπουλος'],
    ['ΚΩΣ', 'Κώστας'],
    ['isik insaat', 'Işık İnşaat'],
    ['nguyen duc', 'Nguyễn Đức'],
  ])('%j finds %j', async (search, customerName) => {
    await addJob(device, {title: 'Match', customerName});
    expect(await listTitles({search})).toEqual(['Match']);
  });

  test('words match title, customer, site and project number in any order', async () => {
    await addJob(device, {
      title: 'Match',
      customerName: 'Weber',
      siteAddress: 'Mill Lane',
      projectNumber: 'P-17',
    });
    expect(await listTitles({search: ' p-17  mill, weber match'})).toEqual(['Match']);
  });

  test('private notes are not searched', async () => {
    await addJob(device, {notes: 'Key safe 4711'});
    expect(await listTitles({search: '4711'})).toEqual([]);
  });

  test('an edit replaces the searchable text', async () => {
    const job = await addJob(device, {title: 'Gutter'});
    await editJob(repository, job.id, {title: 'Chimney'});
    expect(await listTitles({search: 'chimney'})).toEqual(['Chimney']);
    expect(await listTitles({search: 'gutter'})).toEqual([]);
  });

  test.each(['%', '_', '\\', '?', '*', "'", '"', "x'); DROP TABLE jobs; --"])(
    'the SQL metacharacters %j match only themselves',
    async title => {
      await addJob(device, {title});
      expect(await listTitles({search: title})).toEqual([title]);
    },
  );

  test('a pasted query of 2000 words stays within the SQL parameter limit', async () => {
    const search = Array.from({length: 2000}, (_, index) => `wört${index}`).join(' ');
    expect(await listTitles({search})).toEqual([]);
  });
});

describe('filters', () => {
  test('the status filter accepts any selected status', async () => {
    await addJob(device, {title: 'Open'});
    await startTimer(repository, (await addJob(device, {title: 'In progress'})).id);
    await completeJob(repository, (await addJob(device, {title: 'Completed'})).id);
    expect(await listTitles({statuses: ['open', 'completed']})).toEqual(['Completed', 'Open']);
  });

  test('the customer filter matches the whole name', async () => {
    await addJob(device, {title: 'Match', customerName: "O'Brien"});
    await addJob(device, {customerName: "O'Brien & Sons"});
    expect(await listTitles({customer: "O'Brien"})).toEqual(['Match']);
  });

  test('a job created at 00:30 belongs to the local date, not the UTC date', async () => {
    device.setTime('2027-01-06T00:30:00+01:00');
    await addJob(device, {title: 'Night call'});
    expect(await listTitlesOn('2027-01-06')).toEqual(['Night call']);
    expect(await listTitlesOn('2027-01-05')).toEqual([]);
  });

  test('the date filter includes the dates of a job’s time entries', async () => {
    const job = await addJob(device, {title: 'Night shift'});
    device.setTime('2027-01-10T23:00:00+01:00');
    await startTimer(repository, job.id);
    device.advanceMinutes(120);
    await pauseTimer(repository, job.id);
    expect(await listTitlesOn('2027-01-11')).toEqual(['Night shift']);
    expect(await listTitlesOn('2027-01-09')).toEqual([]);
  });

  test('a job must satisfy every filter', async () => {
    await addJob(device, {title: 'Tür', customerName: 'Weber'});
    await addJob(device, {title: 'Tür 2', customerName: 'Acme'});
    await addJob(device, {title: 'Dach', customerName: 'Weber'});
    const days = {from: '2027-01-01', to: '2027-01-31'};
    expect(await listTitles({search: 'tür', customer: 'Weber', days})).toEqual(['Tür']);
  });
});

test('each customer and address is suggested once, with its latest contact', async () => {
  await addJob(device, {siteAddress: 'Mill Lane', contactName: 'Ann'});
  await addJob(device, {siteAddress: 'High Street', contactName: 'Bob'});
  await addJob(device, {siteAddress: 'Mill Lane', contactName: 'Cem'});
  expect(await listSites(repository)).toMatchObject([
    {siteAddress: 'Mill Lane', contactName: 'Cem'},
    {siteAddress: 'High Street', contactName: 'Bob'},
  ]);
});
