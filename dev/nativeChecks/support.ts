import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

/** What must hold, by its description. A check fails by throwing. */
export type Checks = Record<string, (scratchDir: string) => void | Promise<void>>;

interface PackageJson {
  version: string;
  dependencies: Record<string, string>;
  codegenConfig: {
    name: string;
    android: {javaPackageName: string};
    ios: {modulesProvider: Record<string, string>};
  };
}

export const PLATFORMS = ['ios', 'android'] as const;
export const KOTLIN_DIR = 'android/app/src/main/java/app/chalkline';
export const IOS_APP_DIR = 'ios/Chalkline';
export const IOS_POD_DIR = 'ios/ChalklineModules';
export const FONT_DIR = 'src/assets/fonts';

export const read = (path: string): string => readFileSync(path, 'utf8');

export const packageJson: PackageJson = JSON.parse(read('package.json'));

export const filesIn = (folder: string, ending: string): string[] =>
  readdirSync(folder, {recursive: true, encoding: 'utf8'})
    .filter(name => name.endsWith(ending))
    .map(name => join(folder, name));

/** The first group of each match. */
export const captures = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)].map(([, group = '']) => group);

export const run = (program: string, args: string[]): string => {
  const {status, stdout, stderr, error} = spawnSync(program, args, {encoding: 'utf8'});
  assert(status === 0, error ?? (stderr || stdout));
  return stdout;
};

export const reactNative = (args: string[]): string =>
  run(process.execPath, ['node_modules/react-native/cli.js', ...args]);

export const assertNone = (found: unknown[], problem: string): void =>
  assert(found.length === 0, `${problem}: ${found.join(', ')}`);

export const assertAllIn = (wanted: string[], present: string[], problem: string): void =>
  assertNone(
    wanted.filter(item => !present.includes(item)),
    problem,
  );

export const assertSameSet = (actual: string[], expected: string[], place: string): void => {
  assertAllIn(expected, actual, `Missing from ${place}`);
  assertAllIn(actual, expected, `Not expected in ${place}`);
};

export const assertExist = (paths: string[]): void =>
  assertNone(
    paths.filter(path => !existsSync(path)),
    'No such file',
  );

/** For build scripts and code. A line that is commented out does not count. */
export const assertHasCode = (path: string, code: string): void =>
  assert(
    read(path)
      .split('\n')
      .some(line => line.includes(code) && !/^\s*(\/\/|#)/.test(line)),
    `${path} lacks: ${code}`,
  );
