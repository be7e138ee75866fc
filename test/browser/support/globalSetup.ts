import {mkdtemp} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {removePath} from '../../../dev/node/files';
import {buildApp} from '../../../dev/server/build';

/** Workers inherit `CHALKLINE_BUILD_DIR`. Setting it beforehand reuses an existing build. */
const buildOnce = async (): Promise<(() => Promise<void>) | undefined> => {
  if (process.env.CHALKLINE_BUILD_DIR) {
    return undefined;
  }
  const buildDirectory = await mkdtemp(join(tmpdir(), 'chalkline-build-'));
  await buildApp(buildDirectory);
  process.env.CHALKLINE_BUILD_DIR = buildDirectory;
  return () => removePath(buildDirectory);
};

export default buildOnce;
