import {readFileSync, rmSync} from 'node:fs';
import {basename} from 'node:path';
import {
  createReport,
  deleteReport,
  MAX_REPORT_PHOTOS,
  prepareReportShare,
} from '../../../src/data/reports/reports';
import {photoTable} from '../../../src/data/tables';
import {generateFilePath} from '../../../src/data/writePath';
import {ServiceError} from '../../../src/services';
import {bootDevice, createMonitor, runBeforeNextCall} from '../../support/device';
import {
  addJob,
  addLogo,
  addPhoto,
  addSignature,
  capturePhoto,
  readRecords,
} from '../../support/records';
import {createReportRequest} from '../../support/reportInputs';
import {listDataFiles, listTempFiles, readDataFile} from '../../support/storedState';

let device;
let job;

beforeEach(async () => {
  device = await bootDevice();
  job = await addJob(device, {title: 'Flat 1/2'});
});

const runCreateReport = (fields?, monitor?) =>
  createReport(device.repository, createReportRequest(job, fields), monitor);

const captureHtml = async () => {
  const print = jest.spyOn(device.services.pdf, 'print');
  await runCreateReport();
  return print.mock.calls[0][0];
};

const expectNothingStored = async () => {
  expect((await readRecords(device, job)).reports).toEqual([]);
  expect(
    [...listDataFiles(device), ...listTempFiles(device)].filter(path => path.endsWith('.pdf')),
  ).toEqual([]);
};

test('stores the PDF with its type, language, page count and size', async () => {
  await runCreateReport({type: 'service', language: 'de'});

  const [report] = (await readRecords(device, job)).reports;
  const bytes = readDataFile(device, report.filePath).length;
  expect(report).toMatchObject({type: 'service', language: 'de', pageCount: 1, bytes});
});

test('embeds every image and font, and references no file or network address', async () => {
  await addLogo(device);
  await addPhoto(device, job);
  await addPhoto(device, job);
  await addSignature(device, job);

  const html = await captureHtml();

  expect(html.match(/(?<=src="|href="|url\()[^;")]*/g)).toEqual([
    'data:font/ttf',
    'data:font/ttf',
    'data:image/png',
    'data:image/jpeg',
    'data:image/jpeg',
    'data:image/png',
  ]);
});

test('makes the copies of a photo that has none yet', async () => {
  await capturePhoto(device, job);

  expect((await captureHtml()).match(/<img /g)).toHaveLength(1);
});

test('prints the caption of a photo whose report copy is lost', async () => {
  const photo = await addPhoto(device, job);
  rmSync(device.repository.resolvePath(photo.reportPath));

  expect((await captureHtml()).match(/<img |Photo 1/g)).toEqual(['Photo 1']);
});

test('reports progress for each verified photo', async () => {
  await addPhoto(device, job);
  await addPhoto(device, job);
  const monitor = createMonitor();

  await runCreateReport({}, monitor);

  expect(monitor.reports).toEqual([
    [0, 2],
    [1, 2],
    [2, 2],
  ]);
});

describe('stores nothing', () => {
  test('if cancelled during verification', async () => {
    await addPhoto(device, job);

    expect(await runCreateReport({}, createMonitor(1))).toBeNull();
    await expectNothingStored();
  });

  test('if cancelled during printing', async () => {
    const monitor = createMonitor();
    runBeforeNextCall(device.services.pdf, 'print', monitor.cancel);

    expect(await runCreateReport({}, monitor)).toBeNull();
    await expectNothingStored();
  });

  test('if printing fails', async () => {
    device.services.pdf.print = () => Promise.reject(new ServiceError('failed'));

    await expect(runCreateReport()).rejects.toMatchObject({code: 'failed'});
    await expectNothingStored();
  });

  test('if the disk is full after printing', async () => {
    device.services.files.move = () => Promise.reject(new ServiceError('diskFull'));

    await expect(runCreateReport()).rejects.toMatchObject({code: 'diskFull'});
    await expectNothingStored();
  });

  test('if the job has more photos than a report can hold', async () => {
    const photo = await capturePhoto(device, job);
    await device.repository.commit([job.id], async sql => {
      for (let number = 2; number <= MAX_REPORT_PHOTOS + 1; number++) {
        const originalPath = generateFilePath('originals', 'jpg');
        await photoTable.insert(sql, {...photo, id: crypto.randomUUID(), number, originalPath});
      }
    });

    await expect(runCreateReport()).rejects.toMatchObject({code: 'tooManyPhotos'});
    await expectNothingStored();
  });
});

test('the shared copy has a valid file name and a subject in the report language', async () => {
  const report = await runCreateReport({type: 'defects', language: 'de'});

  const file = await prepareReportShare(device.repository, report);

  expect(basename(file.path)).toBe('Mängelbericht Flat 1-2 05.01.2027.pdf');
  expect(file.subject).toBe('Mängelbericht – Flat 1/2');
  expect(readFileSync(file.path)).toEqual(readDataFile(device, report.filePath));
});

test('the slashes of a French date become hyphens in the file name', async () => {
  const file = await prepareReportShare(device.repository, await runCreateReport({language: 'fr'}));

  expect(basename(file.path)).toMatch(/^Rapport complet .* 05-01-2027\.pdf$/);
});

test('deleting a report removes its record and its file', async () => {
  await deleteReport(device.repository, await runCreateReport());

  await expectNothingStored();
});
