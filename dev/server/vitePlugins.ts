import {existsSync} from 'node:fs';
import {dirname, resolve} from 'node:path';
import {transformAsync} from '@babel/core';
import type {Plugin} from 'vite';
import {requireSource} from '../node/project.ts';

const WORKLET_SOURCE = /react-native-(reanimated|gesture-handler|worklets)|['"]worklet['"]/;

/** Without this transform, gesture callbacks never run and report no error. */
export const createWorkletsPlugin = (): Plugin => ({
  name: 'worklets',
  transform: {
    filter: {id: {include: /\.tsx?$/, exclude: /node_modules/}, code: WORKLET_SOURCE},
    handler: async (code, filename) => {
      const output = await transformAsync(code, {
        filename,
        configFile: false,
        babelrc: false,
        sourceMaps: true,
        plugins: ['react-native-worklets/plugin'],
      });
      return {code: output?.code ?? code, map: output?.map};
    },
  },
});

/** Resolves the `.web.js` files that libraries ship. The project's own imports are not affected. */
export const createLibraryWebFilesPlugin = (): Plugin => ({
  name: 'library-web-files',
  enforce: 'pre',
  resolveId: {
    filter: {id: /^\./},
    handler: (source, importer) => {
      if (!importer?.includes('node_modules')) {
        return undefined;
      }
      const basePath = resolve(dirname(importer), source).replace(/\.js$/, '');
      return [`${basePath}.web.js`, `${basePath}/index.web.js`].find(path => existsSync(path));
    },
  },
});

/** Serves the Node stand-ins from the development server. */
export const createDevicePlugin = (deviceDirectory: string): Plugin => ({
  name: 'device',
  configureServer: async server => {
    const {createNodeServices} =
      requireSource<typeof import('../node/index.ts')>('dev/node/index.ts');
    const {createDeviceHandler} =
      requireSource<typeof import('./handler.ts')>('dev/server/handler.ts');
    const services = await createNodeServices(deviceDirectory);
    server.middlewares.use(createDeviceHandler(services));
    server.httpServer?.once('close', () => services.close());
  },
});
