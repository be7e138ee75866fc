import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage, type SgNode} from '@ast-grep/napi';
import {
  assertNone,
  filesIn,
  IOS_APP_DIR,
  IOS_POD_DIR,
  KOTLIN_DIR,
  read,
  type Checks,
} from './support.ts';

registerDynamicLanguage({kotlin, swift});

// The parser makes up for a missing token with a leaf that has no text.
const faults = (node: SgNode): SgNode[] =>
  node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')
    ? [node]
    : node.children().flatMap(faults);

const assertParse = (language: string, paths: string[]): void =>
  assertNone(
    paths.flatMap(path =>
      faults(parse(language, read(path)).root()).map(
        node => `${path}:${node.range().start.line + 1}`,
      ),
    ),
    'Syntax error',
  );

export const syntaxChecks: Checks = {
  'the Swift files parse': () =>
    assertParse('swift', [...filesIn(IOS_APP_DIR, '.swift'), ...filesIn(IOS_POD_DIR, '.swift')]),
  'the Kotlin files parse': () => assertParse('kotlin', filesIn(KOTLIN_DIR, '.kt')),
};
