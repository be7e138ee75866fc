import {execFile} from 'node:child_process';
import {resolve} from 'node:path';
import {promisify} from 'node:util';
import {PROJECT_ROOT} from '../node/project.ts';

const VITE_BUILD = ['node_modules/vite/bin/vite.js', 'build', '--config', 'dev/vite.config.mts'];

/** Writes a production build. A child process keeps Vite's `NODE_ENV` from reaching the caller. */
export const buildApp = async (buildDirectory: string): Promise<void> => {
  await promisify(execFile)(
    process.execPath,
    [...VITE_BUILD, '--outDir', resolve(buildDirectory)],
    {
      cwd: PROJECT_ROOT,
      env: {...process.env, NODE_ENV: 'production'},
    },
  );
};
