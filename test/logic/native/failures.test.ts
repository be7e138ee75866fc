import {ServiceError} from '../../../src/services/errors';
import {createWriteGuard, guard} from '../../../src/services/native/failures';
import {createKeyValue} from '../../../src/services/native/keyValue';

const failing = error => () => Promise.reject(error);

test.each([
  {code: 'RNFS', message: 'write failed: ENOSPC (No space left on device)'},
  {code: 'NSCocoaErrorDomain:640', message: 'Nicht genügend Speicherplatz.'},
  {message: 'Error Domain=NSCocoaErrorDomain Code=640 "Brak miejsca"'},
  {message: 'Error Domain=NSPOSIXErrorDomain Code=28'},
  {code: 4, message: 'database or disk is full'},
  'database or disk is full (code 13 SQLITE_FULL)',
])('a full disk is recognised in %j', async error => {
  await expect(guard(failing(error))).rejects.toMatchObject({code: 'diskFull'});
});

test.each([undefined, new Error('boom'), {code: 'NSCocoaErrorDomain:6400'}])(
  '%j is a plain failure',
  async error => {
    const result = guard(failing(error));
    await expect(result).rejects.toBeInstanceOf(ServiceError);
    await expect(result).rejects.toMatchObject({code: 'failed'});
  },
);

test.each([
  ['no space is left', async () => 0, 'diskFull'],
  ['space is left', async () => 1, 'failed'],
  ['the space is unknown', failing(new Error('no answer')), 'failed'],
])('a write that hides its cause, when %s', async (_, freeBytes, code) => {
  const result = createWriteGuard(freeBytes)(failing(new Error('unable to zip')));
  await expect(result).rejects.toMatchObject({code, message: 'unable to zip'});
});

test('a refusal stays a refusal on a full disk', async () => {
  const result = createWriteGuard(async () => 0)(failing(new ServiceError('denied')));
  await expect(result).rejects.toMatchObject({code: 'denied'});
});

test('a full disk explains a failed settings write, but not a failed read', async () => {
  const fail = failing(new Error('Failed to write manifest file.'));
  const storage = createKeyValue(
    {getItem: fail, setItem: fail, removeItem: fail},
    createWriteGuard(async () => 0),
  );
  await expect(storage.setItem('a', 'b')).rejects.toMatchObject({code: 'diskFull'});
  await expect(storage.getItem('a')).rejects.toMatchObject({code: 'failed'});
});
