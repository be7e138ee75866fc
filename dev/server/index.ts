import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import sirv from 'sirv';
import {createNodeServices, type NodeServices, type NodeServicesOptions} from '../node/index.ts';
import {createDeviceHandler} from './handler.ts';

export interface DeviceServerOptions extends NodeServicesOptions {
  deviceDirectory: string;
  /** The output of `buildApp`. */
  buildDirectory: string;
}

export interface DeviceServer {
  /** The origin, such as `http://127.0.0.1:40123`. */
  url: string;
  services: NodeServices;
  close(): Promise<void>;
}

const HOST = '127.0.0.1';
const ANY_FREE_PORT = 0;

/** Serves a production build of the app with its own device. */
export const startDeviceServer = async ({
  deviceDirectory,
  buildDirectory,
  ...options
}: DeviceServerOptions): Promise<DeviceServer> => {
  const serveBuild = sirv(buildDirectory, {etag: true});
  const services = await createNodeServices(deviceDirectory, options);
  const serveDevice = createDeviceHandler(services);
  const server = createServer((request, response) =>
    serveDevice(request, response, () => serveBuild(request, response)),
  );
  await once(server.listen(ANY_FREE_PORT, HOST), 'listening');

  return {
    url: `http://${HOST}:${(server.address() as AddressInfo).port}`,
    services,
    close: async () => {
      server.close();
      server.closeAllConnections();
      await services.close();
    },
  };
};
