import assert from 'node:assert/strict';
import {basename, dirname, join} from 'node:path';
import {parse, parseOpenStep} from 'plist';
import sharp from 'sharp';
import {
  assertAllIn,
  assertExist,
  assertHasCode,
  assertSameSet,
  captures,
  filesIn,
  FONT_DIR,
  IOS_APP_DIR,
  packageJson,
  read,
  type Checks,
} from './support.ts';

type Dictionary = Record<string, unknown>;

interface XcodeObject {
  isa: string;
  path?: string;
  fileRef?: string;
  files?: string[];
  children?: string[];
  buildSettings?: Record<string, string>;
}

// The microphone and "always" texts are never shown. Libraries link those calls, and the
// App Store's upload check wants a text for each.
const PROMPTS = [
  'Camera',
  'FaceID',
  'LocationAlwaysAndWhenInUse',
  'LocationWhenInUse',
  'Microphone',
  'PhotoLibrary',
  'PhotoLibraryAdd',
].map(name => `NS${name}UsageDescription`);
const LANGUAGES = ['en', 'de', 'fr', 'es', 'it', 'nl', 'pl'];
const REASON_APIS = ['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'];

const inApp = (path: string): string => join(IOS_APP_DIR, path);

const plist = (name: string): Dictionary => parse(read(inApp(name))) as Dictionary;

const xcodeObjects = (): Record<string, XcodeObject> => {
  const project = parseOpenStep(read(`${IOS_APP_DIR}.xcodeproj/project.pbxproj`)) as Dictionary;
  return project.objects as Record<string, XcodeObject>;
};

/** Fails unless the build phase holds these files, and only files that exist. */
const assertBuilt = (phase: 'Sources' | 'Resources', paths: string[]): void => {
  const objects = xcodeObjects();
  const pathsOf = (object: XcodeObject | undefined): string[] => {
    assert(object, 'The Xcode project refers to an object that it lacks');
    const {path, files, children, fileRef = ''} = object;
    return path
      ? [join('ios', path)]
      : (files ?? children ?? [fileRef]).flatMap(id => pathsOf(objects[id]));
  };
  const built = pathsOf(Object.values(objects).find(({isa}) => isa === `PBX${phase}BuildPhase`));
  assertExist(built);
  assertAllIn(paths, built, `Not among the Xcode project's ${phase}`);
};

const assertBuildSetting = (name: string, expected: string): void => {
  const found = Object.values(xcodeObjects()).flatMap(object => object.buildSettings?.[name] ?? []);
  assertSameSet(found, [expected], name);
};

const promptsIn = (texts: Dictionary): string[] =>
  Object.keys(texts).filter(key => key.endsWith('UsageDescription') && texts[key]);

export const iosChecks: Checks = {
  "iOS 16, phone and tablet, light only, with the package's version": () => {
    assertBuildSetting('IPHONEOS_DEPLOYMENT_TARGET', '16.0');
    assertHasCode('ios/Podfile', "platform :ios, '16.0'");
    assertBuildSetting('TARGETED_DEVICE_FAMILY', '1,2');
    assertBuildSetting('MARKETING_VERSION', packageJson.version);
    assert.equal(plist('Info.plist').UIUserInterfaceStyle, 'Light');
  },

  'the app starts through the scene life cycle': () => {
    const scenes = JSON.stringify(plist('Info.plist').UIApplicationSceneManifest ?? {});
    assert(scenes.includes('"$(PRODUCT_MODULE_NAME).SceneDelegate"'), 'No scene delegate is named');
    assertHasCode(inApp('SceneDelegate.swift'), 'startReactNative(');
    assertBuilt('Sources', filesIn(IOS_APP_DIR, '.swift'));
  },

  'each permission prompt ships in every language': () => {
    assertHasCode('ios/Podfile', "setup_permissions(['Camera', 'LocationWhenInUse'])");
    const info = plist('Info.plist');
    assertSameSet(promptsIn(info), PROMPTS, 'Info.plist');
    assertSameSet(info.CFBundleLocalizations as string[], LANGUAGES, 'CFBundleLocalizations');

    const translations = LANGUAGES.map(language => inApp(`${language}.lproj/InfoPlist.strings`));
    assertBuilt('Resources', translations);
    for (const path of translations) {
      assertSameSet(promptsIn(parseOpenStep(`{${read(path)}}`) as Dictionary), PROMPTS, path);
    }
  },

  'the privacy manifest ships, with no tracking and no collected data': () => {
    const manifest = plist('PrivacyInfo.xcprivacy');
    assert(manifest.NSPrivacyTracking === false, 'NSPrivacyTracking is not false');
    assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
    const declared = captures(JSON.stringify(manifest), /NSPrivacyAccessedAPICategory(\w+)/g);
    assertAllIn(REASON_APIS, declared, 'No reason is declared for');
    assertBuilt('Resources', [inApp('PrivacyInfo.xcprivacy')]);
  },

  'data stays out of iCloud backups and the Files app': () => {
    assertHasCode('src/services/native/files.ts', 'NSURLIsExcludedFromBackupKey: true');
    assertHasCode('src/services/native/sql.ts', "location: 'default'");
    const info = plist('Info.plist');
    assert(info.RCTAsyncStorageExcludeFromBackup !== false, 'The settings are backed up');
    assert(!info.UIFileSharingEnabled, 'File sharing is on');
  },

  'icon, launch screen and fonts are in place': async () => {
    const fonts = filesIn(FONT_DIR, '.ttf');
    const catalogue = inApp('Images.xcassets');
    assertBuilt('Resources', [...fonts, catalogue, inApp('LaunchScreen.storyboard')]);
    assertSameSet(
      plist('Info.plist').UIAppFonts as string[],
      fonts.map(path => basename(path)),
      'UIAppFonts',
    );
    for (const path of filesIn(catalogue, 'Contents.json')) {
      const {images = []}: {images?: {filename?: string}[]} = JSON.parse(read(path));
      assertExist(images.map(({filename = ''}) => join(dirname(path), filename)));
    }
    const icon = await sharp(join(catalogue, 'AppIcon.appiconset/icon.png')).metadata();
    assert(icon.width === 1024 && !icon.hasAlpha, 'The icon must be 1024 px wide and opaque');
  },
};
