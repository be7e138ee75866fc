import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {androidChecks} from '../nativeChecks/androidProject.ts';
import {bundleChecks} from '../nativeChecks/bundles.ts';
import {iosChecks} from '../nativeChecks/iosProject.ts';
import {libraryChecks} from '../nativeChecks/libraries.ts';
import {moduleChecks} from '../nativeChecks/modules.ts';
import {assertAllIn, type Checks} from '../nativeChecks/support.ts';
import {syntaxChecks} from '../nativeChecks/syntax.ts';

// Within a group, a check may read what an earlier one left in the scratch folder.
const GROUPS: Record<string, Checks> = {
  android: androidChecks,
  ios: iosChecks,
  syntax: syntaxChecks,
  libraries: libraryChecks,
  modules: moduleChecks,
  bundles: bundleChecks,
};

const named = process.argv.slice(2);
assertAllIn(named, Object.keys(GROUPS), 'No such group');
const chosen = Object.entries(GROUPS).filter(([group]) => !named.length || named.includes(group));

const scratchDir = mkdtempSync(join(tmpdir(), 'chalkline-native-'));
for (const [group, checks] of chosen) {
  for (const [description, check] of Object.entries(checks)) {
    try {
      await check(scratchDir);
      console.log(`ok    ${group}: ${description}`);
    } catch (error) {
      console.log(`FAIL  ${group}: ${description}`);
      console.log((error as Error).message.trim().replace(/^/gm, '        '));
      process.exitCode = 1;
    }
  }
}
rmSync(scratchDir, {recursive: true});
