import {
  createSignatureFormSchema,
  deleteSignature,
  listOutdatedSignatureIds,
  saveSignature,
} from '../../../src/data/signatures/signing';
import {editJob} from '../../../src/data/jobs/writes';
import {getLocale} from '../../../src/i18n/locale';
import {bootDevice, START_TIME} from '../../support/device';
import {readColorName} from '../../support/images';
import {addJob, readRecords} from '../../support/records';
import {createSignatureInput} from '../../support/reportInputs';
import {listDataFiles, readDataFile} from '../../support/storedState';

describe('the signature form, in the report language', () => {
  const DOT = {kind: 'pen', color: 'black', weight: 'medium', points: [[0.5, 0.5]]};

  test.each([
    ['a blank name', {signerName: '  '}, 'Bitte füllen Sie dieses Feld aus.'],
    ['an empty pad', {strokes: []}, 'Bitte unterschreiben Sie im Feld.'],
    ['a single dot', {strokes: [DOT]}, 'Bitte unterschreiben Sie im Feld.'],
  ])('rejects %s', (_description, fields, message) => {
    const {error} = createSignatureFormSchema(getLocale('de')).safeParse(
      createSignatureInput(fields),
    );

    expect(error.issues).toMatchObject([{path: Object.keys(fields), message}]);
  });

  test('accepts a name and one stroke', () => {
    const input = createSignatureInput();

    expect(createSignatureFormSchema(getLocale('de')).parse(input)).toEqual(input);
  });
});

describe('a signature', () => {
  let device;
  let job;
  let displayedRecords;

  beforeEach(async () => {
    device = await bootDevice();
    job = await addJob(device);
    displayedRecords = await readRecords(device, job);
  });

  const signDisplayedRecords = async () => {
    await saveSignature(device.repository, displayedRecords, createSignatureInput(), 'de');
    return (await readRecords(device, job)).signatures[0];
  };

  test('is stored with name, role, time and language', async () => {
    expect(await signDisplayedRecords()).toMatchObject({
      signerName: 'Anna Weber',
      role: 'customer',
      signedAt: START_TIME,
      language: 'de',
    });
  });

  test('has an image of its strokes on white', async () => {
    const image = readDataFile(device, (await signDisplayedRecords()).imagePath);

    expect(await readColorName(image, [0.5, 0.5])).toBe('black');
    expect(await readColorName(image, [0.5, 0.2])).toBe('white');
  });

  test('covers the displayed content, not an edit made before it is saved', async () => {
    await editJob(device.repository, job.id, {workDone: 'Not displayed.'});

    const signature = await signDisplayedRecords();

    expect(await listOutdatedSignatureIds(device.repository, job.id)).toEqual([signature.id]);
  });

  test('is deleted with its image', async () => {
    await deleteSignature(device.repository, await signDisplayedRecords());

    expect((await readRecords(device, job)).signatures).toEqual([]);
    expect(listDataFiles(device)).toEqual([]);
  });
});
