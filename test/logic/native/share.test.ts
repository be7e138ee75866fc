import {guard} from '../../../src/services/native/failures';
import {createShare} from '../../../src/services/native/share';

const FILE = {path: '/cache/Müller #2.pdf', mimeType: 'application/pdf', subject: 'Report'};
const URI = 'file:///cache/M%C3%BCller%20%232.pdf';

test('the sheet gets an encoded address and a type, and may be dismissed', async () => {
  const openSheet = jest.fn();
  await createShare({openSheet}, guard).send(FILE);
  expect(openSheet).toHaveBeenCalledWith({
    url: URI,
    type: 'application/pdf',
    subject: 'Report',
    failOnCancel: false,
  });
});

test('saving copies the file under its own name', async () => {
  const saveDocuments = jest.fn().mockResolvedValue([{error: null}]);
  expect(await createShare({saveDocuments}, guard).save(FILE)).toBe('saved');
  expect(saveDocuments).toHaveBeenCalledWith({
    sourceUris: [URI],
    fileName: 'Müller #2.pdf',
    mimeType: 'application/pdf',
    copy: true,
  });
});

test('neither a dismissed dialog nor an answer with an error counts as saved', async () => {
  const saveDocuments = jest
    .fn()
    .mockRejectedValueOnce({code: 'OPERATION_CANCELED'})
    .mockResolvedValueOnce([{error: 'No data was copied'}]);
  const share = createShare({saveDocuments}, guard);
  expect(await share.save(FILE)).toBe('cancelled');
  await expect(share.save(FILE)).rejects.toMatchObject({code: 'failed'});
});

test('a link that no app takes is unavailable', async () => {
  const share = createShare({openURL: jest.fn().mockRejectedValue(new Error('no app'))}, guard);
  await expect(share.openLink('tel:1')).rejects.toMatchObject({code: 'unavailable'});
});
