import {createReadStream, createWriteStream, existsSync} from 'node:fs';
import type {IncomingMessage, ServerResponse} from 'node:http';
import {json} from 'node:stream/consumers';
import {pipeline} from 'node:stream/promises';
import {getSceneFile, renderDemoPicture} from '../demo/pictures.ts';
import {deviceStateSchema} from '../deviceState.ts';
import {toServiceError} from '../node/errors.ts';
import type {NodeServices} from '../node/index.ts';
import {createDeviceApi, type DeviceApi} from './api.ts';
import {DEVICE_ROUTES, type CallRequest, type CallResponse} from './protocol.ts';
import {confinePath} from './sandbox.ts';

export type Middleware = (
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
) => void;
type Route = (
  request: IncomingMessage,
  response: ServerResponse,
  query: URLSearchParams,
) => Promise<void>;
type ApiMethod = (...args: unknown[]) => Promise<unknown>;

/** Any other host name means that a foreign site has pointed its DNS name at this computer. */
const LOOPBACK_HOST = /^(127\.0\.0\.1|localhost)(:\d+)?$/;
const FILE_HEADERS = {
  'Content-Type': 'application/octet-stream',
  'Cross-Origin-Resource-Policy': 'same-origin',
  // The app never reuses a file name.
  'Cache-Control': 'private, max-age=3600',
};

/** Keyed by names such as `files.move`. */
const indexMethods = (api: DeviceApi): Map<string, ApiMethod> =>
  new Map(
    Object.entries(api).flatMap(([serviceName, service]) =>
      Object.entries<ApiMethod>(service).map(([name, method]) => [
        `${serviceName}.${name}`,
        method,
      ]),
    ),
  );

const sendOutcome = async (
  response: ServerResponse,
  task: () => Promise<unknown>,
): Promise<void> => {
  let body: CallResponse;
  try {
    body = {result: await task()};
  } catch (error) {
    const {code, message} = toServiceError(error);
    body = {error: {code, message}};
  }
  response.writeHead(200, {'Content-Type': 'application/json'}).end(JSON.stringify(body));
};

// Every write is a PUT, so a request from another origin fails its CORS preflight.
const createRoutes = (services: NodeServices): Record<string, Route> => {
  const methods = indexMethods(createDeviceApi(services));
  const getFilePath = (query: URLSearchParams): string =>
    confinePath(services.disk, query.get('path') ?? '');

  return {
    [`PUT ${DEVICE_ROUTES.call}`]: (request, response) =>
      sendOutcome(response, async () => {
        const call = (await json(request)) as CallRequest;
        const method = methods.get(call.method);
        if (!method) {
          throw new Error(`Unknown method ${call.method}`);
        }
        return method(...call.args);
      }),
    [`PUT ${DEVICE_ROUTES.file}`]: (request, response, query) =>
      sendOutcome(response, async () => {
        const path = getFilePath(query);
        services.disk.assertCreatable(path);
        await pipeline(request, createWriteStream(path));
      }),
    [`GET ${DEVICE_ROUTES.file}`]: async (_request, response, query) => {
      const path = getFilePath(query);
      if (existsSync(path)) {
        await pipeline(createReadStream(path), response.writeHead(200, FILE_HEADERS));
      } else {
        response.writeHead(404).end();
      }
    },
    [`GET ${DEVICE_ROUTES.scene}`]: async (_request, response, query) => {
      const scene = deviceStateSchema.shape.scene.parse(query.get('name'));
      const jpeg = await renderDemoPicture(getSceneFile(scene));
      response.writeHead(200, {'Content-Type': 'image/jpeg'}).end(jpeg);
    },
  };
};

const sendFailure = (response: ServerResponse, error: unknown): void => {
  if (response.headersSent) {
    response.destroy();
    return;
  }
  const {code, message} = toServiceError(error);
  response.writeHead(code === 'denied' ? 403 : 500, {'Content-Type': 'text/plain'}).end(message);
};

/** Serves `services` under `DEVICE_ROUTES`, and passes other requests to `next`. */
export const createDeviceHandler = (services: NodeServices): Middleware => {
  const routes = createRoutes(services);
  return (request, response, next) => {
    const [pathname, query] = (request.url ?? '').split('?');
    const route = routes[`${request.method} ${pathname}`];
    if (!LOOPBACK_HOST.test(request.headers.host ?? '')) {
      response.writeHead(403).end('The Host header must be 127.0.0.1 or localhost');
    } else if (route) {
      route(request, response, new URLSearchParams(query)).catch(error =>
        sendFailure(response, error),
      );
    } else {
      next();
    }
  };
};
