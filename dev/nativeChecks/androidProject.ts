import assert from 'node:assert/strict';
import {basename, dirname, parse} from 'node:path';
import {DOMParser, onWarningStopParsing, type Element} from '@xmldom/xmldom';
import {
  assertAllIn,
  assertHasCode,
  assertSameSet,
  captures,
  filesIn,
  FONT_DIR,
  KOTLIN_DIR,
  packageJson,
  read,
  type Checks,
} from './support.ts';

const GRADLE = 'android/app/build.gradle';
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';
const RES = 'android/app/src/main/res';

const RELEASE_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
].map(name => `android.permission.${name}`);
const BACKUP_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const elements = (path: string, tag: string): Element[] => [
  ...new DOMParser({onError: onWarningStopParsing})
    .parseFromString(read(path), 'text/xml')
    .getElementsByTagName(tag),
];

const values = (found: Element[], attribute: string): string[] =>
  found.map(element => element.getAttribute(attribute) ?? '');

const assertManifest = (tag: string, attribute: string, expected: string): void => {
  const [actual] = values(elements(MANIFEST, tag), attribute);
  assert(actual === expected, `${attribute} is "${actual}", not "${expected}"`);
};

const libraryManifests = (): string[] =>
  Object.keys(packageJson.dependencies)
    .flatMap(library => filesIn(`node_modules/${library}`, '.xml'))
    .filter(path => /src[\\/]main[\\/]AndroidManifest\w*\.xml$/.test(path));

/** A file is one resource, except under values/, where each named element is. */
const resourcesOf = (path: string): string[] => {
  const [type] = basename(dirname(path)).split('-');
  return type === 'values'
    ? elements(path, '*').map(element => `${element.tagName}/${element.getAttribute('name')}`)
    : [`${type}/${parse(path).name}`];
};

export const androidChecks: Checks = {
  'a release asks only for the permissions it uses, so not INTERNET': () => {
    const declared = [MANIFEST, RELEASE_MANIFEST, ...libraryManifests()].flatMap(path =>
      elements(path, 'uses-permission'),
    );
    const removals = declared.filter(element => element.getAttribute('tools:node') === 'remove');
    const removed = values(removals, 'android:name');
    const merged = values(declared, 'android:name').filter(name => !removed.includes(name));
    assertSameSet(merged, RELEASE_PERMISSIONS, 'the release manifest');
  },

  'data stays out of cloud backups and transfers': () => {
    assertManifest('application', 'android:allowBackup', 'false');
    assertManifest('application', 'android:dataExtractionRules', '@xml/data_extraction_rules');
    const exclusions = elements(`${RES}/xml/data_extraction_rules.xml`, 'exclude');
    for (const way of ['cloud-backup', 'device-transfer']) {
      const excluded = exclusions.filter(element => element.parentNode?.nodeName === way);
      assertAllIn(BACKUP_DOMAINS, values(excluded, 'domain'), `Not excluded from ${way}`);
    }
  },

  "a release has the package's version and the builder's own key": () => {
    assertHasCode(GRADLE, `versionName "${packageJson.version}"`);
    assertHasCode(GRADLE, 'signingConfig signingConfigs.release');
    assertHasCode(GRADLE, 'storePassword CHALKLINE_STORE_PASSWORD');
    assertHasCode('.gitignore', '*.keystore');
  },

  'icon, launch screen and fonts are in place': () => {
    const xmlFiles = filesIn(RES, '.xml');
    const defined = [...xmlFiles, ...filesIn(RES, '.png')].flatMap(resourcesOf);
    // Names that start with abc_ are AppCompat's.
    const used = [MANIFEST, ...xmlFiles].flatMap(path =>
      captures(read(path), /@(\w+\/(?!abc_)\w+)/g),
    );
    assertAllIn(used, defined, 'No such resource');
    assertManifest('activity', 'android:theme', '@style/LaunchTheme');
    assertHasCode(GRADLE, `assets.srcDir "../../${dirname(FONT_DIR)}"`);
  },

  'the activity is set up for edge-to-edge, the keyboard, Back and restarts': () => {
    assertHasCode('android/gradle.properties', 'edgeToEdgeEnabled=true');
    assertManifest('activity', 'android:windowSoftInputMode', 'adjustResize');
    assertManifest('application', 'android:enableOnBackInvokedCallback', '');
    assertHasCode(`${KOTLIN_DIR}/MainActivity.kt`, 'fragmentFactory = RNScreensFragmentFactory()');
  },

  'phones are locked to portrait and tablets are not': () => {
    assertHasCode(`${KOTLIN_DIR}/MainActivity.kt`, 'ActivityInfo.SCREEN_ORIENTATION_PORTRAIT');
    assertManifest('activity', 'android:screenOrientation', '');
  },
};
