import {existsSync} from 'node:fs';
import {createRequire} from 'node:module';
import {dirname, join} from 'node:path';

// Jest has no `import.meta` and ES modules have no `__dirname`, so the search starts at `cwd`.
const findProjectRoot = (directory: string): string => {
  if (existsSync(join(directory, 'app.json'))) {
    return directory;
  }
  if (dirname(directory) === directory) {
    throw new Error(`The working directory ${process.cwd()} is outside the Chalkline project`);
  }
  return findProjectRoot(dirname(directory));
};

export const PROJECT_ROOT = findProjectRoot(process.cwd());

/** Loads a large package on first use. Unlike `import()`, it also works under Jest. */
export const requireModule: <T>(id: string) => T = createRequire(
  join(PROJECT_ROOT, 'package.json'),
);

/**
 * Loads a TypeScript file, given relative to the project root, and all its imports as CommonJS.
 * When an ES module imports `src/`, which is CommonJS, tsx evaluates its modules twice, and
 * `instanceof` then fails for the app's error classes.
 */
export const requireSource = <T>(path: string): T => {
  requireModule('tsx/cjs');
  return requireModule(`./${path}`);
};
