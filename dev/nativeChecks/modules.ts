import assert from 'node:assert/strict';
import {basename, join} from 'node:path';
import {
  assertAllIn,
  assertHasCode,
  assertSameSet,
  captures,
  filesIn,
  IOS_POD_DIR,
  KOTLIN_DIR,
  packageJson,
  reactNative,
  read,
  type Checks,
} from './support.ts';

const {name: libraryName, android, ios} = packageJson.codegenConfig;
const ANDROID_MODULES = ['ChalklinePrivacy'];

const generated = (scratchDir: string, name: string): string => {
  const path = filesIn(scratchDir, name).find(found => basename(found) === name);
  assert(path, `Codegen wrote no ${name}`);
  return read(path);
};

const objcMethods = (source: string): string[] =>
  captures(source, /^(- \([^;{]+)[;{]/gm).map(method => method.replace(/\s+/g, ' ').trim());

/** `hide(boolean hidden)` becomes `hide(hidden: Boolean)`. */
const asKotlin = (javaMethod: string): string =>
  javaMethod.replace(
    /(\w)(\w*) (\w+)/g,
    (_, initial: string, rest: string, name: string) => `${name}: ${initial.toUpperCase()}${rest}`,
  );

export const moduleChecks: Checks = {
  'codegen accepts every spec': scratchDir => {
    reactNative(['codegen', '--platform=all', `--outputPath=${scratchDir}`]);
  },

  "the Objective-C++ methods match codegen's": scratchDir => {
    const header = generated(join(scratchDir, 'build'), `${libraryName}.h`);
    const modules = captures(header, /@protocol Native(\w+)Spec /g);
    assertSameSet(Object.keys(ios.modulesProvider), modules, 'codegenConfig');
    assertHasCode('ios/Podfile', `pod '${basename(IOS_POD_DIR)}'`);

    for (const [module, className] of Object.entries(ios.modulesProvider)) {
      const path = `${IOS_POD_DIR}/${className}.mm`;
      const protocol = captures(
        header,
        new RegExp(`@protocol Native${module}Spec (.*?)@end`, 'gs'),
      );
      assertAllIn(protocol.flatMap(objcMethods), objcMethods(read(path)), `${path} lacks`);
      assertHasCode(path, `@interface ${className} : NSObject <Native${module}Spec>`);
      assertHasCode(path, `return @"${module}";`);
      assertHasCode(path, `Native${module}SpecJSI`);
    }
  },

  'each selector that Swift exports is the one called': () => {
    const callers = filesIn(IOS_POD_DIR, '.mm').map(read).join('\n');
    // A call's labels end where the statement or its first block does.
    const called = captures(callers, /\[CLN\w+ ([^;^]+)/g).map(call =>
      captures(call, /(\w+:)/g).join(''),
    );
    const exported = filesIn(IOS_POD_DIR, '.swift').flatMap(path =>
      captures(read(path), /@objc\(([\w:]+:)\)/g),
    );
    assertSameSet(exported, called, 'the Swift classes');
  },

  "the Kotlin methods match codegen's": scratchDir => {
    assertHasCode(`${KOTLIN_DIR}/MainApplication.kt`, 'ChalklinePackage()');
    for (const module of ANDROID_MODULES) {
      const path = `${KOTLIN_DIR}/${module}.kt`;
      const spec = generated(scratchDir, `Native${module}Spec.java`);
      for (const method of captures(spec, /public abstract \w+ (\w+\(.*\));/g)) {
        assertHasCode(path, `override fun ${asKotlin(method)}`);
      }
      assertHasCode(path, `import ${android.javaPackageName}.Native${module}Spec`);
      assertHasCode(`${KOTLIN_DIR}/ChalklinePackage.kt`, `${module}(reactContext)`);
    }
  },
};
