import {ServiceError} from '../../src/services/errors.ts';
import type {DeviceApi} from '../server/api.ts';
import {DEVICE_ROUTES, type CallRequest, type CallResponse} from '../server/protocol.ts';

const sendRequest = async (url: string, init?: RequestInit): Promise<Response> => {
  const response = await fetch(url, init).catch(() => {
    throw new ServiceError('unavailable', 'The device server does not respond');
  });
  if (!response.ok) {
    throw new ServiceError('failed', `${url} returned status ${response.status}`);
  }
  return response;
};

const sendPut = async (url: string, body: BodyInit): Promise<unknown> => {
  const response = await sendRequest(url, {method: 'PUT', body});
  const outcome: CallResponse = await response.json();
  if ('error' in outcome) {
    throw new ServiceError(outcome.error.code, outcome.error.message);
  }
  return outcome.result;
};

const pendingCalls = new Set<Promise<unknown>>();

/** Settles like `call`, unless `dropPendingCalls` runs first. */
const trackCall = (call: Promise<unknown>): Promise<unknown> =>
  new Promise(resolve => {
    const settleCall = (): void => {
      if (pendingCalls.delete(call)) {
        resolve(call);
      }
    };
    pendingCalls.add(call);
    call.then(settleCall, settleCall);
  });

/** Withholds the results of all pending calls, which ends their callers as killing the app would. */
export const dropPendingCalls = async (): Promise<void> => {
  const calls = [...pendingCalls];
  pendingCalls.clear();
  await Promise.allSettled(calls);
};

const callMethod = (method: string, args: unknown[]): Promise<unknown> => {
  // JSON would turn an omitted optional argument into null.
  const request: CallRequest = {method, args: args.filter(value => value !== undefined)};
  const call = sendPut(DEVICE_ROUTES.call, JSON.stringify(request));
  // The device controls outlive the app.
  return method.startsWith('device.') ? call : trackCall(call);
};

const bindMethods = <
  Service extends keyof DeviceApi,
  Method extends keyof DeviceApi[Service] & string,
>(
  service: Service,
  methods: Method[],
): Pick<DeviceApi[Service], Method> =>
  Object.fromEntries(
    methods.map(method => [
      method,
      (...args: unknown[]) => callMethod(`${service}.${method}`, args),
    ]),
  ) as Pick<DeviceApi[Service], Method>;

/** The client of the device server. */
export const remote: DeviceApi = {
  sql: bindMethods('sql', ['open', 'execute']),
  keyValue: bindMethods('keyValue', ['getItem', 'setItem', 'removeItem']),
  hash: bindMethods('hash', ['ofFile', 'ofText']),
  archive: bindMethods('archive', ['zip', 'list', 'unzip']),
  images: bindMethods('images', ['scale']),
  graphics: bindMethods('graphics', ['fontBase64']),
  pdf: bindMethods('pdf', ['print']),
  files: bindMethods('files', [
    'prepare',
    'makeDir',
    'size',
    'list',
    'readBase64',
    'readText',
    'writeBase64',
    'appendText',
    'move',
    'copy',
    'remove',
    'freeBytes',
  ]),
  device: bindMethods('device', [
    'getInfo',
    'setState',
    'alterOriginal',
    'removeOriginal',
    'loadDemoJobs',
    'reset',
  ]),
};

export const getFileUrl = (path: string): string =>
  `${DEVICE_ROUTES.file}?${new URLSearchParams({path})}`;

export const fetchBlob = async (url: string): Promise<Blob> =>
  (await sendRequest(url, {cache: 'no-store'})).blob();

export const downloadFile = async (path: string): Promise<Blob> => {
  // Checked first, because the browser logs a 404 as a console error even when it is handled.
  if ((await remote.files.size(path)) === null) {
    throw new ServiceError('failed', `${path} does not exist`);
  }
  return fetchBlob(getFileUrl(path));
};

export const uploadFile = async (path: string, content: Blob): Promise<void> => {
  await sendPut(getFileUrl(path), content);
};
