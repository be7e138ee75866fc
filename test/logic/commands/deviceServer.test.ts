import {once} from 'node:events';
import {existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {request} from 'node:http';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {text} from 'node:stream/consumers';
import {startDeviceServer} from '../../../dev/server';
import {DEVICE_ROUTES} from '../../../dev/server/protocol';

const directory = mkdtempSync(join(tmpdir(), 'chalkline-server-'));
const outsidePath = join(directory, 'outside.txt');
let server;

const sendRequest = async (path, options = {}, body = undefined) => {
  const [response] = await once(request(server.url + path, options).end(body), 'response');
  return {status: response.statusCode, body: await text(response)};
};

const callMethod = async (method, ...args) => {
  const {body} = await sendRequest(
    DEVICE_ROUTES.call,
    {method: 'PUT'},
    JSON.stringify({method, args}),
  );
  return JSON.parse(body);
};

beforeAll(async () => {
  writeFileSync(outsidePath, 'outside');
  const buildDirectory = join(directory, 'build');
  mkdirSync(buildDirectory);
  server = await startDeviceServer({deviceDirectory: join(directory, 'device'), buildDirectory});
});

afterAll(async () => {
  await server.close();
  rmSync(directory, {recursive: true});
});

test('a call returns the result of the Node service', async () => {
  const path = `${server.services.files.tempDir}/note.txt`;
  writeFileSync(path, 'inside');
  expect(await callMethod('files.readText', path)).toEqual({result: 'inside'});
});

test('a call cannot remove a file outside the device directory', async () => {
  const path = `${server.services.files.tempDir}/../../outside.txt`;
  expect(await callMethod('files.remove', path)).toMatchObject({error: {code: 'denied'}});
  expect(existsSync(outsidePath)).toBe(true);
});

test('a file outside the device directory is not served', async () => {
  const query = new URLSearchParams({path: outsidePath});
  expect(await sendRequest(`${DEVICE_ROUTES.file}?${query}`)).toMatchObject({status: 403});
});

test('a request with a foreign Host header is refused', async () => {
  expect(await sendRequest('/', {headers: {host: 'other.example'}})).toMatchObject({status: 403});
});

test('an unknown state field is refused', async () => {
  const {error} = await callMethod('device.setState', {discFull: true});
  expect(error.message).toContain('discFull');
});

test('the demo jobs load with one job in each status', async () => {
  expect(await callMethod('device.loadDemoJobs')).toEqual({});
  const rows = await server.services.sql.execute('SELECT status FROM jobs ORDER BY status');
  expect(rows.map(row => row.status)).toEqual(['completed', 'inProgress', 'open']);
});
