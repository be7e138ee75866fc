import {readdirSync} from 'node:fs';
import {normalize} from 'node:path';
import {
  assertHasCode,
  assertNone,
  assertSameSet,
  filesIn,
  packageJson,
  PLATFORMS,
  reactNative,
  read,
  run,
  type Checks,
} from './support.ts';

interface LinkConfig {
  dependencies: Record<string, {platforms: Record<string, object | null>}>;
}

const NETINFO_ADAPTER = normalize('src/services/native/system.ts');

const hasNativeCode = (library: string): boolean =>
  library !== 'react-native' &&
  readdirSync(`node_modules/${library}`).some(name => /^android$|\.podspec$/.test(name));

export const libraryChecks: Checks = {
  'each native one autolinks on both platforms': () => {
    const {dependencies}: LinkConfig = JSON.parse(reactNative(['config']));
    const native = Object.keys(packageJson.dependencies).filter(hasNativeCode);
    for (const platform of PLATFORMS) {
      assertNone(
        native.filter(library => !dependencies[library]?.platforms[platform]),
        `Not linked on ${platform}`,
      );
    }
  },

  'the patches are applied': () => {
    run('git', ['apply', '--reverse', '--check', ...filesIn('patches', '.patch')]);
  },

  "NetInfo's ping and the install referrer are off": () => {
    const importers = [...filesIn('src', '.ts'), ...filesIn('src', '.tsx')].filter(path =>
      read(path).includes('@react-native-community/netinfo'),
    );
    assertSameSet(importers, [NETINFO_ADAPTER], 'the importers of NetInfo');
    assertHasCode(NETINFO_ADAPTER, 'reachabilityShouldRun: () => false');
    assertHasCode('android/app/build.gradle', 'exclude group: "com.android.installreferrer"');
  },
};
