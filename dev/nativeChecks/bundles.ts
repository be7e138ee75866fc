import {join, relative} from 'node:path';
import {assertNone, PLATFORMS, reactNative, read, run, type Checks} from './support.ts';

const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const NOT_FOR_PHONES = /^(dev|test|node_modules[\\/]react-native-web)[\\/]/;

const checksFor = (platform: string): Checks => {
  const bundleIn = (scratchDir: string): string => join(scratchDir, `${platform}.js`);

  return {
    [`Metro bundles the app for ${platform}`]: scratchDir => {
      const bundle = bundleIn(scratchDir);
      reactNative([
        'bundle',
        `--platform=${platform}`,
        '--entry-file=index.js',
        '--dev=false',
        '--minify=false',
        '--max-workers=2',
        `--bundle-output=${bundle}`,
        `--sourcemap-output=${bundle}.map`,
      ]);
    },

    [`the ${platform} bundle holds nothing from dev/ or test/`]: scratchDir => {
      const {sources}: {sources: string[]} = JSON.parse(read(`${bundleIn(scratchDir)}.map`));
      assertNone(
        sources.map(path => relative('.', path)).filter(path => NOT_FOR_PHONES.test(path)),
        'Bundled',
      );
    },

    [`Hermes compiles the ${platform} bundle`]: scratchDir => {
      const bundle = bundleIn(scratchDir);
      const hermesc = `node_modules/hermes-compiler/hermesc/${HERMESC[process.platform]}`;
      run(hermesc, ['-emit-binary', '-O0', '-w', '-out', `${bundle}.hbc`, bundle]);
    },
  };
};

export const bundleChecks: Checks = Object.assign({}, ...PLATFORMS.map(checksFor));
