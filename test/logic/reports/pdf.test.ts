import {appendFileSync, rmSync} from 'node:fs';
import sharp from 'sharp';
import {launchChromium} from '../../../dev/node/chromium';
import {createPdf} from '../../../dev/node/pdf';
import {saveDefect} from '../../../src/data/defects/writes';
import {editJob} from '../../../src/data/jobs/writes';
import {saveMaterial} from '../../../src/data/materials/writes';
import {zipOriginals} from '../../../src/data/photos/exporting';
import {saveMarkup} from '../../../src/data/photos/markup';
import {saveReading} from '../../../src/data/readings/writes';
import {createReport, layOutReport} from '../../../src/data/reports/reports';
import {saveSignature} from '../../../src/data/signatures/signing';
import {completeJob, startTimer} from '../../../src/data/timer/timer';
import {getRowHeight} from '../../../src/reports/paginate';
import {sum} from '../../../src/utils/collections';
import {bootDevice} from '../../support/device';
import {createImage, createJpeg, GPS_EXIF, readColorName} from '../../support/images';
import {parsePdf} from '../../support/pdf';
import {
  addJob,
  addLogo,
  addPhoto,
  addPopulatedJob,
  ARROW,
  DEFECT,
  ENGLISH,
  MATERIAL,
  READING,
  readPhoto,
  readRecords,
} from '../../support/records';
import {
  createReportRequest,
  createSignatureInput,
  SCRIPT_SAMPLES,
} from '../../support/reportInputs';
import {hashBytes, readDataFile} from '../../support/storedState';
import {readZip} from '../../support/zip';

const A4_SIZE_MM = [210, 297];

let browser;

beforeAll(async () => {
  browser = await launchChromium();
});

afterAll(() => browser.close());

const printReport = async (device, job, fields?) => {
  device.services.pdf.print = createPdf(device.disk, browser).print;
  const report = await createReport(device.repository, createReportRequest(job, fields));
  return parsePdf(readDataFile(device, report.filePath));
};

const signJob = async (device, job, fields) =>
  saveSignature(
    device.repository,
    await readRecords(device, job),
    createSignatureInput(fields),
    'en',
  );

const countOccurrences = (text, search) => text.split(search).length - 1;

describe('a signed service call, printed in German', () => {
  let servicePdf;
  let fullPdf;

  beforeAll(async () => {
    const device = await bootDevice();
    const {repository} = device;
    const job = await addJob(device, {
      siteAddress: 'Mühlenstraße 12, 13187 Berlin',
      contactName: 'Anna Weber',
      projectNumber: '2027-014',
      notes: 'Key safe 4711',
    });
    await addLogo(device);
    await startTimer(repository, job.id);
    await editJob(repository, job.id, {workDone: 'Ventil getauscht.\nAnlage entlüftet.'});
    await addPhoto(device, job);
    await addPhoto(device, job, {bytes: await createJpeg({width: 80})});
    await saveDefect(repository, job.id, null, DEFECT);
    await saveReading(repository, job.id, null, READING);
    await saveMaterial(repository, job.id, null, MATERIAL);
    device.advanceMinutes(65);
    await completeJob(repository, job.id);
    await signJob(device, job, {signerName: 'Anna Weber', role: 'customer'});
    await signJob(device, job, {signerName: 'Marek Nowak', role: 'technician'});
    servicePdf = await printReport(device, job, {type: 'service', language: 'de'});
    fullPdf = await printReport(device, job, {type: 'full', language: 'de'});
  });

  test('fits one A4 page as a service report', () => {
    expect(servicePdf.pages.map(page => page.sizeMm)).toEqual([A4_SIZE_MM]);
  });

  test('has German headings in the order of the full report', () => {
    expect(fullPdf.text).toMatch(
      /Gesamtbericht.*Durchgeführte Arbeiten.*Arbeitszeit.*Mängel.*Messwerte.*Material.*Fotos.*Unterschriften/,
    );
  });

  test('ends with both signatures, each with name, role and time', () => {
    expect(fullPdf.text).toMatch(
      /Anna Weber Kunde · 05.01.2027, 09:05 Marek Nowak Techniker · 05.01.2027, 09:05$/,
    );
  });

  test('has one logo per page, two photos and two signature images', () => {
    expect(fullPdf.images).toHaveLength(fullPdf.pages.length + 4);
  });

  test('omits the private notes', () => {
    expect(fullPdf.text + servicePdf.text).not.toContain('Key safe');
  });
});

describe('13 portrait and landscape photos', () => {
  const EXIF_ORIENTATIONS = [1, 2, 3, 4, 5, 6, 7, 8];
  /** Per orientation, a point in the quadrant where the stored top-left corner is displayed. */
  const BLUE_POINTS = {
    1: [0.1, 0.4],
    2: [0.9, 0.4],
    3: [0.9, 0.6],
    4: [0.1, 0.6],
    5: [0.1, 0.4],
    6: [0.9, 0.4],
    7: [0.9, 0.6],
    8: [0.1, 0.6],
  };
  const ARROW_HEAD_POINT = [0.12, 0.12];
  const LONG_COMMENT = 'The terminal was loose. '.repeat(25).trim();
  const workingCopies = [];
  let pdf;
  let exportedFiles;

  beforeAll(async () => {
    const device = await bootDevice();
    const job = await addJob(device);
    for (const orientation of [...EXIF_ORIENTATIONS, 1, 6, 6, 1, 6]) {
      // Distinct heights, because Chromium embeds identical images only once.
      const height = 780 + 4 * workingCopies.length;
      const bytes = await createImage({width: 1100, height})
        .withExif(GPS_EXIF)
        .withMetadata({orientation})
        .jpeg()
        .toBuffer();
      const photo = await addPhoto(device, job, {
        bytes,
        source: 'library',
        comment: orientation === 7 ? LONG_COMMENT : null,
      });
      await saveMarkup(device.repository, photo.id, [{...ARROW, from: [0.4, 0.4]}]);
      workingCopies.push(readDataFile(device, (await readPhoto(device, photo)).workingPath));
    }
    const {photos} = await readRecords(device, job);
    const {file} = await zipOriginals(device.repository, job.id, photos, ENGLISH);
    exportedFiles = await readZip(file.path);
    pdf = await printReport(device, job, {type: 'photos'});
  });

  test('are printed on numbered A4 pages', () => {
    expect(pdf.pages.length).toBeGreaterThan(1);
    for (const [index, page] of pdf.pages.entries()) {
      expect(page.sizeMm).toEqual(A4_SIZE_MM);
      expect(page.text).toContain(`Page ${index + 1} / ${pdf.pages.length}`);
    }
  });

  test('are each on one page with the whole caption', () => {
    expect(pdf.images).toHaveLength(13);
    for (const {text, images} of pdf.pages) {
      expect(text.match(/Photo \d+ · Work .*?SHA-256 \w{12}/g)).toHaveLength(images.length);
    }
  });

  test('keep a 600-character comment complete', () => {
    expect(pdf.text).toContain(LONG_COMMENT);
  });

  test('are not rotated, mirrored or distorted on the page', () => {
    for (const {width, height, matrix} of pdf.images) {
      const [scaleX, skewY, skewX, scaleY] = matrix;
      expect([skewX, skewY]).toEqual([0, 0]);
      expect(scaleX).toBeGreaterThan(0);
      expect(scaleX / scaleY).toBeCloseTo(width / height, 1);
    }
  });

  test('have a long edge of 1024 pixels', () => {
    expect(pdf.images.map(({width, height}) => Math.max(width, height))).toEqual(
      Array(13).fill(1024),
    );
  });

  test('are embedded without EXIF', async () => {
    const metadata = await Promise.all(pdf.jpegs.map(jpeg => sharp(jpeg).metadata()));

    expect(metadata.map(({exif}) => Boolean(exif))).toEqual(Array(13).fill(false));
  });

  test.each(EXIF_ORIENTATIONS)(
    'with orientation %d are upright, with the arrow where the working copy has it',
    async orientation => {
      for (const jpeg of [workingCopies[orientation - 1], pdf.jpegs[orientation - 1]]) {
        expect(await readColorName(jpeg, BLUE_POINTS[orientation])).toBe('blue');
        expect(await readColorName(jpeg, ARROW_HEAD_POINT)).toBe('red');
      }
    },
  );

  test('print the checksums of the exported originals and of SHA256SUMS', () => {
    const checksumEntries = String(exportedFiles.SHA256SUMS)
      .trim()
      .split('\n')
      .map(line => line.split('  '));
    const checksums = checksumEntries.map(([checksum]) => checksum);

    expect(checksumEntries.map(([, name]) => hashBytes(exportedFiles[name]))).toEqual(checksums);
    expect(pdf.text.match(/(?<=SHA-256 )\w+/g)).toEqual(
      checksums.map(checksum => checksum.slice(0, 12)),
    );
  });
});

describe('a job whose content and originals changed after signing', () => {
  let pdf;

  beforeAll(async () => {
    const device = await bootDevice();
    const job = await addJob(device);
    const alteredPhoto = await addPhoto(device, job);
    const missingPhoto = await addPhoto(device, job);
    await addPhoto(device, job);
    await signJob(device, job);
    appendFileSync(device.repository.resolvePath(alteredPhoto.originalPath), 'x');
    rmSync(device.repository.resolvePath(missingPhoto.originalPath));
    await editJob(device.repository, job.id, {workDone: 'Added later.'});
    pdf = await printReport(device, job);
  });

  test('marks the altered and the missing original, without an earlier verification', () => {
    expect(pdf.text.match(/Photo \d · Work Original \w+/g)).toEqual([
      'Photo 1 · Work Original altered',
      'Photo 2 · Work Original missing',
    ]);
  });

  test('has the warning under the signature', () => {
    expect(pdf.text).toContain(
      'Customer · 5 January 2027, 08:00 The report content has changed since signing.',
    );
  });
});

describe('user text', () => {
  const HTML_TEXT = `<b x="'">&lt;`;
  let pdf;

  beforeAll(async () => {
    const device = await bootDevice();
    const {repository} = device;
    const samples = SCRIPT_SAMPLES.join(' ');
    const job = await addJob(device, {
      title: `${samples} ${HTML_TEXT}`,
      customerName: HTML_TEXT,
      siteAddress: HTML_TEXT,
      contactName: HTML_TEXT,
      contactPhone: HTML_TEXT,
      projectNumber: HTML_TEXT,
    });
    await editJob(repository, job.id, {workDone: HTML_TEXT});
    await addPhoto(device, job, {comment: `${samples} ${HTML_TEXT}`});
    await saveDefect(repository, job.id, null, {
      ...DEFECT,
      title: HTML_TEXT,
      description: HTML_TEXT,
    });
    await saveReading(repository, job.id, null, {...READING, name: HTML_TEXT, note: HTML_TEXT});
    await saveMaterial(repository, job.id, null, {
      ...MATERIAL,
      name: HTML_TEXT,
      partNumber: HTML_TEXT,
      unit: HTML_TEXT,
    });
    await signJob(device, job, {signerName: HTML_TEXT});
    pdf = await printReport(device, job, {companyName: HTML_TEXT, technicianName: HTML_TEXT});
  });

  test('with HTML tags, quotes and entities is printed literally in every field', () => {
    const bodyFieldCount = 17;
    const headerFieldCount = 2;

    expect(countOccurrences(pdf.text, HTML_TEXT)).toBe(
      bodyFieldCount + headerFieldCount * pdf.pages.length,
    );
  });

  test.each(SCRIPT_SAMPLES)('"%s" is extracted as typed, in bold and in regular', sample => {
    expect(countOccurrences(pdf.text, sample)).toBe(2);
  });
});

test('a job with only a title is one A4 page that says so', async () => {
  const device = await bootDevice();

  const pdf = await printReport(device, await addJob(device), {type: 'defects'});

  expect(pdf.pages).toMatchObject([
    {sizeMm: A4_SIZE_MM, text: expect.stringContaining('There is nothing to list')},
  ]);
});

test('a text that fills several pages is printed completely and in order', async () => {
  const device = await bootDevice();
  const job = await addJob(device);
  const words = Array.from({length: 2300}, (_, index) => `step${index}`);
  await editJob(device.repository, job.id, {workDone: words.join(' ')});

  const pdf = await printReport(device, job, {type: 'workRecord', companyName: 'W'.repeat(300)});

  expect(pdf.text.match(/step\d+/g)).toEqual(words);
});

// Chromium's printable area is larger than that of iOS, so its page count would hide an overflow.
test('each HTML page has the height that pagination computed, at the printable width of iOS', async () => {
  const device = await bootDevice();
  const {job} = await addPopulatedJob(device);
  await addLogo(device);
  const print = jest.spyOn(device.services.pdf, 'print');
  await createReport(device.repository, createReportRequest(job));
  const {pages} = await layOutReport(device.repository, createReportRequest(job));
  const browserPage = await browser.newPage({viewport: {width: 638, height: 946}});

  await browserPage.setContent(print.mock.calls[0][0]);

  const heights = await browserPage
    .locator('section')
    .evaluateAll(sections => sections.map(section => section.offsetHeight));
  expect(heights).toEqual(pages.map(rows => sum(rows.map(getRowHeight))));
});
